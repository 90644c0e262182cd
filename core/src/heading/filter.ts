import { CALIBRATE_ABOVE_DEG } from './calibrationHint';
import { type EarthField, fieldVector } from './earthField';
import { ACCURACY_PER_DOUBT } from './fieldReader';
import { createGyroCompass } from './gyroCompass';
import { createPlainCompass } from './plainCompass';
import { type Pointing, pointingOf } from './pointing';
import { invert, type Quaternion, rotate, turnAttitude } from './rotation';
import { createStepper, type MotionSample } from './sample';

export interface Heading extends Pointing {
  /** The error is seldom larger. 180 until there is something to go by. */
  accuracyDeg: number;
}

export type HeadingFilter = ReturnType<typeof createHeadingFilter>;

/** Finds where the rear camera looks, from true north, with whichever sensors report. */
export function createHeadingFilter(earth: EarthField) {
  const stepper = createStepper();
  const gyroCompass = createGyroCompass();
  let plainCompass = createPlainCompass();
  let best: { attitude: Quaternion; accuracyDeg: number } | undefined;
  let claimedDeg = 0;

  const heading = (): Heading =>
    best
      ? {
          ...pointingOf(turnAttitude(best.attitude, earth.declinationDeg)),
          accuracyDeg: Math.min(180, Math.max(best.accuracyDeg, claimedDeg)),
        }
      : { bearingDeg: 0, elevationDeg: 0, accuracyDeg: 180 };

  return {
    update(sample: MotionSample): Heading {
      const step = stepper.next(sample);
      const { gyro, attitude, stepSec, gapSec } = step;
      // An attitude implies where gravity and the field lie.
      const accel =
        step.accel ?? (attitude && rotate(invert(attitude), [0, 0, 9.8]));
      const mag =
        step.mag ?? (attitude && rotate(invert(attitude), fieldVector(earth)));
      claimedDeg = sample.claimedAccuracyDeg || 0;

      if (gapSec > 0) {
        gyroCompass.interrupt(gapSec);
        plainCompass = createPlainCompass();
      }
      if (gyro && accel) {
        // A phone's good opinion of its compass means little, but a poor one is believed.
        const claimedDoubtDeg =
          claimedDeg > CALIBRATE_ABOVE_DEG
            ? claimedDeg / ACCURACY_PER_DOUBT
            : 0;
        const readings = { gyro, accel, mag, claimedDoubtDeg };
        best = gyroCompass.update(readings, earth, stepSec) ?? best;
      } else if (accel && mag) {
        gyroCompass.interrupt(stepSec);
        best = plainCompass(accel, mag, earth, stepSec);
        // Never smoothed: a browser reports an attitude once, and then only on a change.
        best.attitude = attitude ?? best.attitude;
      }
      return heading();
    },

    /** Says that the sensors have stopped, so that the gap is not taken for a clock change. */
    pause: stepper.pause,

    /** Carries on under another part of the Earth's field. */
    moveTo(field: EarthField): Heading {
      earth = field;
      return heading();
    },
  };
}
