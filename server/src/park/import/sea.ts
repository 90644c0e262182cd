import type { Bounds } from '@park-guide/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';
import {
  clipLines,
  closed,
  isRing,
  joinLines,
  linesOf,
  metresBetween,
  type MapFeature,
} from '../features';

const WIDEST_GAP_M = 300;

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

/** Joins the pieces of coast, across a short gap too, as where a bay has a shape of its own. */
function mend(pieces: Position[][], bounds: Bounds): Position[][] {
  const coasts = joinLines(pieces, { directed: true });
  const open = coasts.filter(line => !isRing(line));
  const isLoose = (point: Position) => Number.isNaN(placeOnEdge(point, bounds));
  const starts = open.map(line => line[0]).filter(isLoose);
  for (const end of open.map(line => line.at(-1)!).filter(isLoose)) {
    starts.sort((a, b) => metresBetween(end, a) - metresBetween(end, b));
    if (starts.length > 0 && metresBetween(end, starts[0]) <= WIDEST_GAP_M) {
      coasts.push([end, starts.shift()!]);
    }
  }
  return joinLines(coasts, { directed: true });
}

/**
 * OpenStreetMap has no shape for the sea, only coastlines with the water on
 * their right. So follow each to the edge of the map, then the edge clockwise
 * to the next. A coastline that stops short of the edge is left out.
 */
export function findSea(features: MapFeature[], bounds: Bounds): MapFeature[] {
  const { west, south, east, north } = bounds;
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const coasts = mend(
    clipLines(
      features
        .filter(({ tags }) => tags.natural === 'coastline')
        .flatMap(linesOf),
      bounds,
    ),
    bounds,
  );
  const islands = coasts.filter(isRing);
  const shores = coasts
    .filter(line => !isRing(line))
    .map(line => ({
      line,
      from: placeOnEdge(line[0], bounds),
      to: placeOnEdge(line.at(-1)!, bounds),
    }))
    .filter(({ from, to }) => !Number.isNaN(from + to));

  const outlines: Position[][] = [];
  const waiting = new Set(shores);
  for (let shore of waiting) {
    let outline: Position[] = [];
    while (waiting.delete(shore)) {
      const { line, to } = shore;
      const gapTo = ({ from }: typeof shore) => (from - to + 4) % 4;
      shore = shores.reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
      outline = outline.concat(line);
      for (let corner = Math.ceil(to); corner < to + gapTo(shore); corner++) {
        outline.push(corners[corner % 4]);
      }
    }
    outlines.push(outline);
  }
  if (islands.length > 0 && islands.length === coasts.length) {
    outlines.push(corners);
  }

  return outlines.map(outline => {
    const sea = { type: 'Polygon' as const, coordinates: [closed(outline)] };
    sea.coordinates.push(
      ...islands.filter(([point]) => booleanPointInPolygon(point, sea)),
    );
    return { tags: { natural: 'water' }, geometry: sea };
  });
}
