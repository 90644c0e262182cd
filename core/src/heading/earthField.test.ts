import { earthFieldAt } from './earthField';

const EPOCH = Date.UTC(2025, 0, 1);

test("matches the World Magnetic Model's test value, in our units", () => {
  expect(earthFieldAt({ lat: 80, lng: 0 }, EPOCH)).toEqual({
    declinationDeg: 1.28,
    dipDeg: 83.21,
    fieldUt: expect.closeTo(55.1785),
  });
});

test('points up and to the west in southern Brazil', () => {
  const { declinationDeg, dipDeg } = earthFieldAt(
    { lat: -25.4, lng: -49.3 },
    EPOCH,
  );
  expect(declinationDeg).toBeLessThan(-15);
  expect(dipDeg).toBeLessThan(-30);
});
