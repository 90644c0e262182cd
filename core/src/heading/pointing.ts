import { RAD_PER_DEG, wrap360 } from '../geo';
import { mix, type Quaternion, rotate, type Vector } from './rotation';

export interface Pointing {
  bearingDeg: number;
  /** Above the horizon. */
  elevationDeg: number;
}

// Between these camera slopes the top edge takes over the bearing.
const UPRIGHT_DEG = 61;
const FLAT_DEG = 70;

export const azimuthDeg = (v: Vector) => Math.atan2(v[0], v[1]) / RAD_PER_DEG;
export const slopeDeg = (v: Vector) =>
  Math.atan2(v[2], Math.hypot(v[0], v[1])) / RAD_PER_DEG;

/**
 * Where the rear camera looks. One that looks at the ground has no bearing to
 * speak of, so a flat phone points with its top edge, and one held overhead
 * with its bottom edge.
 */
export function pointingOf(attitude: Quaternion): Pointing {
  const camera = rotate(attitude, [0, 0, -1]);
  const edge = rotate(attitude, [0, camera[2] > 0 ? -1 : 1, 0]);
  const elevationDeg = slopeDeg(camera);
  const flatness =
    (Math.abs(elevationDeg) - UPRIGHT_DEG) / (FLAT_DEG - UPRIGHT_DEG);
  const ahead = mix(camera, edge, Math.min(1, Math.max(0, flatness)));
  return { bearingDeg: wrap360(azimuthDeg(ahead)), elevationDeg };
}
