import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  distanceM,
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  type Bounds,
  type LatLng,
} from '@park-guide/core';
import type { Geometry, MultiPolygon, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';

export type Tags = Record<string, string | undefined>;

/** Something on the ground, described with OpenStreetMap's tags. */
export interface MapFeature<Shape extends Geometry = Geometry> {
  /** Such as `n123`, for what came from an extract. */
  id?: string;
  tags: Tags;
  geometry: Shape;
}

export type AreaFeature = MapFeature<Polygon | MultiPolygon>;

export const isArea = (feature: MapFeature): feature is AreaFeature =>
  feature.geometry.type.endsWith('Polygon');

export function linesOf({ geometry }: MapFeature): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

export const toLatLng = ([lng, lat]: Position): LatLng => ({ lat, lng });

export const metresBetween = (from: Position, to: Position) =>
  distanceM(toLatLng(from), toLatLng(to));

export const lengthOf = (line: Position[]) =>
  line.slice(1).reduce((sum, to, at) => sum + metresBetween(line[at], to), 0);

/** A test for tags, from clauses such as `leisure=park,garden building`. A bare key means any value but `no`. */
export function tagged(clauses: string): (tags: Tags) => boolean {
  const rules = clauses
    .trim()
    .split(/\s+/)
    .map(clause => clause.split(/[=,]/));
  const tests = rules.map(
    ([key, ...values]) =>
      ({ [key]: value }: Tags) =>
        value !== undefined &&
        (values.length > 0 ? values.includes(value) : value !== 'no'),
  );
  return tags => tests.some(test => test(tags));
}

/** A tag's text on one line. */
export const tidy = (text = '') =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize()
    .trim();

/** A point on the feature. For an area it is the one deepest inside, as the centroid of a bent shape can lie outside. */
export function anchorOf(feature: MapFeature): Position {
  const { geometry } = feature;
  if (geometry.type === 'Point') {
    return geometry.coordinates;
  }
  if (!isArea(feature)) {
    const points =
      geometry.type === 'MultiPoint'
        ? geometry.coordinates
        : linesOf(feature).flat();
    return points[Math.floor(points.length / 2)];
  }
  const sizeOf = (coordinates: Position[][]) =>
    area({ type: 'Polygon', coordinates });
  const rings =
    feature.geometry.type === 'Polygon'
      ? feature.geometry.coordinates
      : feature.geometry.coordinates.reduce((a, b) =>
          sizeOf(b) > sizeOf(a) ? b : a,
        );
  const squeeze = Math.cos(rings[0][0][1] * RAD_PER_DEG);
  const [x, y] = polylabel(
    rings.map(ring =>
      ring.map(([lng, lat]): [number, number] => [lng * squeeze, lat]),
    ),
    5e-6,
  );
  return [x / squeeze, y];
}

/** A look-up of the features whose boxes come within `reachM` of a point. */
export function indexBoxes<Feature extends MapFeature>(
  features: Feature[],
  reachM = 0,
) {
  const boxes = features.map(({ geometry }) => bbox(geometry));
  const down = reachM / EARTH_RADIUS_M / RAD_PER_DEG;
  return ([lng, lat]: Position) => {
    const across = down / Math.cos(lat * RAD_PER_DEG);
    return features.filter((_, at) => {
      const box = boxes[at];
      return (
        lng + across >= box[0] &&
        lat + down >= box[1] &&
        lng - across <= box[2] &&
        lat - down <= box[3]
      );
    });
  };
}

/** A look-up of the areas that hold a point. */
export function indexAreas(areas: AreaFeature[]) {
  const around = indexBoxes(areas);
  return (point: Position) =>
    around(point).filter(({ geometry }) =>
      booleanPointInPolygon(point, geometry),
    );
}

/** Joins lines of positions or node ids that meet end to end. A `directed` line is never turned round. */
export function joinLines<Point extends Position | number>(
  lines: Point[][],
  { directed = false } = {},
): Point[][] {
  const waiting = new Set(lines);
  const endingAt = new Map<string, Point[][]>();
  for (const line of lines) {
    for (const end of [line[0], line.at(-1)].map(String)) {
      endingAt.set(end, [...(endingAt.get(end) ?? []), line]);
    }
  }

  /** A directed line must meet the chain with its first point (0) or its last (-1). */
  function grow(chain: Point[], meetsAt: 0 | -1) {
    for (;;) {
      const tip = String(chain.at(-1));
      const next = endingAt
        .get(tip)!
        .find(
          line =>
            waiting.has(line) &&
            (!directed || String(line.at(meetsAt)) === tip),
        );
      if (!next) {
        return chain;
      }
      waiting.delete(next);
      const onward = String(next[0]) === tip ? next : next.toReversed();
      onward.slice(1).forEach(point => chain.push(point));
    }
  }

  const joined: Point[][] = [];
  for (const line of waiting) {
    waiting.delete(line);
    joined.push(grow(grow(line.toReversed(), -1).reverse(), 0));
  }
  return joined;
}

/** The stretches of a line that are left when some of its points are taken out. */
export function splitAt<T>(line: T[], isGap: (point: T) => boolean): T[][] {
  const runs: T[][] = [[]];
  for (const point of line) {
    if (isGap(point)) {
      runs.push([]);
    } else {
      runs.at(-1)!.push(point);
    }
  }
  return runs.filter(run => run.length > 1);
}

/** The parts of the lines that lie within the bounds. */
export function clipLines(
  lines: Position[][],
  { west, south, east, north }: Bounds,
) {
  const { geometry } = bboxClip(
    { type: 'MultiLineString', coordinates: lines },
    [west, south, east, north],
  );
  return linesOf({ geometry, tags: {} });
}

export const isPrivate = tagged('access=private,no');

export const isRing = (line: Position[]) =>
  String(line[0]) === String(line.at(-1));

export const closed = (line: Position[]) =>
  isRing(line) ? line : [...line, line[0]];
