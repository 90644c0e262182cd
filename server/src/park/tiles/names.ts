import { bearingDeg, wrap180 } from '@park-guide/core';
import { area } from '@turf/area';
import type { Position } from 'geojson';
import simplify from 'simplify-js';
import {
  anchorOf,
  indexAreas,
  isArea,
  joinLines,
  linesOf,
  metresBetween,
  tagged,
  tidy,
  toLatLng,
  type MapFeature,
} from '../features';
import { project } from './grid';
import { areaKind, isLandmark, lineKind, type NameKind } from './kinds';

/** A place where a name could be written. Which ones are is settled for each zoom when it is drawn. */
export interface NameSpot {
  name: string;
  kind: NameKind;
  /** The side of a square of the same area, or the length of a straight run of street. */
  sizeM: number;
  /** Clockwise from level, and never upside down. */
  angleDeg: number;
}

type PlacedSpot = NameSpot & { position: Position };

const LONGEST_NAME = 60;
const SHORTEST_RUN_M = 25;
const POINT_SIZE_M = {
  water: 160,
  park: 150,
  landmark: 20,
  square: 60,
  district: 500,
};
/** A street counts as straight while it keeps within a dp of a line at this zoom: 2 to 5 m. */
const STRAIGHTNESS_ZOOM = 15;

const isDistrict = tagged('place=suburb,quarter,neighbourhood,village');
const isSquare = tagged('place=square');
const isGrounds = tagged('leisure=garden place=island');

function placeKind(feature: MapFeature) {
  const { tags } = feature;
  const ground = areaKind(tags);
  if (ground === 'water') {
    return 'water';
  }
  if (ground === 'park' || ground === 'wood' || isGrounds(tags)) {
    return 'park';
  }
  // Every small gallery and fairground ride has a landmark's tags; the known ones have an article.
  if (isLandmark(tags) && (isArea(feature) || tags.wikipedia)) {
    return 'landmark';
  }
  if (isSquare(tags)) {
    return 'square';
  }
  return isDistrict(tags) ? 'district' : undefined;
}

function lineNameKind({ tags }: MapFeature): NameKind | undefined {
  const kind = lineKind(tags);
  if (kind === 'stream') {
    return 'river';
  }
  if (kind && tags.highway) {
    return kind === 'road' ? kind : 'street';
  }
}

function straightRuns(line: Position[]) {
  const points = line.map(position => ({
    ...project(toLatLng(position), STRAIGHTNESS_ZOOM),
    position,
  }));
  const corners = simplify(points, 1, true) as typeof points;
  return corners.slice(1).map(({ position: to }, at) => {
    const from = corners[at].position;
    const heading = bearingDeg(toLatLng(from), toLatLng(to));
    return {
      position: [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2],
      sizeM: Math.round(metresBetween(from, to)),
      angleDeg: Math.round(wrap180((heading - 90) * 2) * 5) / 10,
    };
  });
}

export function findNameSpots(features: MapFeature[]): PlacedSpot[] {
  const spots: PlacedSpot[] = [];
  const streets = new Map<
    string,
    { name: string; kind: NameKind; lines: Position[][] }
  >();
  const watersAt = indexAreas(
    features.filter(isArea).filter(({ tags }) => areaKind(tags) === 'water'),
  );

  for (const feature of features) {
    const name = tidy(feature.tags.name);
    if (!name || name.length > LONGEST_NAME) {
      continue;
    }
    if (feature.geometry.type.endsWith('LineString')) {
      const kind = lineNameKind(feature);
      if (kind) {
        const street = streets.get(kind + name) ?? { name, kind, lines: [] };
        street.lines.push(...linesOf(feature));
        streets.set(kind + name, street);
      }
      continue;
    }
    const kind = placeKind(feature);
    // An extract can hold a bay's name without its shores.
    if (kind && (kind !== 'water' || watersAt(anchorOf(feature)).length > 0)) {
      const sizeM = isArea(feature)
        ? Math.round(Math.sqrt(area(feature.geometry)))
        : POINT_SIZE_M[kind];
      spots.push({
        name,
        kind,
        sizeM,
        angleDeg: 0,
        position: anchorOf(feature),
      });
    }
  }

  for (const { name, kind, lines } of streets.values()) {
    for (const run of joinLines(lines).flatMap(straightRuns)) {
      if (run.sizeM >= SHORTEST_RUN_M) {
        spots.push({ name, kind, ...run });
      }
    }
  }
  return spots;
}
