import { useLayoutEffect, useState } from 'react';
import {
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type Angle = DerivedValue<number>;

/**
 * The heading, for words that depend on it. It renders again only when
 * `meaningOf`, a worklet with a stable identity, gives a new answer.
 */
export function useCoarseHeading(
  headingDeg: Angle,
  meaningOf: (deg: number) => string | number,
): number {
  const [coarseDeg, setCoarseDeg] = useState(0);
  useLayoutEffect(
    () => setCoarseDeg(headingDeg.get()),
    [headingDeg, meaningOf],
  );
  useAnimatedReaction(
    () => meaningOf(headingDeg.get()),
    (meaning, before) => {
      if (meaning !== before) {
        scheduleOnRN(setCoarseDeg, headingDeg.get());
      }
    },
  );
  return coarseDeg;
}
