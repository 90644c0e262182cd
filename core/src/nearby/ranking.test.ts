import fc from 'fast-check';
import { getDistance, orderByDistance } from 'geolib';
import { distanceM, travel } from '../geo';
import { GPS_NOISE_M, inHeldOrder, rankByDistance } from './ranking';

const GATE = { lat: 25.0331, lng: 121.5654 };
const at = (id, bearing, metres) => ({ id, ...travel(GATE, bearing, metres) });
const ids = ranking => ranking.nearestFirst.map(place => place.id);
const offsets = mostM =>
  fc.array(fc.tuple(fc.nat(359), fc.nat(mostM)), {
    minLength: 1,
    maxLength: 40,
  });

test('a first ranking agrees with geolib', () => {
  const places = Array.from({ length: 200 }, (_, n) =>
    at(n, n * 47, ((n * 73) % 200) * 5 + 5),
  );
  const exact = (a, b) => getDistance(a, b, 0.01);
  expect(ids(rankByDistance(places, GATE))).toEqual(
    orderByDistance(GATE, places, exact).map(place => place.id),
  );
});

test('anywhere on Earth, a first ranking is in haversine order', () => {
  const anywhere = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(anywhere, fc.array(anywhere), (from, places) => {
      const { nearestFirst } = rankByDistance(places, from);
      const metres = nearestFirst.map(place => distanceM(from, place));
      expect(new Set(nearestFirst).size).toBe(places.length);
      expect(metres.filter((far, n) => far < metres[n - 1] - 0.5)).toEqual([]);
    }),
    { seed: 4 },
  );
});

test('equally distant places keep the order in which they were given', () => {
  const places = [at('c', 0, 90), at('a', 120, 90), at('b', 240, 90)];
  expect(ids(rankByDistance(places, GATE))).toEqual(['c', 'a', 'b']);
});

test('two nearly equal rows stay put while fixes wander', () => {
  const places = [at('north', 0, 200), at('south', 180, 202)];
  let ranking = rankByDistance(places, GATE);
  for (let step = 0; step < 20; step++) {
    const from = travel(GATE, step % 2 ? 0 : 180, GPS_NOISE_M);
    ranking = rankByDistance(places, from, ranking);
    expect(ids(ranking)).toEqual(['north', 'south']);
  }
});

test('after a real move the order is exact', () => {
  const places = [at('behind', 180, 171), at('ahead', 0, 230)];
  const before = rankByDistance(places, GATE);
  const after = rankByDistance(places, travel(GATE, 0, 30), before);
  expect(ids(after)).toEqual(['ahead', 'behind']);
});

test('on any walk, no row is ahead of one that is nearer by over twice the noise', () => {
  fc.assert(
    fc.property(offsets(300), offsets(12), (spots, steps) => {
      const places = spots.map(([bearing, metres], n) =>
        at(n, bearing, metres),
      );
      let from = GATE;
      let ranking = null;
      return steps.every(([bearing, metres]) => {
        from = travel(from, bearing, metres);
        ranking = rankByDistance(places, from, ranking);
        let farthestM = 0;
        return ranking.nearestFirst.every(place => {
          const metresAway = distanceM(from, place);
          farthestM = Math.max(farthestM, metresAway);
          return farthestM - metresAway <= 2 * GPS_NOISE_M + 0.001;
        });
      });
    }),
    { seed: 4 },
  );
});

test('a held order drops what is gone and puts what is new last', () => {
  const items = names => [...names].map(id => ({ id }));
  expect(inHeldOrder(items('xcya'), items('abc'))).toEqual(items('acxy'));
});
