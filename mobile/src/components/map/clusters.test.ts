import { distanceM, placeAt, travel } from '@park-guide/core';
import fc from 'fast-check';
import { CENTRE, testPark } from '../../testing/fakeApi/fixtures';
import { clusterPins } from './clusters';

const pinAt = (place, id, color = 'green') => ({
  ...place,
  id: String(id),
  label: 'Pin',
  icon: 'eco',
  color,
});
const marksOf = (pins, zoom) =>
  clusterPins(pins, { minZoom: 14, maxZoom: 18 })(testPark.bounds, zoom);

test('at every zoom each pin is counted exactly once', () => {
  const spots = fc.array(fc.tuple(fc.nat(359), fc.nat(500)), { maxLength: 60 });
  fc.assert(
    fc.property(spots, fc.integer({ min: 14, max: 18 }), (offsets, zoom) => {
      const pins = offsets.map(([bearing, metres], n) =>
        pinAt(travel(CENTRE, bearing, metres), n),
      );
      const counts = marksOf(pins, zoom).map(mark =>
        mark.opensAt ? mark.face : 1,
      );
      expect(counts.reduce((a, b) => a + b, 0)).toBe(pins.length);
    }),
    { seed: 4 },
  );
});

test('pins on one spot fan out at the deepest zoom, a thumb apart', () => {
  const marks = marksOf(
    Array.from({ length: 12 }, (_, n) => pinAt(CENTRE, n)),
    18,
  );
  const thumbM = distanceM(CENTRE, placeAt({ ...CENTRE, zoom: 18 }, 44, 0));
  const gapsM = marks.flatMap((a, n) =>
    marks.slice(n + 1).map(b => distanceM(a, b)),
  );
  expect(marks).toHaveLength(12);
  expect(Math.min(...gapsM)).toBeGreaterThan(thumbM);
});

test("a cluster's rim has each colour of its pins once", () => {
  const pair = [pinAt(CENTRE, 1), pinAt(CENTRE, 2)];
  expect(marksOf(pair, 15)[0].rim).toEqual(['green']);
  expect(marksOf([...pair, pinAt(CENTRE, 3, 'blue')], 15)[0].rim).toEqual([
    'blue',
    'green',
  ]);
});
