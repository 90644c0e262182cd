import { wrap180 } from '../geo';
import { ACCURACY_PER_DOUBT, LEAST_DOUBT_DEG } from './fieldReader';
import { shareOf } from './smoothing';

const UNKNOWN_VARIANCE = 1e6;
// Compass errors last about this long, so readings within it count as one.
const ERROR_LIFE_SEC = 2;
// Degrees of freedom of the errors' Student t distribution.
const TAIL = 3;

// How the gyroscope's north wanders: deg²/s at rest, and per (rad/s)² of turning.
const WANDER = 0.3;
const TURNING_WANDER = 0.2;
const USUAL_DRIFT_DEG_PER_SEC = 0.3;
const DRIFT_WANDER = 1e-4;

// A start in a bent field is given up once a clean one has outvoted it.
const AGREEMENT_DEG = 25;
const MOST_CREDIT_SEC = 15;
const OUTVOTE_SEC = 3;

const DISAGREEMENT_SPAN_SEC = 4;

/**
 * A Kalman filter over the offset from the gyroscope's frame to magnetic north,
 * and that offset's drift. A reading counts for less the more doubtful it is,
 * and the further it lies from what was expected.
 */
export function createNorthTracker() {
  let offsetDeg = 0;
  let drift = 0;
  let variance = UNKNOWN_VARIANCE;
  let covariance = 0;
  let driftVariance = USUAL_DRIFT_DEG_PER_SEC ** 2;
  // Seconds of clean field that agreed with the offset, less those that did not.
  let creditSec = 0;
  // The doubt in the readings that the offset rests on. Averaging does not cure it.
  let basisDeg = 0;
  // The part of the variance that the gyroscope has added since those readings.
  let strayed = 0;
  let disagreementDeg = 0;

  const ownDoubtDeg = () => Math.sqrt(strayed + basisDeg ** 2);

  function reopen(toVariance: number) {
    variance = Math.max(variance, toVariance);
    covariance = 0;
  }

  return {
    offsetDeg: () => offsetDeg,
    doubtDeg: ownDoubtDeg,
    accuracyDeg: () =>
      Math.hypot(ACCURACY_PER_DOUBT * ownDoubtDeg(), disagreementDeg),

    /** Takes up a new frame, keeping the drift. */
    restart(atDeg: number, doubtDeg: number) {
      offsetDeg = atDeg;
      basisDeg = doubtDeg;
      strayed = 0;
      reopen(UNKNOWN_VARIANCE);
    },

    forgetPlace() {
      creditSec = 0;
      disagreementDeg = 0;
    },

    coast(stepSec: number, radPerSec: number) {
      offsetDeg += drift * stepSec;
      const growth =
        stepSec *
        (2 * covariance +
          driftVariance * stepSec +
          WANDER +
          TURNING_WANDER * radPerSec ** 2);
      variance += growth;
      strayed += growth;
      covariance += driftVariance * stepSec;
      driftVariance += DRIFT_WANDER * stepSec;
    },

    observe(seenDeg: number, doubtDeg: number, stepSec: number) {
      const surpriseDeg = wrap180(seenDeg - offsetDeg);
      const cleanness = LEAST_DOUBT_DEG / doubtDeg;
      const cleanSec = stepSec * cleanness ** 4;
      creditSec = Math.min(
        MOST_CREDIT_SEC,
        creditSec +
          (Math.abs(surpriseDeg) < AGREEMENT_DEG ? cleanSec : -cleanSec),
      );
      if (creditSec < -OUTVOTE_SEC) {
        creditSec = 0;
        reopen((2 * surpriseDeg) ** 2);
      }

      const noise = (doubtDeg ** 2 + surpriseDeg ** 2 / TAIL) * ERROR_LIFE_SEC;
      const weight = stepSec / (variance * stepSec + noise);
      const gain = variance * weight;
      offsetDeg += gain * surpriseDeg;
      drift += covariance * weight * surpriseDeg;
      driftVariance -= covariance ** 2 * weight;
      covariance *= 1 - gain;
      variance *= 1 - gain;

      strayed *= 1 - gain;
      basisDeg += gain * (doubtDeg - basisDeg);
      // The cleaner a field that disagrees, the likelier that the fault is the offset's.
      const blameDeg = Math.abs(surpriseDeg) * Math.sqrt(cleanness);
      disagreementDeg +=
        shareOf(stepSec, DISAGREEMENT_SPAN_SEC) * (blameDeg - disagreementDeg);
    },
  };
}
