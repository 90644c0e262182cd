import type { Feature, Geometry, Position } from 'geojson';
import {
  anchorOf,
  indexAreas,
  isArea,
  linesOf,
  type MapFeature,
} from '../features';
import { areaKind, isBridge, isOutOfSight, lineKind } from './kinds';
import { findNameSpots } from './names';

/** The layers of a vector tile, and their fields as TileJSON describes them. */
export const LAYER_FIELDS = {
  areas: { kind: 'String' },
  lines: { kind: 'String', bridge: 'Boolean' },
  trees: {},
  names: {
    name: 'String',
    kind: 'String',
    sizeM: 'Number',
    angleDeg: 'Number',
  },
};

export type Layers = Record<keyof typeof LAYER_FIELDS, Feature[]>;

const toFeature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

/** Chooses what the map shows, and reduces each thing's tags to a kind. */
export function sortIntoLayers(all: MapFeature[]): Layers {
  const features = all.filter(({ tags }) => !isOutOfSight(tags));
  const parksAt = indexAreas(
    features
      .filter(isArea)
      .filter(({ tags }) => ['park', 'wood'].includes(areaKind(tags) ?? '')),
  );
  const isInPark = (point: Position) => parksAt(point).length > 0;
  // By its ends too, for the bridge that joins two parks.
  const runsThroughPark = (feature: MapFeature) =>
    isInPark(anchorOf(feature)) ||
    linesOf(feature).every(line => isInPark(line[0]) && isInPark(line.at(-1)!));
  const layers: Layers = {
    areas: [],
    lines: [],
    trees: [],
    names: findNameSpots(features).map(({ position, ...spot }) =>
      toFeature({ type: 'Point', coordinates: position }, spot),
    ),
  };

  for (const feature of features) {
    const { tags, geometry } = feature;
    if (geometry.type.endsWith('Point')) {
      if (tags.natural === 'tree') {
        layers.trees.push(toFeature(geometry, {}));
      }
    } else if (geometry.type.endsWith('Polygon')) {
      const kind = areaKind(tags);
      if (kind) {
        layers.areas.push(toFeature(geometry, { kind }));
      }
    } else {
      const plain = lineKind(tags);

      if (plain) {
        const kind =
          plain === 'path' && runsThroughPark(feature) ? 'trail' : plain;
        layers.lines.push(
          toFeature(geometry, { kind, bridge: isBridge(tags) }),
        );
      }
    }
  }
  return layers;
}
