import { horizonY, type Post, type Slot } from '@park-guide/core';
import { memo } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { PIN_DEPTH, stackHeight } from './labelSizes';
import { PinnedLabel } from './PinnedLabel';
import type { Angle } from './useCoarseHeading';
import { useTextScale } from './useLabelScene';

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
  ({ slots, elevationDeg, field, viewHeight, ...label }: Props) => {
    const textScale = useTextScale();
    const above = stackHeight(
      Math.max(0, ...slots.map(slot => slot.row + 1)),
      textScale,
    );
    const height = above + PIN_DEPTH;
    const { y: fieldTop, height: fieldHeight } = field;
    const ride = useAnimatedStyle(() => {
      const top = horizonY(elevationDeg.get(), viewHeight) - fieldTop - above;
      return {
        transform: [{ translateY: clamp(top, 0, fieldHeight - height) }],
      };
    });
    return (
      <Animated.View style={[styles.ring, { height }, ride]}>
        {slots.map(slot => (
          <PinnedLabel
            key={slot.kind + slot.sights[0].post.id}
            slot={slot}
            viewWidth={field.width}
            textScale={textScale}
            {...label}
          />
        ))}
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  ring: { position: 'absolute', top: 0, left: 0, right: 0 },
});
