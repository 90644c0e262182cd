import type { Bounds } from '@park-guide/core';
import type { Geometry, GeometryCollection, Position } from 'geojson';
import {
  joinLines,
  splitAt,
  tagged,
  type MapFeature,
  type Tags,
} from '../features';
import { isBridge, isOutOfSight } from '../tiles/kinds';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './elements';
import { completeOutlines, toPolygons } from './outlines';
import type { Extract } from './readExtract';

type Shape = Exclude<Geometry, GeometryCollection>;

const isLinear = tagged(`
  highway natural=coastline waterway=river,canal,stream,ditch
  railway=rail,light_rail,narrow_gauge,subway,monorail,funicular`);
const isOutlined = tagged('type=multipolygon,boundary');
const isTown = tagged(
  'building highway=residential,service,tertiary,secondary,primary',
);

/** Whether a closed way means what it encloses, as a lawn does and a circular walk does not. */
const encloses = (tags: Tags) =>
  tags.area ? tags.area !== 'no' : !isLinear(tags);

const isClosed = (refs: number[]) => refs[0] === refs.at(-1);

export function extentOf(nodes: Iterable<OsmNode | undefined>): Bounds {
  const box = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const node of nodes) {
    if (node) {
      box.west = Math.min(box.west, node.lon);
      box.south = Math.min(box.south, node.lat);
      box.east = Math.max(box.east, node.lon);
      box.north = Math.max(box.north, node.lat);
    }
  }
  return box;
}

/** The shapes of everything tagged that reaches into the bounds. */
export function assemble(
  { nodes, ways, relations }: Extract,
  bounds: Bounds,
): MapFeature[] {
  const positionsOf = (refs: number[]): Position[] =>
    refs.flatMap(ref => nodes.get(ref) ?? []).map(({ lon, lat }) => [lon, lat]);

  function reachesIn(refs: number[]) {
    const { west, south, east, north } = extentOf(
      refs.map(ref => nodes.get(ref)),
    );
    return (
      west <= bounds.east &&
      east >= bounds.west &&
      south <= bounds.north &&
      north >= bounds.south
    );
  }

  const memberRefs = (members: OsmRelation['members']) =>
    members.map(({ type, ref }) =>
      type === 'node' ? [ref] : (type === 'way' && ways.get(ref)?.refs) || [],
    );

  const town = positionsOf(
    [...ways.values()]
      .filter(
        ({ tags }) =>
          tags && isTown(tags) && !isBridge(tags) && !isOutOfSight(tags),
      )
      .map(({ refs }) => refs[0])
      .filter(ref => reachesIn([ref])),
  );

  function wayShape({ refs, tags }: OsmWay): Shape {
    if (isClosed(refs) && encloses(tags!)) {
      return toPolygons([positionsOf(refs)]);
    }
    // Where a way leaves the extract and comes back, no straight line joins the two places.
    const runs = splitAt(refs, ref => !nodes.has(ref));
    return { type: 'MultiLineString', coordinates: runs.map(positionsOf) };
  }

  function relationShape({ members }: OsmRelation): Shape {
    const chainsOf = (roles: string[]) =>
      joinLines(
        memberRefs(
          members.filter(({ role = '' }) => roles.includes(role)),
        ).filter(refs => refs.length > 1),
      );
    const outer = chainsOf(['outer', '']);
    const cut = outer
      .filter(refs => !isClosed(refs))
      .map(positionsOf)
      .filter(line => line.length > 1);
    return toPolygons(
      [
        ...outer.filter(isClosed).map(positionsOf),
        ...(cut.length > 0 ? completeOutlines(cut, bounds, town) : []),
      ],
      chainsOf(['inner']).map(positionsOf),
    );
  }

  const features: MapFeature[] = [];
  function add(
    { type, id, tags }: OsmElement,
    refs: number[],
    shapeOf: () => Shape | undefined,
  ) {
    if (!tags || !reachesIn(refs)) {
      return;
    }
    const shape = shapeOf();
    const found = { id: `${type[0]}${id}`, tags };
    if (shape?.coordinates.length) {
      features.push({ ...found, geometry: shape });
    } else if (tags.amenity) {
      // A car park mapped as its entrances, or with one corner in the extract, is still somewhere.
      features.push({
        ...found,
        geometry: { type: 'MultiPoint', coordinates: positionsOf(refs) },
      });
    }
  }

  nodes.forEach(node =>
    add(node, [node.id], () => ({
      type: 'Point',
      coordinates: [node.lon, node.lat],
    })),
  );
  ways.forEach(way => add(way, way.refs, () => wayShape(way)));
  relations.forEach(relation =>
    add(relation, memberRefs(relation.members).flat(), () =>
      isOutlined(relation.tags!) ? relationShape(relation) : undefined,
    ),
  );
  return features;
}
