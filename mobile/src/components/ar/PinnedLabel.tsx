import {
  FIELD_OF_VIEW_DEG,
  labelLeft,
  pinX,
  sideOf,
  wrap180,
  type Post,
  type Slot,
} from '@park-guide/core';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { sectionKinds } from '../../config/kinds';
import type { Angle } from '../../hooks/useCoarseAngle';
import { themed } from '../../styles/themed';
import { LabelFace } from './LabelFace';
import { MAX_ROWS, PIN, placeOfRow } from './labelSizes';

interface Props {
  slot: Slot<Post>;
  headingDeg: Angle;
  viewWidth: number;
  /** From the horizon to the top and the foot of the parent. */
  reach: { above: number; below: number };
  textScale: number;
  onPress(slot: Slot<Post>): void;
}

/** Past this turn a label is parked, so that it costs nothing as the phone moves. */
export const PARKED_DEG = FIELD_OF_VIEW_DEG / 2 + 0.1;

/** A label, and its pin, whose foot is on the horizon at the post's bearing. */
export function PinnedLabel({
  slot,
  headingDeg,
  viewWidth,
  reach,
  textScale,
  onPress,
}: Props) {
  const styles = useStyles();
  const { kind, bearingDeg, row, width, sights } = slot;

  const turnDeg = useDerivedValue(() =>
    clamp(wrap180(bearingDeg - headingDeg.get()), -PARKED_DEG, PARKED_DEG),
  );
  const labelPlace = useAnimatedStyle(() => {
    const x = pinX(turnDeg.get(), viewWidth);
    return {
      display: sideOf(turnDeg.get(), 0) === 'ahead' ? 'flex' : 'none',
      transform: [{ translateX: labelLeft(x, width, viewWidth) }],
    };
  });
  // Rounded, it changes only near the sides, where the label slides along its pin.
  const pinAlong = useDerivedValue(() => {
    const x = pinX(turnDeg.get(), viewWidth);
    return Math.round(2 * (x - labelLeft(x, width, viewWidth))) / 2;
  });
  const pinPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: pinAlong.get() }],
  }));

  const { hangs, stem } = placeOfRow(row, textScale);
  const edge = hangs ? 'top' : 'bottom';
  const toHorizon = hangs ? reach.above : reach.below;
  return (
    <Animated.View
      testID="label"
      style={[
        styles.label,
        // A pin passes behind the rows between its label and the horizon.
        { width, zIndex: MAX_ROWS - row, [edge]: toHorizon + stem },
        labelPlace,
      ]}
    >
      <Animated.View
        style={[
          styles.pin,
          hangs && styles.hanging,
          { [edge]: -stem - PIN.foot / 2, height: stem + 2 * PIN.foot },
          pinPlace,
        ]}
      >
        <View style={styles.stem} />
        <View
          style={[
            styles.foot,
            kind === 'label' && {
              backgroundColor: sectionKinds[sights[0].post.section].color,
            },
          ]}
        />
      </Animated.View>
      <LabelFace slot={slot} onPress={() => onPress(slot)} />
    </Animated.View>
  );
}

const useStyles = themed(palette => ({
  // A hidden back makes a browser move the label as a layer, with no repaint.
  label: { position: 'absolute', left: 0, backfaceVisibility: 'hidden' },
  pin: {
    position: 'absolute',
    left: -PIN.foot / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hanging: { flexDirection: 'column-reverse' },
  stem: {
    flex: 1,
    width: 2,
    backgroundColor: palette.onStage,
    boxShadow: `0 0 2px ${palette.scrim}`,
  },
  foot: {
    width: PIN.foot,
    height: PIN.foot,
    borderRadius: PIN.foot,
    borderWidth: 2,
    borderColor: palette.onStage,
    backgroundColor: palette.brand,
  },
}));
