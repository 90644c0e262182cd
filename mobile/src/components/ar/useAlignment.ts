import { FIELD_OF_VIEW_DEG, wrap180 } from '@park-guide/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { Angle } from '../../hooks/useCoarseAngle';
import type { Steer } from '../simulation/types';

/** Further than a thumb slips during a tap, in dp. */
const DRAG_START = 16;

/**
 * The compass's heading, corrected by dragging the labels onto what they name.
 * A simulated compass is never wrong, so there a drag goes to `steer` instead.
 */
export function useAlignment(
  compassDeg: Angle,
  viewWidth: number,
  steer: Steer | null,
) {
  const offsetDeg = useSharedValue(0);
  const headingDeg = useDerivedValue(() => compassDeg.get() + offsetDeg.get());
  const [movedDeg, setMovedDeg] = useState(0);
  const dragging = useRef(false);
  const total = useRef(0);

  const reset = useCallback(() => {
    offsetDeg.set((total.current = 0));
    setMovedDeg(0);
  }, [offsetDeg]);
  useEffect(reset, [reset, steer]);

  const gesture = usePanGesture({
    testID: 'align',
    disableReanimated: true,
    minDistance: DRAG_START,
    onUpdate: ({ changeX, changeY }) => {
      dragging.current = true;
      const rightDeg = (-changeX / viewWidth) * FIELD_OF_VIEW_DEG;
      if (steer) {
        steer(rightDeg, Math.abs(changeY) > Math.abs(changeX) ? changeY : 0);
      } else {
        offsetDeg.set((total.current = wrap180(total.current + rightDeg)));
      }
    },
    onDeactivate: () => {
      setMovedDeg(Math.round(total.current));
      // A mouse clicks the label that it has dragged along, just after letting go.
      setTimeout(() => (dragging.current = false));
    },
  });

  return { headingDeg, gesture, dragging, movedDeg, reset };
}
