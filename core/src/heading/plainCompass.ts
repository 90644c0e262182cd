import type { EarthField } from './earthField';
import { ACCURACY_PER_DOUBT, createFieldReader } from './fieldReader';
import { rotate, turnAttitude, uprighting, type Vector } from './rotation';
import { createAverage } from './smoothing';

// Longer would be steadier, and would trail a turn by more.
const SPAN_SEC = 0.25;

/** The attitude of a phone with no gyroscope, from gravity and the field alone. */
export function createPlainCompass() {
  const smoothAccel = createAverage(SPAN_SEC);
  const smoothMag = createAverage(SPAN_SEC);
  const readField = createFieldReader({ steadyFrame: false });

  return (accel: Vector, mag: Vector, earth: EarthField, stepSec: number) => {
    const levelled = uprighting(smoothAccel(accel, stepSec));
    const { offsetDeg, doubtDeg } = readField(
      rotate(levelled, smoothMag(mag, stepSec)),
      earth,
      stepSec,
    );
    return {
      attitude: turnAttitude(levelled, offsetDeg),
      accuracyDeg: ACCURACY_PER_DOUBT * doubtDeg,
    };
  };
}
