import type { Bounds } from '@park-guide/core';
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Position } from 'geojson';
import { clipLines, closed } from '../features';

export const cornersOf = ({ west, south, east, north }: Bounds) => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

/** How far clockwise round the box a point of its edge is: 0 to 4, from the north-west corner. NaN off the edge. */
function placeOnEdge(
  [lng, lat]: Position,
  { west, south, east, north }: Bounds,
) {
  const across = (lng - west) / (east - west);
  const down = (north - lat) / (north - south);
  const side = [
    lat === north,
    lng === east,
    lat === south,
    lng === west,
  ].indexOf(true);
  return side + [across, down, 1 - across, 1 - down][side];
}

export const isOnEdge = (point: Position, bounds: Bounds) =>
  !Number.isNaN(placeOnEdge(point, bounds));

export const crosses = (line: Position[], bounds: Bounds) =>
  isOnEdge(line[0], bounds) && isOnEdge(line.at(-1)!, bounds);

/** Gives each hole to the smallest outline around it. */
export function toPolygons(
  outlines: Position[][],
  holes: Position[][] = [],
): MultiPolygon {
  const ringsOf = (lines: Position[][]) =>
    lines.map(closed).filter(ring => ring.length > 3);
  const polygons = ringsOf(outlines)
    .map(ring => ({ type: 'Polygon' as const, coordinates: [ring] }))
    .sort((a, b) => area(a) - area(b));
  const coordinates = polygons.map(polygon => [...polygon.coordinates]);
  for (const hole of ringsOf(holes)) {
    coordinates[
      polygons.findIndex(polygon => booleanPointInPolygon(hole[0], polygon))
    ]?.push(hole);
  }
  return { type: 'MultiPolygon', coordinates };
}

/** Follows each line across the map, then the map's edge clockwise to the next. */
export function outlinesRightOf(
  crossings: Position[][],
  bounds: Bounds,
): Position[][] {
  const corners = cornersOf(bounds);
  const sides = crossings.map(line => ({
    line,
    from: placeOnEdge(line[0], bounds),
    to: placeOnEdge(line.at(-1)!, bounds),
  }));

  const outlines: Position[][] = [];
  const waiting = new Set(sides);
  for (let side of waiting) {
    let outline: Position[] = [];
    while (waiting.delete(side)) {
      const { line, to } = side;
      const gapTo = ({ from }: typeof side) => (from - to + 4) % 4;
      side = sides.reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
      outline = outline.concat(line);
      for (let corner = Math.ceil(to); corner < to + gapTo(side); corner++) {
        outline.push(corners[corner % 4]);
      }
    }
    outlines.push(outline);
  }
  return outlines;
}

/**
 * An extract holds only the near shores of a large lake, river or forest, and nothing
 * says which side of them is the inside. It is taken to be the side with less town on it.
 */
export function completeOutlines(
  pieces: Position[][],
  bounds: Bounds,
  town: Position[],
): Position[][] {
  const crossings = clipLines(pieces, bounds);
  if (!crossings.every(line => crosses(line, bounds))) {
    return pieces;
  }
  // Round the edge, the lines lead into and out of the area by turns.
  const ends = crossings
    .flatMap(line => [line[0], line.at(-1)!])
    .sort((a, b) => placeOnEdge(a, bounds) - placeOnEdge(b, bounds));
  const [{ outlines: likelier }] = [0, 1]
    .map(turn => {
      const outlines = outlinesRightOf(
        crossings.map(line =>
          ends.indexOf(line[0]) % 2 === turn ? line : line.toReversed(),
        ),
        bounds,
      );
      const shape = toPolygons(outlines);
      const built = town.filter(point => booleanPointInPolygon(point, shape));
      return { outlines, built: built.length, size: area(shape) };
    })
    .sort((a, b) => a.built - b.built || a.size - b.size);
  return likelier;
}
