import type { Bounds } from '@park-guide/core';
import osmToGeoJson from 'osmtogeojson';
import { closed, splitAt, type MapFeature } from '../features';
import type { OsmNode, OsmWay } from './elements';
import type { Extract } from './readExtract';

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
  const nodesOf = ({ refs }: OsmWay) => refs.map(ref => nodes.get(ref));
  const reachesIn = (points: (OsmNode | undefined)[]) => {
    const { west, south, east, north } = extentOf(points);
    return (
      west <= bounds.east &&
      east >= bounds.west &&
      south <= bounds.north &&
      north >= bounds.south
    );
  };

  const keptWays = new Set(
    [...ways.values()].filter(way => way.tags && reachesIn(nodesOf(way))),
  );
  const areas = [];
  for (const relation of relations.values()) {
    const outline = relation.members.flatMap(
      ({ type, ref }) => (type === 'way' && ways.get(ref)) || [],
    );
    if (
      relation.tags?.type === 'multipolygon' &&
      reachesIn(outline.flatMap(nodesOf))
    ) {
      outline.forEach(way => keptWays.add(way));
      const members = relation.members.map(member => ({
        ...member,
        role: member.role || 'outer',
      }));
      areas.push({ ...relation, members });
    }
  }

  const features: MapFeature[] = [];
  const add = (
    id: string,
    tags: MapFeature['tags'],
    geometry: MapFeature['geometry'],
  ) => features.push({ id, tags, geometry });
  const toPosition = ({ lon, lat }: OsmNode) => [lon, lat];

  for (const node of nodes.values()) {
    if (node.tags && reachesIn([node])) {
      add(`n${node.id}`, node.tags, {
        type: 'Point',
        coordinates: toPosition(node),
      });
    }
  }

  // A site, such as a car park mapped as its entrances, has members but no outline.
  for (const { id, tags, members } of relations.values()) {
    if (tags && tags.type !== 'multipolygon' && (tags.amenity || tags.site)) {
      const points = members
        .flatMap(({ type, ref }) =>
          type === 'node'
            ? [ref]
            : (type === 'way' && ways.get(ref)?.refs) || [],
        )
        .flatMap(ref => nodes.get(ref) ?? []);
      if (reachesIn(points)) {
        add(`r${id}`, tags, {
          type: 'MultiPoint',
          coordinates: points.map(toPosition),
        });
      }
    }
  }

  const corners = new Set([...keptWays].flatMap(nodesOf));
  const elements = [
    ...[...corners].flatMap(node => (node ? { ...node, tags: undefined } : [])),
    ...[...keptWays].map(({ refs, ...way }) => ({ ...way, nodes: [...refs] })),
    ...areas,
  ];
  for (const { properties, geometry } of osmToGeoJson(
    { elements },
    { flatProperties: false },
  ).features) {
    const { type, id, tags } = properties;
    const points = geometry.type === 'LineString' ? nodesOf(ways.get(id)!) : [];
    if (points.includes(undefined)) {
      // The way leaves the extract and comes back, and no straight line joins the two places.
      const coordinates = splitAt(points, point => !point).map(run =>
        run.map(point => toPosition(point!)),
      );
      if (coordinates.length > 0) {
        add(`w${id}`, tags, { type: 'MultiLineString', coordinates });
      }
    } else if (
      geometry.type === 'Polygon' ||
      geometry.type === 'MultiPolygon'
    ) {
      // An outline stays open when the extract lacks a part of it.
      const parts =
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates;
      const coordinates = parts.map(rings => rings.map(closed));
      add(`${type[0]}${id}`, tags, { type: 'MultiPolygon', coordinates });
    } else if (type === 'way') {
      add(`w${id}`, tags, geometry);
    }
  }
  return features;
}
