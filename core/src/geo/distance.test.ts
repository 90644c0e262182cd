import fc from 'fast-check';
import { getDistance } from 'geolib';
import { distanceM, EARTH_RADIUS_M, formatDistance, travel } from './distance';

test.each([
  [0, '0 m'],
  [850, '850 m'],
  [999.49, '999 m'],
  [999.5, '1.0 km'],
  [1150, '1.2 km'],
  [1249.99999, '1.3 km'],
  [null, '—'],
])('%s metres reads as %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('distances agree with geolib anywhere on Earth', () => {
  const GEOLIB_RADIUS_M = 6_378_137;
  fc.assert(
    fc.property(
      between(-80, 80),
      between(-180, 180),
      between(0, 360),
      between(5, 50_000),
      (lat, lng, toward, metres) => {
        const to = travel({ lat, lng }, toward, metres);
        expect(distanceM({ lat, lng }, to)).toBeCloseTo(metres, 3);
        expect(
          (getDistance({ lat, lng }, to, 0.001) * EARTH_RADIUS_M) /
            GEOLIB_RADIUS_M,
        ).toBeCloseTo(metres, 1);
      },
    ),
    { seed: 1 },
  );
});
