import {
  countOf,
  formatDistance,
  spokenDistance,
  type Post,
  type Slot,
} from '@park-guide/core';
import { StyleSheet, View } from 'react-native';
import { sectionKinds } from '../../config/kinds';
import { radius, space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, Touch, Txt } from '../common';
import { MAX_TEXT_SCALE, sizeAt, TITLE_PADDING } from './labelSizes';
import { ONE_LINE, useOverCamera } from './overCamera';

interface Props {
  slot: Slot<Post>;
  onPress(): void;
}

/**
 * A trail sign with a post's name over its section and distance. Where there is no
 * room for signs, "+N" stands for several posts and the section's icon for one.
 */
export function LabelFace({ slot: { kind, sights }, onPress }: Props) {
  const styles = useStyles();
  const { lifted } = useOverCamera();
  if (sights.length > 1) {
    return (
      <Touch
        label={`+${countOf(sights.length, 'more post')} this way`}
        onPress={onPress}
        style={[lifted, styles.crowd]}
      >
        <Txt variant="strong" tone="onBrand" {...ONE_LINE}>
          +{sights.length}
        </Txt>
      </Touch>
    );
  }
  const [{ post, metres }] = sights;
  const { icon, color } = sectionKinds[post.section];
  const spoken = `${post.title}, ${spokenDistance(metres)}`;
  if (kind === 'crowd') {
    return (
      <Touch
        label={spoken}
        onPress={onPress}
        style={[lifted, styles.crowd, { backgroundColor: color }]}
      >
        <Icon name={icon} tone="onAccent" />
      </Touch>
    );
  }
  const { fontSize, lineHeight, band, minHeight } = sizeAt(metres);
  return (
    <Touch
      label={spoken}
      onPress={onPress}
      style={[lifted, styles.sign, { minHeight }]}
    >
      <View style={styles.title}>
        <Txt
          variant="label"
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.name, { fontSize, lineHeight }]}
        >
          {post.title}
        </Txt>
      </View>
      <View style={[styles.band, { minHeight: band, backgroundColor: color }]}>
        <Icon name={icon} size={fontSize} tone="onAccent" />
        <Txt
          variant="label"
          tone="onAccent"
          style={{ fontSize: fontSize - 2 }}
          {...ONE_LINE}
        >
          {formatDistance(metres)}
        </Txt>
      </View>
      {/* A browser takes no taps outside a rounded corner. */}
      <View style={StyleSheet.absoluteFill} />
    </Touch>
  );
}

const useStyles = themed(palette => ({
  sign: { borderRadius: radius.field, backgroundColor: palette.page },
  title: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: TITLE_PADDING.down,
  },
  name: { paddingHorizontal: TITLE_PADDING.across },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderBottomLeftRadius: radius.field,
    borderBottomRightRadius: radius.field,
  },
  crowd: {
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET,
    borderWidth: 2,
    borderColor: palette.onStage,
    backgroundColor: palette.brand,
  },
}));
