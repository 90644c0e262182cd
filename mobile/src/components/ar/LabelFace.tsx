import {
  countOf,
  formatDistance,
  spokenDistance,
  type Post,
  type Slot,
} from '@park-guide/core';
import { View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { layout } from '../../styles/layout';
import { space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { KindDisc, Touch, Txt } from '../common';
import { LABEL_PADDING, MAX_TEXT_SCALE, type sizeAt } from './labelSizes';
import { useOverCamera } from './overCamera';

interface Props {
  slot: Slot<Post>;
  size: ReturnType<typeof sizeAt>;
  onPress(): void;
}

export const ONE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
};

/** A post's icon, name and distance, or "+N" for a crowd. */
export function LabelFace({ slot: { kind, sights }, size, onPress }: Props) {
  const styles = useStyles();
  const { lifted } = useOverCamera();
  if (kind === 'crowd') {
    return (
      <Touch
        label={`+${countOf(sights.length, 'more post')} this way`}
        onPress={onPress}
        style={[lifted, styles.crowd]}
      >
        <Txt variant="label" tone="onBrand" {...ONE_LINE}>
          +{sights.length}
        </Txt>
      </Touch>
    );
  }
  const [{ post, metres }] = sights;
  const { icon, color } = sectionKinds[post.section];
  return (
    <Touch
      label={`${post.title}, ${spokenDistance(metres)}`}
      onPress={onPress}
      style={[lifted, styles.label, { height: size.height }]}
    >
      <KindDisc icon={icon} color={color} size={size.disc} />
      <View style={layout.shrink}>
        <Txt variant="label" style={{ fontSize: size.fontSize }} {...ONE_LINE}>
          {post.title}
        </Txt>
        <Txt variant="caption" tone="quiet" {...ONE_LINE}>
          {formatDistance(metres)}
        </Txt>
      </View>
      <View style={styles.corners} />
    </Touch>
  );
}

const useStyles = themed(palette => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_PADDING.gap,
    paddingLeft: LABEL_PADDING.start,
    paddingRight: LABEL_PADDING.end,
    borderRadius: TARGET,
    backgroundColor: palette.page,
  },
  // A browser takes no taps outside a rounded corner.
  corners: { position: 'absolute', inset: 0 },
  crowd: {
    minWidth: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: TARGET,
    backgroundColor: palette.brand,
  },
}));
