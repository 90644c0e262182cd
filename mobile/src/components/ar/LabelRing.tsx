import { horizonY, wrap180, type Post, type Slot } from '@park-guide/core';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type { Angle } from '../../hooks/useCoarseAngle';
import { reachOf } from './labelSizes';
import { PARKED_DEG, PinnedLabel } from './PinnedLabel';
import { useTextScale } from './useLabelScene';

const ARC_DEG = 30;
const ARCS = Array.from({ length: 360 / ARC_DEG }, (_, arc) => arc);

interface ArcProps extends Omit<ComponentProps<typeof PinnedLabel>, 'slot'> {
  arc: number;
  slots: Slot<Post>[];
}

/** A stretch of the ring. Out of view its heading stands still, so its labels are not woken. */
function Arc({ arc, slots, headingDeg, ...label }: ArcProps) {
  const nearDeg = useDerivedValue(() => {
    const middleDeg = (arc + 0.5) * ARC_DEG;
    const reachDeg = ARC_DEG / 2 + PARKED_DEG;
    const turnDeg = wrap180(headingDeg.get() - middleDeg);
    return middleDeg + clamp(turnDeg, -reachDeg, reachDeg);
  });
  return slots
    .filter(slot => Math.floor(slot.bearingDeg / ARC_DEG) === arc)
    .map(slot => (
      <PinnedLabel
        key={slot.kind + slot.sights[0].post.id}
        slot={slot}
        headingDeg={nearDeg}
        {...label}
      />
    ));
}

interface Props {
  slots: Slot<Post>[];
  headingDeg: Angle;
  elevationDeg: Angle;
  /** The part of the camera's view that no control covers. */
  field: LayoutRectangle;
  viewHeight: number;
  onPress(slot: Slot<Post>): void;
}

/** The labels, riding the horizon for as far as they can without leaving the field. */
export const LabelRing = memo(
  ({ elevationDeg, field, viewHeight, ...labels }: Props) => {
    const textScale = useTextScale();
    const reach = reachOf(
      Math.max(0, ...labels.slots.map(slot => slot.row + 1)),
      textScale,
    );
    const height = reach.above + reach.below;
    const raisedBy = field.y + reach.above;
    const play = field.height - height;
    const ride = useAnimatedStyle(() => {
      const top = horizonY(elevationDeg.get(), viewHeight) - raisedBy;
      return { transform: [{ translateY: clamp(top, 0, play) }] };
    });
    return (
      <Animated.View style={[styles.ring, { height }, ride]}>
        {ARCS.map(arc => (
          <Arc
            key={arc}
            arc={arc}
            viewWidth={field.width}
            reach={reach}
            textScale={textScale}
            {...labels}
          />
        ))}
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  // Every label lies inside this box, so Android and iOS both find it under a finger.
  ring: { position: 'absolute', top: 0, left: 0, right: 0 },
});
