import { RAD_PER_DEG, wrap180 } from '../geo';
import type { EarthField } from './earthField';
import { createLeveller } from './level';
import { azimuthDeg, type Pointing, pointingOf } from './pointing';
import {
  magnitude,
  type Quaternion,
  rotate,
  turnAttitude,
  uprighting,
  type Vector,
} from './rotation';

/** Device axes: x right, y top, z out of the screen. */
export interface MotionSample {
  timeSec: number;
  /** m/s², +9.8 along up at rest. */
  accel?: Vector;
  /** rad/s, bias removed. */
  gyro?: Vector;
  /** µT, calibrated. */
  mag?: Vector;
  /** The phone's own: turns device vectors into east, magnetic north, up. */
  attitude?: Quaternion;
  /** What the phone says of its compass. */
  claimedAccuracyDeg?: number;
}

export interface Heading extends Pointing {
  accuracyDeg: number;
}

export function createHeadingFilter(earth: EarthField) {
  let level = createLeveller();
  let lastSec = -Infinity;
  let offsetDeg = 0;
  let variance = 1e9;
  let heading: Heading = { bearingDeg: 0, elevationDeg: 0, accuracyDeg: 180 };

  return {
    moveTo(field: EarthField) {
      earth = field;
    },
    update({
      timeSec,
      accel,
      gyro,
      mag,
      attitude,
      claimedAccuracyDeg = 10,
    }: MotionSample): Heading {
      let stepSec = timeSec - lastSec;
      lastSec = timeSec;
      if (stepSec <= 0 || stepSec > 0.5 || !gyro) {
        level = createLeveller();
        variance = 1e9;
        stepSec = 1 / 60;
      }
      if (accel && mag) {
        const levelled = gyro ? level(gyro, accel, stepSec) : uprighting(accel);
        const field = rotate(levelled, mag);
        const dipDeg = -Math.asin(field[2] / magnitude(field)) / RAD_PER_DEG;
        const oddness = Math.hypot(
          (magnitude(field) - earth.fieldUt) / 10,
          (dipDeg - earth.dipDeg) / 5,
        );
        variance += 0.3 * stepSec;
        const gain =
          variance / (variance + (25 * (1 + oddness ** 4)) / stepSec);
        offsetDeg += gain * wrap180(-azimuthDeg(field) - offsetDeg);
        variance *= 1 - gain;
        attitude = turnAttitude(levelled, offsetDeg);
      }
      if (attitude) {
        heading = {
          ...pointingOf(turnAttitude(attitude, earth.declinationDeg)),
          accuracyDeg: claimedAccuracyDeg,
        };
      }
      return heading;
    },
  };
}
