import type { Geometry, Position } from 'geojson';
import { isRing } from '../features';

const STEPS = 8;

/** A Catmull-Rom curve. It passes through every point, so paths that shared one still join. */
function curveLine(line: Position[]): Position[] {
  const last = line.length - 1;
  const pointAt = (at: number) =>
    line[isRing(line) ? (at + last) % last : Math.max(0, Math.min(last, at))];
  return Array.from({ length: last * STEPS + 1 }, (_, step) => {
    const at = Math.floor(step / STEPS);
    const t = step / STEPS - at;
    return [0, 1].map(axis => {
      const [a, b, c, d] = [-1, 0, 1, 2].map(
        offset => pointAt(at + offset)[axis],
      );
      return (
        b +
        (t *
          (c -
            a +
            t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) /
          2
      );
    });
  });
}

/** Rounds a shape that was drawn with few points. */
export function curve(shape: Geometry): Geometry {
  switch (shape.type) {
    case 'LineString':
      return { ...shape, coordinates: curveLine(shape.coordinates) };
    case 'MultiLineString':
    case 'Polygon':
      return { ...shape, coordinates: shape.coordinates.map(curveLine) };
    case 'MultiPolygon':
      return {
        ...shape,
        coordinates: shape.coordinates.map(rings => rings.map(curveLine)),
      };
    default:
      return shape;
  }
}
