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
import { createAverage } from './smoothing';

const GRAVITY_SPAN_SEC = 1;

/**
 * Follows the attitude with gyroscope and accelerometer alone: level and steady,
 * deaf to magnets, and facing nowhere in particular.
 */
export function createLeveller() {
  const once = createAverage(GRAVITY_SPAN_SEC);
  const twice = createAverage(GRAVITY_SPAN_SEC);
  let turned = NO_ROTATION;
  let correction = NO_ROTATION;
  let lastGyro: Vector | undefined;

  return (gyro: Vector, accel: Vector, stepSec: number): Quaternion => {
    const rate = mix(lastGyro ?? gyro, gyro, 0.5);
    lastGyro = gyro;
    turned = compose(turned, about(rate, magnitude(rate) * stepSec));
    // In a frame that does not turn with the phone, footsteps average out and gravity is left.
    const up = twice(once(rotate(turned, accel), stepSec), stepSec);
    correction = compose(uprighting(rotate(correction, up)), correction);
    return compose(correction, turned);
  };
}
