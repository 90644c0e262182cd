import { useLayoutEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In degrees. It changes on the UI thread, with no render. */
export type Angle = DerivedValue<number>;

const STEP_DEG = 5;

function inSteps(deg: number) {
  'worklet';
  return Math.round(deg / STEP_DEG);
}

/** Shows the first value at once, and the latest one after each rest. */
function paced(show: (deg: number) => void, restMs: number) {
  let resting: ReturnType<typeof setTimeout> | undefined;
  let waiting: number | undefined;
  function reset() {
    clearTimeout(resting);
    resting = waiting = undefined;
  }
  function offer(deg: number) {
    if (resting !== undefined) {
      waiting = deg;
      return;
    }
    show(deg);
    resting = setTimeout(() => {
      const latest = waiting;
      reset();
      if (latest !== undefined) {
        offer(latest);
      }
    }, restMs);
  }
  return { offer, reset };
}

/**
 * An angle as state, for what the UI thread cannot draw itself. It renders again
 * only when `meaningOf`, a worklet with a stable identity, gives a new answer,
 * and at most once in `restMs`.
 */
export function useCoarseAngle(
  angle: Angle | null,
  meaningOf: (deg: number) => string | number = inSteps,
  restMs = 50,
): number | null {
  const [coarseDeg, setCoarseDeg] = useState(0);
  const { offer, reset } = useMemo(() => paced(setCoarseDeg, restMs), [restMs]);
  useLayoutEffect(() => {
    setCoarseDeg(angle?.get() ?? 0);
    return reset;
  }, [angle, meaningOf, reset]);
  useAnimatedReaction(
    () => angle && meaningOf(angle.get()),
    (meaning, before) => {
      if (angle && meaning !== before) {
        scheduleOnRN(offer, angle.get());
      }
    },
  );
  return angle && coarseDeg;
}
