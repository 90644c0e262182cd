import { RAD_PER_DEG } from '../geo';

/** x, y, z. */
export type Vector = readonly number[];
/** w, x, y, z. */
export type Quaternion = readonly number[];

export const NO_ROTATION: Quaternion = [1, 0, 0, 0];

export const magnitude = (v: Vector) =>
  Math.sqrt(v[0] * v[0] + v[1] * v[1] + v[2] * v[2]);

export const separation = (a: Vector, b: Vector) =>
  magnitude([a[0] - b[0], a[1] - b[1], a[2] - b[2]]);

export const mix = (from: Vector, to: Vector, share: number): Vector => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
  from[2] + (to[2] - from[2]) * share,
];

/** `b`, then `a`, at unit length. */
export function compose(a: Quaternion, b: Quaternion): Quaternion {
  const w = a[0] * b[0] - a[1] * b[1] - a[2] * b[2] - a[3] * b[3];
  const x = a[0] * b[1] + a[1] * b[0] + a[2] * b[3] - a[3] * b[2];
  const y = a[0] * b[2] - a[1] * b[3] + a[2] * b[0] + a[3] * b[1];
  const z = a[0] * b[3] + a[1] * b[2] - a[2] * b[1] + a[3] * b[0];
  const length = Math.sqrt(w * w + x * x + y * y + z * z);
  return [w / length, x / length, y / length, z / length];
}

export const invert = (q: Quaternion): Quaternion => [
  q[0],
  -q[1],
  -q[2],
  -q[3],
];

export function rotate(q: Quaternion, v: Vector): Vector {
  const x = 2 * (q[2] * v[2] - q[3] * v[1]);
  const y = 2 * (q[3] * v[0] - q[1] * v[2]);
  const z = 2 * (q[1] * v[1] - q[2] * v[0]);
  return [
    v[0] + q[0] * x + q[2] * z - q[3] * y,
    v[1] + q[0] * y + q[3] * x - q[1] * z,
    v[2] + q[0] * z + q[1] * y - q[2] * x,
  ];
}

/** Anticlockwise about an axis of any length. */
export function about(axis: Vector, radians: number): Quaternion {
  const length = magnitude(axis);
  if (length === 0) {
    return NO_ROTATION;
  }
  const scale = Math.sin(radians / 2) / length;
  return [
    Math.cos(radians / 2),
    axis[0] * scale,
    axis[1] * scale,
    axis[2] * scale,
  ];
}

/** The shortest rotation that stands a vector upright. */
export function uprighting(v: Vector): Quaternion {
  const lean = Math.hypot(v[0], v[1]);
  return about(lean > 0 ? [v[1], -v[0], 0] : [1, 0, 0], Math.atan2(lean, v[2]));
}

/** The attitude after turning on the spot, clockwise as seen from above. */
export const turnAttitude = (attitude: Quaternion, deg: number) =>
  compose(about([0, 0, -1], deg * RAD_PER_DEG), attitude);

/** The attitude given by the W3C device-orientation angles, in degrees. */
export const attitudeOfAngles = (alpha: number, beta: number, gamma: number) =>
  turnAttitude(
    compose(
      about([1, 0, 0], beta * RAD_PER_DEG),
      about([0, 1, 0], gamma * RAD_PER_DEG),
    ),
    -alpha,
  );
