import { wrap180 } from '../geo';
import { ACCURACY_PER_DOUBT, LEAST_DOUBT_DEG } from './fieldReader';
import { createKalman } from './kalman';
import type { Vector } from './rotation';
import { shareOf } from './smoothing';

const UNKNOWN_VARIANCE = 1e6;
// Compass errors last about this long, so readings within it count as one.
const ERROR_LIFE_SEC = 2;
// Degrees of freedom of the errors' Student t distribution.
const TAIL = 3;

// How the gyroscope's north wanders: deg²/s at rest, and per (rad/s)² of turning.
const WANDER = 0.3;
const TURNING_WANDER = 0.2;
const USUAL_DRIFT_DEG_PER_SEC = 0.25;
const DRIFT_WANDER = 1e-4;

// Calibration leaves a little of the phone's own field, which bends the compass one
// way and then the other as the phone turns. Degrees for each device axis, and deg²/s.
const USUAL_DEVIATION_DEG = 5;
const DEVIATION_WANDER = 0.2;

// A start in a bent field is given up once a clean one has outvoted it.
const AGREEMENT_DEG = 25;
const MOST_CREDIT_SEC = 15;
const OUTVOTE_SEC = 3;

const DISAGREEMENT_SPAN_SEC = 4;

const [OFFSET, DRIFT, ...DEVIATIONS] = [0, 1, 2, 3, 4];

/**
 * A Kalman filter over the offset from the gyroscope's frame to magnetic north,
 * that offset's drift, and the compass's deviation. A reading counts for less the
 * more doubtful it is, and the further it lies from what was expected.
 */
export function createNorthTracker() {
  const kalman = createKalman([
    UNKNOWN_VARIANCE,
    USUAL_DRIFT_DEG_PER_SEC ** 2,
    ...DEVIATIONS.map(() => USUAL_DEVIATION_DEG ** 2),
  ]);
  // Seconds of clean field that agreed with the offset, less those that did not.
  let creditSec = 0;
  // The doubt in the readings that the offset rests on. Averaging does not cure it.
  let basisDeg = 0;
  // The part of the variance that the gyroscope has added since those readings.
  let strayed = 0;
  let disagreementDeg = 0;

  const ownDoubtDeg = () => Math.sqrt(strayed + basisDeg ** 2);

  /** `east` is the direction, in device axes, in which a stray field turns the reading. */
  const weightsOf = (east: Vector) => [1, 0, east[0], east[1], east[2]];
  const surpriseAt = (seenDeg: number, east: Vector) =>
    wrap180(seenDeg - kalman.expected(weightsOf(east)));

  return {
    surpriseAt,
    offsetDeg: () => kalman.state[OFFSET],
    doubtDeg: ownDoubtDeg,
    accuracyDeg: () =>
      Math.hypot(ACCURACY_PER_DOUBT * ownDoubtDeg(), disagreementDeg),

    /** Takes up a new frame, keeping the drift. */
    restart(atDeg: number, doubtDeg: number) {
      kalman.state[OFFSET] = atDeg;
      basisDeg = doubtDeg;
      strayed = 0;
      kalman.reopen(OFFSET, UNKNOWN_VARIANCE);
    },

    forgetPlace() {
      creditSec = 0;
      disagreementDeg = 0;
    },

    forgetDeviation() {
      for (const axis of DEVIATIONS) {
        kalman.state[axis] = 0;
        kalman.reopen(axis, USUAL_DEVIATION_DEG ** 2);
      }
    },

    coast(stepSec: number, radPerSec: number) {
      const before = kalman.varianceOf(OFFSET);
      kalman.advance(OFFSET, DRIFT, stepSec);
      kalman.loosen(
        OFFSET,
        (WANDER + TURNING_WANDER * radPerSec ** 2) * stepSec,
      );
      kalman.loosen(DRIFT, DRIFT_WANDER * stepSec);
      for (const axis of DEVIATIONS) {
        if (kalman.varianceOf(axis) < USUAL_DEVIATION_DEG ** 2) {
          kalman.loosen(axis, DEVIATION_WANDER * stepSec);
        }
      }
      strayed = Math.max(0, strayed + kalman.varianceOf(OFFSET) - before);
    },

    observe(seenDeg: number, doubtDeg: number, east: Vector, stepSec: number) {
      const surpriseDeg = surpriseAt(seenDeg, east);
      const cleanness = LEAST_DOUBT_DEG / doubtDeg;
      const cleanSec = stepSec * cleanness ** 4;
      creditSec = Math.min(
        MOST_CREDIT_SEC,
        creditSec +
          (Math.abs(surpriseDeg) < AGREEMENT_DEG ? cleanSec : -cleanSec),
      );
      if (creditSec < -OUTVOTE_SEC) {
        creditSec = 0;
        kalman.reopen(OFFSET, (2 * surpriseDeg) ** 2);
      }

      const noise = (doubtDeg ** 2 + surpriseDeg ** 2 / TAIL) * ERROR_LIFE_SEC;
      const gain = kalman.observe(
        weightsOf(east),
        surpriseDeg,
        noise / stepSec,
      );

      strayed *= 1 - gain;
      basisDeg += gain * (doubtDeg - basisDeg);
      // The cleaner a field that disagrees, the likelier that the fault is the offset's.
      const blameDeg = Math.abs(surpriseDeg) * Math.sqrt(cleanness);
      disagreementDeg +=
        shareOf(stepSec, DISAGREEMENT_SPAN_SEC) * (blameDeg - disagreementDeg);
    },
  };
}
