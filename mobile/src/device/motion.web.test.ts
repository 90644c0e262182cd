import { pointingOf, wrap180 } from '@park-guide/core';

window.matchMedia = () => ({ matches: false });
const { motion } = require('./motion.web');
const { simulation } = require('./simulation.web');

const listeners = new Map();
window.addEventListener = (type, listener) => listeners.set(type, listener);
window.removeEventListener = type => listeners.delete(type);

const fire = (type, event) =>
  listeners.get(type)({ type, timeStamp: 0, beta: 90, gamma: 0, ...event });

let seen;
let stop;
const lastSample = () => seen.onSample.mock.lastCall[0];
const offBy = trueDeg =>
  Math.abs(wrap180(pointingOf(lastSample().attitude).bearingDeg - trueDeg));

beforeEach(() => {
  jest.useFakeTimers();
  seen = { onSample: jest.fn(), onPointing: jest.fn(), onAbsent: jest.fn() };
  stop = motion.watch(seen);
});

afterEach(() => {
  stop();
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test.each([
  [{ alpha: 0 }, 0, 0],
  [{ alpha: 270 }, 90, 0],
  [{ alpha: 90, beta: 110 }, 270, 20],
  // Upright, gamma turns about the vertical as alpha does.
  [{ alpha: 300, gamma: -30 }, 90, 0],
  [{ alpha: 315, beta: 0 }, 45, -90],
])(
  'absolute angles %o face %d° at %d° up',
  (angles, bearingDeg, elevationDeg) => {
    fire('deviceorientationabsolute', { ...angles, timeStamp: 2500 });
    expect(offBy(bearingDeg)).toBeLessThan(0.01);
    expect(pointingOf(lastSample().attitude).elevationDeg).toBeCloseTo(
      elevationDeg,
    );
    expect(lastSample().timeSec).toBe(2.5);
    jest.advanceTimersByTime(5000);
    expect(seen.onAbsent).not.toHaveBeenCalled();
  },
);

test('empty angles, or angles with no north, mean no compass', () => {
  fire('deviceorientationabsolute', { alpha: null, beta: null, gamma: null });
  fire('deviceorientation', { alpha: 10, absolute: false });
  jest.advanceTimersByTime(5000);
  expect(seen.onSample).not.toHaveBeenCalled();
  expect(seen.onAbsent).toHaveBeenCalledTimes(1);
});

describe('in Safari', () => {
  const safari = (alpha, webkitCompassHeading, webkitCompassAccuracy = 15) =>
    fire('deviceorientation', {
      alpha,
      webkitCompassHeading,
      webkitCompassAccuracy,
    });

  test('the compass gives north, and the angles a turn before the compass has it', () => {
    safari(0, 120);
    expect(offBy(120)).toBeLessThan(0.01);
    expect(lastSample().claimedAccuracyDeg).toBe(15);
    safari(330, 120);
    expect(offBy(150)).toBeLessThan(1);
  });

  test('an uncalibrated compass is flagged, and its north is not kept', () => {
    safari(0, 0, -1);
    expect(lastSample().claimedAccuracyDeg).toBeGreaterThan(30);
    safari(0, 200);
    expect(offBy(200)).toBeLessThan(0.01);
  });
});

test('a simulated visit takes the place of the compass until it ends', () => {
  simulation.start({ position: { lat: 60, lng: 25 }, bearingDeg: 70 });
  simulation.look(20);
  expect(seen.onPointing.mock.lastCall[0].bearingDeg).toBe(90);
  expect(listeners.size).toBe(0);
  simulation.stop();
  fire('deviceorientationabsolute', { alpha: 180 });
  expect(offBy(180)).toBeLessThan(0.01);
});
