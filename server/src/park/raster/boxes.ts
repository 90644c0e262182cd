import type { Point } from '../tiles/grid';

/** A rectangle turned about its centre, by radians clockwise. */
export interface Box extends Point {
  width: number;
  height: number;
  angle: number;
}

export function cornersOf({ x, y, width, height, angle }: Box): Point[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [-width / 2, width / 2].flatMap(along =>
    [-height / 2, height / 2].map(across => ({
      x: x + along * cos - across * sin,
      y: y + along * sin + across * cos,
    })),
  );
}

/** How far the box reaches from its centre in a direction. */
export const reachOf = ({ width, height, angle }: Box, direction: number) =>
  (width * Math.abs(Math.cos(direction - angle)) +
    height * Math.abs(Math.sin(direction - angle))) /
  2;

/** Two boxes are apart exactly when a gap shows along a side of one of them. */
export function overlap(a: Box, b: Box): boolean {
  return [a.angle, a.angle + Math.PI / 2, b.angle, b.angle + Math.PI / 2].every(
    side =>
      Math.abs((b.x - a.x) * Math.cos(side) + (b.y - a.y) * Math.sin(side)) <
      reachOf(a, side) + reachOf(b, side),
  );
}
