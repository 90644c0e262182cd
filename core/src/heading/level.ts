import {
  about,
  compose,
  magnitude,
  mix,
  NO_ROTATION,
  type Quaternion,
  rotate,
  uprighting,
  type Vector,
} from './rotation';

const SMOOTHING_SEC = 1.5;

/**
 * Follows the attitude with gyroscope and accelerometer alone: level and steady,
 * deaf to magnets, and facing nowhere in particular.
 */
export function createLeveller() {
  let turned = NO_ROTATION;
  let correction = NO_ROTATION;
  let rough: Vector = [0, 0, 0];
  let up: Vector = [0, 0, 0];
  let count = 0;

  return (gyro: Vector, accel: Vector, stepSec: number): Quaternion => {
    turned = compose(turned, about(gyro, magnitude(gyro) * stepSec));
    const share = stepSec / (stepSec + SMOOTHING_SEC);
    const starting = 1 / ++count;
    rough = mix(rough, rotate(turned, accel), Math.max(share, starting));
    up = starting > share ? rough : mix(up, rough, share);
    correction = compose(uprighting(rotate(correction, up)), correction);
    return compose(correction, turned);
  };
}
