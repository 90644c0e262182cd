import type { Feature, Geometry } from 'geojson';
import { anchorOf, indexAreas, isArea, type MapFeature } from '../features';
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
      const inPark = plain === 'path' && parksAt(anchorOf(feature)).length > 0;
      if (plain) {
        const kind = inPark ? 'trail' : plain;
        layers.lines.push(
          toFeature(geometry, { kind, bridge: isBridge(tags) }),
        );
      }
    }
  }
  return layers;
}
