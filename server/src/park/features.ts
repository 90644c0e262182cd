import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  distanceM,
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

/** A look-up of the areas that hold a point. */
export function indexAreas(areas: AreaFeature[]) {
  const boxes = areas.map(({ geometry }) => bbox(geometry));
  return (point: Position) =>
    areas.filter(({ geometry }, at) => {
      const box = boxes[at];
      return (
        point[0] >= box[0] &&
        point[1] >= box[1] &&
        point[0] <= box[2] &&
        point[1] <= box[3] &&
        booleanPointInPolygon(point, geometry)
      );
    });
}

/** Joins lines that meet end to end. A `directed` line is never turned round. */
export function joinLines(lines: Position[][], { directed = false } = {}) {
  const waiting = new Set(lines);
  const meet = (a: Position, b: Position) => a[0] === b[0] && a[1] === b[1];
  const joined: Position[][] = [];
  for (let chain of waiting) {
    waiting.delete(chain);
    let before;
    do {
      before = waiting.size;
      for (const line of waiting) {
        for (const way of directed ? [line] : [line, line.toReversed()]) {
          if (meet(chain.at(-1)!, way[0]) && waiting.delete(line)) {
            chain = chain.concat(way.slice(1));
          } else if (meet(way.at(-1)!, chain[0]) && waiting.delete(line)) {
            chain = way.concat(chain.slice(1));
          }
        }
      }
    } while (waiting.size < before);
    joined.push(chain);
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
