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
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { sectionKinds } from '../../config/kinds';
import { themed } from '../../styles/themed';
import { LabelFace } from './LabelFace';
import { PIN, PIN_DEPTH, sizeAt, stackHeight } from './labelSizes';
import type { Angle } from './useCoarseHeading';

interface Props {
  slot: Slot<Post>;
  headingDeg: Angle;
  viewWidth: number;
  textScale: number;
  onPress(slot: Slot<Post>): void;
}

const FADE = { duration: 120 };
/** Past this turn a label is parked, so that it costs nothing as the phone moves. */
const PARKED_DEG = FIELD_OF_VIEW_DEG * 0.6;

/** A label, and the pin under it that stands exactly on the post's bearing. */
export function PinnedLabel({
  slot,
  headingDeg,
  viewWidth,
  textScale,
  onPress,
}: Props) {
  const styles = useStyles();
  const { bearingDeg, sights } = slot;
  const size = sizeAt(sights[0].metres, textScale);
  const rise = stackHeight(slot.row, textScale);
  const width = useSharedValue(slot.width);

  const turnDeg = useDerivedValue(() =>
    clamp(wrap180(bearingDeg - headingDeg.get()), -PARKED_DEG, PARKED_DEG),
  );
  const inView = useDerivedValue(() => sideOf(turnDeg.get(), 0) === 'ahead');
  const opacity = useDerivedValue(() => withTiming(inView.get() ? 1 : 0, FADE));
  const presence = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    display: inView.get() || opacity.get() > 0 ? 'flex' : 'none',
  }));
  const pinPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: pinX(turnDeg.get(), viewWidth) }],
  }));
  const labelPlace = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: labelLeft(
          pinX(turnDeg.get(), viewWidth),
          width.get(),
          viewWidth,
        ),
      },
    ],
  }));

  const drop = size.belowHorizon + PIN.foot / 2;
  return (
    <>
      <Animated.View
        style={[
          styles.pin,
          { bottom: PIN_DEPTH - drop, height: drop + rise + size.height / 2 },
          presence,
          pinPlace,
        ]}
      >
        <View style={styles.stem} />
        <View
          style={[
            styles.foot,
            slot.kind === 'label' && {
              backgroundColor: sectionKinds[sights[0].post.section].color,
            },
          ]}
        />
      </Animated.View>
      <Animated.View
        testID="label"
        style={[
          styles.label,
          { bottom: PIN_DEPTH + rise, maxWidth: slot.width },
          presence,
          labelPlace,
        ]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && width.set(layout.width)
        }
      >
        <LabelFace slot={slot} size={size} onPress={() => onPress(slot)} />
      </Animated.View>
    </>
  );
}

const useStyles = themed(palette => ({
  pin: {
    position: 'absolute',
    left: -PIN.foot / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  stem: {
    flex: 1,
    width: 2,
    backgroundColor: palette.onStage,
    boxShadow: `0 0 2px ${palette.scrim}`,
    opacity: 0.85,
  },
  foot: {
    width: PIN.foot,
    height: PIN.foot,
    borderRadius: PIN.foot,
    borderWidth: 2,
    borderColor: palette.onStage,
    backgroundColor: palette.brand,
  },
  label: { position: 'absolute', left: 0, zIndex: 1 },
}));
