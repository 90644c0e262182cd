import fc from 'fast-check';
import { getGreatCircleBearing } from 'geolib';
import { wrap180 } from '../geo';
import { sightsFrom, spokenDistance } from './sights';

const degrees = (least, most) =>
  fc
    .integer({ min: Math.round(least * 1e6), max: Math.round(most * 1e6) })
    .map(micro => micro / 1e6);

test.each([
  ['in the north', degrees(0, 85), degrees(-179, 179), degrees(-0.02, 0.02)],
  ['in the south', degrees(-85, 0), degrees(-179, 179), degrees(-0.02, 0.02)],
  [
    'across the equator',
    degrees(-0.001, 0.001),
    degrees(-179, 179),
    degrees(-0.02, 0.02),
  ],
  [
    'eastward across the 180° meridian',
    degrees(-70, 70),
    degrees(179.999, 180),
    degrees(0.002, 0.02),
  ],
  [
    'westward across the 180° meridian',
    degrees(-70, 70),
    degrees(-180, -179.999),
    degrees(-0.02, -0.002),
  ],
  [
    'to another continent',
    degrees(-70, 70),
    degrees(-180, 180),
    degrees(-170, 170),
  ],
])('bearings agree with geolib %s', (_, lats, lngs, eastward) => {
  fc.assert(
    fc.property(
      lats,
      lngs,
      degrees(-0.01, 0.01),
      eastward,
      (lat, lng, north, east) => {
        const post = { id: 'post', lat: lat + north, lng: wrap180(lng + east) };
        const [sight] = sightsFrom({ lat, lng }, [post]);
        fc.pre(sight.metres > 1);
        const theirs = getGreatCircleBearing({ lat, lng }, post);
        expect(Math.abs(wrap180(sight.bearingDeg - theirs))).toBeLessThan(1e-4);
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});

test('distances are spoken in full', () => {
  expect([120, 1250].map(spokenDistance)).toEqual([
    '120 metres',
    '1.3 kilometres',
  ]);
});
