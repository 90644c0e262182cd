import type { Bounds, LatLng } from '@park-guide/core';
import type { Position } from 'geojson';
import {
  clipLines,
  isPrivate,
  lengthOf,
  linesOf,
  splitAt,
  tagged,
  toLatLng,
  type MapFeature,
  type Tags,
} from '../features';

/** A shorter stretch that joins nothing, such as one in a courtyard, would only strand whoever stands near it. */
const SHORTEST_NETWORK_M = 300;

const isFootway = tagged(`
  highway=footway,path,pedestrian,steps,cycleway,track,bridleway,platform
  man_made=pier railway=platform`);
const isRoadway = tagged(`
  highway=living_street,residential,service,unclassified,road,tertiary,secondary,primary,trunk
  highway=tertiary_link,secondary_link,primary_link,trunk_link`);
const isUnbuilt = tagged('highway=construction,proposed,abandoned,razed');
const isForCarsOnly = tagged('motorroad tunnel=yes');
const allowsWalking = tagged(
  'foot=yes,designated,permissive,destination,customers',
);
const bansWalking = tagged(
  'foot=no,private,use_sidepath access=military,permit',
);

/** A tag for walkers overrules the one for traffic in general. */
const isShut = (tags: Tags) =>
  !allowsWalking(tags) && (bansWalking(tags) || isPrivate(tags));

function isWalkable(tags: Tags): boolean {
  if (isShut(tags) || isUnbuilt(tags)) {
    return false;
  }
  return (
    isFootway(tags) ||
    (isRoadway(tags) && !isForCarsOnly(tags)) ||
    (tags.highway !== undefined && allowsWalking(tags))
  );
}

function withoutScraps(lines: Position[][]): Position[][] {
  const parents = lines.map((_, at) => at);
  const rootOf = (at: number) => {
    while (parents[at] !== at) {
      at = parents[at] = parents[parents[at]];
    }
    return at;
  };
  const lineAt = new Map<string, number>();
  lines.forEach((line, at) => {
    for (const key of line.map(String)) {
      parents[rootOf(at)] = rootOf(lineAt.get(key) ?? at);
      lineAt.set(key, at);
    }
  });

  const metres = new Float64Array(lines.length);
  lines.forEach((line, at) => (metres[rootOf(at)] += lengthOf(line)));
  const longestM = metres.reduce((a, b) => Math.max(a, b), 0);
  const enoughM = Math.min(SHORTEST_NETWORK_M, longestM / 10);
  return lines.filter((_, at) => metres[rootOf(at)] >= enoughM);
}

/** The lines that the public may walk along, broken at locked and private gates. */
export function findFootpaths(
  features: MapFeature[],
  bounds: Bounds,
): LatLng[][] {
  const shutGates = new Set(
    features.flatMap(({ tags, geometry }) =>
      geometry.type === 'Point' &&
      tags.barrier &&
      (isShut(tags) || (tags.locked === 'yes' && !allowsWalking(tags)))
        ? String(geometry.coordinates)
        : [],
    ),
  );
  const lines = features
    .filter(({ tags }) => isWalkable(tags))
    .flatMap(linesOf)
    .flatMap(line => splitAt(line, point => shutGates.has(String(point))));
  return withoutScraps(clipLines(lines, bounds)).map(line =>
    line.map(toLatLng),
  );
}
