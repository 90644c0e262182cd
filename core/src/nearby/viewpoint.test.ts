import fc from 'fast-check';
import { isInside, travel } from '../geo';
import {
  boundsInView,
  nearestCovered,
  overview,
  placeAt,
  slidInside,
  viewShowing,
  zoomShowing,
} from './viewpoint';

const PHONE = { width: 390, height: 600 };
const MARGINS = { top: 30, right: 70, bottom: 200, left: 30 };
const ZOOMS = { minZoom: 1, maxZoom: 18 };

test('one tile at zoom 0 is the whole Web Mercator world', () => {
  const world = boundsInView(
    { lat: 0, lng: 0, zoom: 0 },
    { width: 256, height: 256 },
  );
  expect(world).toMatchObject({ west: -180, east: 180 });
  expect(world.north).toBeCloseTo(85.051129, 5);
  expect(zoomShowing(90, 256)).toBe(2);
});

test('a fitted view has every point clear of the margins, in either hemisphere', () => {
  const offsets = fc.array(fc.tuple(fc.nat(359), fc.nat(3000)), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.integer({ min: -70, max: 70 }), offsets, (lat, spots) => {
      const points = spots.map(([bearing, metres]) =>
        travel({ lat, lng: -49 }, bearing, metres),
      );
      const view = viewShowing(points, PHONE, MARGINS, ZOOMS);
      const { lat: north, lng: west } = placeAt(view, -165.1, -270.1);
      const { lat: south, lng: east } = placeAt(view, 125.1, 100.1);
      return points.every(point =>
        isInside(point, { west, south, east, north }),
      );
    }),
    { seed: 4 },
  );
});

test('a single point is shown at the deepest zoom', () => {
  expect(viewShowing([{ lat: 60, lng: 25 }], PHONE, MARGINS, ZOOMS).zoom).toBe(
    18,
  );
});

describe('the opening view', () => {
  const LAKE = { lat: 60.18, lng: 24.93 };
  const STATION = travel(LAKE, 180, 4000);
  const ringRound = middle =>
    Array.from({ length: 12 }, (_, n) => travel(middle, n * 30, 300));
  const seenIn = (points, visitor = null) => {
    const view = overview(points, visitor, some =>
      viewShowing(some, PHONE, MARGINS, ZOOMS),
    );
    return points.filter(point => isInside(point, boundsInView(view, PHONE)));
  };

  test('leaves out a far point rather than shrink the park', () => {
    expect(seenIn([STATION, ...ringRound(LAKE)])).toEqual(ringRound(LAKE));
  });

  test('shows all of a few points, however far apart', () => {
    expect(seenIn([STATION, LAKE])).toEqual([STATION, LAKE]);
  });

  test('favours the points near the visitor', () => {
    const points = [...ringRound(LAKE), ...ringRound(STATION)];
    expect(seenIn(points, STATION)).toEqual(ringRound(STATION));
  });
});

test("a view over the map's edge slides inside, and a map smaller than the view is centred", () => {
  const bounds = { west: -49.29, south: -25.44, east: -49.25, north: -25.42 };
  const corner = { lat: -25.421, lng: -49.289 };
  const seen = boundsInView(
    slidInside({ ...corner, zoom: 17 }, PHONE, bounds),
    PHONE,
  );
  expect(seen.north).toBeCloseTo(bounds.north, 5);
  expect(seen.west).toBeCloseTo(bounds.west, 5);
  expect(slidInside({ ...corner, zoom: 13 }, PHONE, bounds).lng).toBeCloseTo(
    -49.27,
    5,
  );
});

test('a view beyond the map comes back to its edge', () => {
  const bounds = { west: 24, south: 60, east: 25, north: 61 };
  expect(
    nearestCovered({ lat: 70, lng: 24.5, zoom: 20 }, { bounds, ...ZOOMS }),
  ).toEqual({ lat: 61, lng: 24.5, zoom: 18 });
});
