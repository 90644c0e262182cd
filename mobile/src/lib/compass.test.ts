import { earthFieldAt } from '@park-guide/core';
import { fakeSensors } from 'react-native-sensors';
import { compass } from './compass';

const CURITIBA = { lat: -25.4255, lng: -49.2673 };

beforeEach(() => {
  fakeSensors.reset();
  compass.moveTo(CURITIBA);
});

test('the bearing is from true north where magnetic north is far off', () => {
  expect(earthFieldAt(CURITIBA, Date.now()).declinationDeg).toBeLessThan(-15);
  const release = compass.hold();
  fakeSensors.face(75, CURITIBA, { elevationDeg: 10 });
  expect(compass.angles.bearingDeg.get()).toBeCloseTo(75);
  expect(compass.angles.elevationDeg.get()).toBeCloseTo(10);
  release();
});

test('the sensors run until the last holder lets go', () => {
  const [first, second] = [compass.hold(), compass.hold()];
  fakeSensors.face(0, CURITIBA);
  first();
  expect([fakeSensors.running(), compass.state.get().status]).toEqual([
    ['orientation'],
    'ready',
  ]);
  second();
  expect([fakeSensors.running(), compass.state.get().status]).toEqual([
    [],
    'waiting',
  ]);
});

test('React hears of a calibration that is needed and done, and of no sample', () => {
  const release = compass.hold();
  fakeSensors.face(0, CURITIBA);
  const heard = [];
  const stop = compass.state.subscribe(() =>
    heard.push(compass.state.get().needsCalibration),
  );
  for (const [level, seconds] of [
    ['low', 0.2],
    ['high', 1],
    ['low', 2],
    ['high', 0.5],
    ['low', 1],
    ['high', 5],
  ]) {
    fakeSensors.setCalibration(level);
    fakeSensors.hold(seconds);
  }
  expect(heard).toEqual([true, false]);
  stop();
  release();
});
