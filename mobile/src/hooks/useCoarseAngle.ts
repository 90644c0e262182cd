import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP_DEG = 6;

/** A shared angle as state, in steps, for what the UI thread cannot turn itself. */
export function useCoarseAngle(angleDeg: SharedValue<number> | null) {
  const [coarseDeg, setCoarseDeg] = useState<number | null>(null);
  useAnimatedReaction(
    () => angleDeg && Math.round(angleDeg.value / STEP_DEG) * STEP_DEG,
    (now, before) => {
      if (now !== before) {
        scheduleOnRN(setCoarseDeg, now);
      }
    },
  );
  return angleDeg && coarseDeg;
}
