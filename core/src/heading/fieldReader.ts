import type { EarthField } from './earthField';
import { azimuthDeg, slopeDeg } from './pointing';
import { magnitude, separation, type Vector } from './rotation';
import { createAverage } from './smoothing';

export interface FieldReading {
  /** The turn that would put this field on magnetic north. */
  offsetDeg: number;
  /** How far off a field like this one usually points. */
  doubtDeg: number;
  strengthUt: number;
  dipDeg: number;
}

/** The doubt in a field that looks just like the Earth's. */
export const LEAST_DOUBT_DEG = 5;
/** From a usual error to one that is seldom exceeded. */
export const ACCURACY_PER_DOUBT = 1.75;

// Each of these departures counts as one unit of oddness.
const ODD_STRENGTH_UT = 10;
const ODD_DIP_DEG = 5;
const ODD_MOVEMENT_UT = 6;

const MOVEMENT_SPAN_SEC = 1;
// A bent field passes through a normal look on its way between two odd ones.
const SUSPICION_SEC = 2;

/**
 * Judges the magnetic field, given in a level frame. Iron nearby shows in three
 * ways: the wrong strength, the wrong dip, and a field that moves in a steady frame.
 */
export function createFieldReader({ steadyFrame }: { steadyFrame: boolean }) {
  const recent = createAverage(MOVEMENT_SPAN_SEC);
  let oddness = 0;

  return (field: Vector, earth: EarthField, stepSec: number): FieldReading => {
    const strengthUt = magnitude(field);
    const dipDeg = -slopeDeg(field);
    const movementUt = steadyFrame
      ? separation(field, recent(field, stepSec))
      : 0;
    oddness = Math.max(
      oddness * Math.exp(-stepSec / SUSPICION_SEC),
      magnitude([
        (strengthUt - earth.fieldUt) / ODD_STRENGTH_UT,
        (dipDeg - earth.dipDeg) / ODD_DIP_DEG,
        movementUt / ODD_MOVEMENT_UT,
      ]),
    );
    return {
      offsetDeg: -azimuthDeg(field),
      doubtDeg: LEAST_DOUBT_DEG * Math.sqrt(1 + oddness ** 4),
      strengthUt,
      dipDeg,
    };
  };
}
