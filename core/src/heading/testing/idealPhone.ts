import { type EarthField, fieldVector } from '../earthField';
import {
  attitudeOfAngles,
  compose,
  invert,
  magnitude,
  rotate,
} from '../rotation';

export interface Pose {
  /** Of the rear camera, from true north. */
  bearingDeg: number;
  elevationDeg?: number;
  rollDeg?: number;
}

export const GRAVITY = 9.80665;

const attitudeAt = (
  earth: EarthField,
  { bearingDeg, elevationDeg = 0, rollDeg = 0 }: Pose,
) =>
  compose(
    attitudeOfAngles(earth.declinationDeg - bearingDeg, 90 + elevationDeg, 0),
    attitudeOfAngles(rollDeg, 0, 0),
  );

/** What flawless sensors read on reaching one pose from another. */
export function idealReadings(
  earth: EarthField,
  to: Pose,
  from = to,
  stepSec = 1 / 60,
) {
  const attitude = attitudeAt(earth, to);
  const [w, ...axis] = compose(invert(attitudeAt(earth, from)), attitude);
  const sine = magnitude(axis);
  return {
    attitude,
    accel: rotate(invert(attitude), [0, 0, GRAVITY]),
    gyro: axis.map(
      part => sine && (2 * Math.atan(sine / w) * part) / sine / stepSec,
    ),
    mag: rotate(invert(attitude), fieldVector(earth)),
  };
}
