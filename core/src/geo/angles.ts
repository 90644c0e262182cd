export const RAD_PER_DEG = Math.PI / 180;

/** The same direction, in [0, 360). */
export function wrap360(deg: number): number {
  'worklet';
  return ((deg % 360) + 360) % 360;
}

/** The shorter turn, in [-180, 180): negative is to the left. */
export function wrap180(deg: number): number {
  'worklet';
  return wrap360(deg + 180) - 180;
}
