import { travel } from '@park-guide/core';

const CORNER = { lat: -25.43, lng: -49.27 };

/** The place so many metres east and north of the town's corner. */
export function at(east: number, north: number) {
  const round = deg => Number(deg.toFixed(7));
  return {
    lat: round(travel(CORNER, 0, north).lat),
    lng: round(travel(CORNER, 90, east).lng),
  };
}

export function boxOf(west, south, east, north) {
  const [low, high] = [at(west, south), at(east, north)];
  return { west: low.lng, south: low.lat, east: high.lng, north: high.lat };
}

export const square = (east, north, side) =>
  `${east},${north} ${east + side},${north} ${east + side},${north + side} ${east},${north + side} ${east},${north}`;

/** OpenStreetMap data for a town of 400 m a side. A place is `east,north` in metres, and each has one node. */
export function createTown() {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  function node(place: string, tags = {}) {
    const [east, north] = place.split(',').map(Number);
    if (!nodes.has(place)) {
      nodes.set(place, {
        type: 'node',
        id: nodes.size + 1,
        ...at(east, north),
        tags: {},
      });
    }
    Object.assign(nodes.get(place).tags, tags);
    return nodes.get(place);
  }

  return {
    bounds: boxOf(0, 0, 400, 400),
    nodes,
    ways,
    relations,
    node,
    way(places: string, tags = {}) {
      const refs = places.split(' ').map(place => node(place).id);
      ways.push({ type: 'way', id: ways.length + 1, refs, tags });
      return ways.at(-1);
    },
    /** `members` lists the elements of each role. */
    relation(members, tags) {
      relations.push({
        type: 'relation',
        id: relations.length + 1,
        members: Object.keys(members).flatMap(role =>
          members[role].map(({ type, id }) => ({ type, ref: id, role })),
        ),
        tags,
      });
      return relations.at(-1);
    },
  };
}

/** A lake with a path round three sides, a street, and a facility mapped in each of the three ways. */
export function lakeTown() {
  const town = createTown();
  town.node('60,200', { amenity: 'toilets' });
  town.way(square(100, 10, 20), { amenity: 'parking', capacity: '40' });
  town.relation(
    { outer: [town.way(square(360, 360, 20))] },
    {
      type: 'multipolygon',
      amenity: 'charging_station',
      name: '북문 <충전소> & "Co"',
    },
  );
  town.way(square(50, 50, 300), { leisure: 'park', name: 'Parque São João' });
  town.way(square(110, 110, 180), { natural: 'water', name: 'Lagoa' });
  town.way('100,100 100,300 300,300 300,100', { highway: 'footway' });
  town.way('0,35 400,35', { highway: 'residential', name: 'Rua Nova' });
  return town;
}
