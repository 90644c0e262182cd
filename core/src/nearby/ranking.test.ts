import fc from 'fast-check';
import { getDistance, orderByDistance } from 'geolib';
import { distanceM, travel } from '../geo';
import { GPS_NOISE_M, inHeldOrder, rankByDistance } from './ranking';

const GATE = { lat: 25.0331, lng: 121.5654 };
const at = (id, bearing, metres) => ({ id, ...travel(GATE, bearing, metres) });
const ids = ranking => ranking.rows.map(row => row.place.id);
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

test('two nearly equal rows stay put while fixes wander, and their numbers stay live', () => {
  const places = [at('north', 0, 200), at('south', 180, 202)];
  let ranking = rankByDistance(places, GATE);
  for (let step = 0; step < 20; step++) {
    const from = travel(GATE, step % 2 ? 0 : 180, GPS_NOISE_M);
    ranking = rankByDistance(places, from, ranking);
    expect(ids(ranking)).toEqual(['north', 'south']);
    expect(ranking.rows[0].metres).toBe(distanceM(from, places[0]));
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
        return ranking.rows.every(row => {
          farthestM = Math.max(farthestM, row.metres);
          return farthestM - row.metres <= 2 * GPS_NOISE_M + 1e-6;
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
