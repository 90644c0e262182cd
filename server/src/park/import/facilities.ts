import { RAD_PER_DEG, type FacilityKind } from '@park-guide/core';
import { area } from '@turf/area';
import type { Position } from 'geojson';
import {
  anchorOf,
  indexAreas,
  indexBoxes,
  isArea,
  isPrivate,
  linesOf,
  metresBetween,
  tagged,
  tidy,
  type MapFeature,
} from '../features';
import type { ParkFacility } from '../folder';
import { isOutOfSight, lineKind } from '../tiles/kinds';

const KINDS: {
  kind: FacilityKind;
  noun: string;
  matches: ReturnType<typeof tagged>;
}[] = [
  { kind: 'parking', noun: 'Parking', matches: tagged('amenity=parking') },
  {
    kind: 'ev_charging',
    noun: 'EV charging',
    matches: tagged('amenity=charging_station'),
  },
  { kind: 'toilet', noun: 'Toilets', matches: tagged('amenity=toilets') },
];

const LONGEST_NAME = 200;
const ON_STREET_M = 30;
const NEAR_STREET_M = 250;

const isGrounds = tagged(
  'building leisure tourism place=square amenity=hospital,university,school,marketplace',
);

function metresToSegment(point: Position, from: Position, to: Position) {
  const weight = Math.cos(point[1] * RAD_PER_DEG) ** 2;
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const dot = (point[0] - from[0]) * dx * weight + (point[1] - from[1]) * dy;
  const share = Math.max(
    0,
    Math.min(1, dot / (dx * dx * weight + dy * dy || 1)),
  );
  return metresBetween(point, [from[0] + share * dx, from[1] + share * dy]);
}

/** Says where a point is as a local would: "in Central Library", "on Park Road". */
function createLocator(features: MapFeature[]) {
  const named = features.filter(
    ({ tags }) => tidy(tags.name) && !isOutOfSight(tags),
  );
  const groundsAt = indexAreas(
    named.filter(isArea).filter(({ tags }) => isGrounds(tags)),
  );
  const streetsNear = indexBoxes(
    named.filter(({ tags }) => tags.highway && lineKind(tags)),
    NEAR_STREET_M,
  );

  return (point: Position): string | undefined => {
    let street = { name: '', metres: NEAR_STREET_M };
    for (const feature of streetsNear(point)) {
      for (const line of linesOf(feature)) {
        for (let at = 1; at < line.length; at++) {
          const metres = metresToSegment(point, line[at - 1], line[at]);
          street =
            metres < street.metres
              ? { name: feature.tags.name!, metres }
              : street;
        }
      }
    }
    const onStreet = street.metres <= ON_STREET_M;
    const [grounds] = groundsAt(point).sort(
      (a, b) => area(a.geometry) - area(b.geometry),
    );
    if (grounds && (grounds.tags.building || !onStreet)) {
      return `in ${grounds.tags.name}`;
    }
    return street.name
      ? `${onStreet ? 'on' : 'near'} ${street.name}`
      : undefined;
  };
}

/** The public car parks, chargers and toilets. One with no name is named after where it is. */
export function findFacilities(features: MapFeature[]): ParkFacility[] {
  const locate = createLocator(features);
  return features.flatMap(feature => {
    const { id, tags } = feature;
    const found = KINDS.find(({ matches }) => matches(tags));
    if (!found || isPrivate(tags)) {
      return [];
    }
    const [lng, lat] = anchorOf(feature).map(deg => Number(deg.toFixed(7)));
    const operator = tidy(tags.brand ?? tags.operator);
    const name =
      tidy(tags.name ?? tags['name:en']) ||
      tidy(
        `${found.noun} ${locate([lng, lat]) ?? (operator && `(${operator})`)}`,
      );
    return {
      id: `osm-${id}`,
      kind: found.kind,
      name: [...name].slice(0, LONGEST_NAME).join(''),
      lat,
      lng,
      source: 'osm' as const,
      capacity: /^\d{1,6}$/.test(tidy(tags.capacity))
        ? Number(tags.capacity)
        : null,
    };
  });
}
