import type { Bounds } from '@park-guide/core';
import type { Position } from 'geojson';
import {
  clipLines,
  isRing,
  joinLines,
  linesOf,
  metresBetween,
  type MapFeature,
} from '../features';
import {
  cornersOf,
  crosses,
  isOnEdge,
  outlinesRightOf,
  toPolygons,
} from './outlines';

const WIDEST_GAP_M = 300;

/** Joins the pieces of coast, across a short gap too, as where a bay has a shape of its own. */
function mend(pieces: Position[][], bounds: Bounds): Position[][] {
  const coasts = joinLines(pieces, { directed: true });
  const open = coasts.filter(line => !isRing(line));
  const isLoose = (point: Position) => !isOnEdge(point, bounds);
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
 * their right. A coastline that stops short of the map's edge is left out.
 */
export function findSea(features: MapFeature[], bounds: Bounds): MapFeature[] {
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
  const outlines =
    islands.length > 0 && islands.length === coasts.length
      ? [cornersOf(bounds)]
      : outlinesRightOf(
          coasts.filter(line => crosses(line, bounds)),
          bounds,
        );
  return outlines.length > 0
    ? [{ tags: { natural: 'water' }, geometry: toPolygons(outlines, islands) }]
    : [];
}
