import { travel } from '@park-guide/core';
import Geolocation from '@react-native-community/geolocation';
import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { usePermission } from '../hooks/usePermission';
import { setAppState } from '../testing/appState';
import { deviceLocation } from '../testing/deviceLocation';
import { devicePermissions } from '../testing/devicePermissions';
import { PositionProvider, usePosition } from './PositionContext';

const GATE = { lat: 25.0331, lng: 121.5654 };
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function mount(useSubject = () => usePosition({ ask: true })) {
  const { result } = renderHook(useSubject, { wrapper: PositionProvider });
  await wait(0);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'android';
});

test('a move of over 10 m shows at once, and a smaller one after 5 s', async () => {
  deviceLocation.moveTo(GATE);
  const position = await mount();
  deviceLocation.moveTo(travel(GATE, 0, 9));
  await wait(4999);
  expect(position.current.fix).toMatchObject(GATE);
  await wait(1);
  expect(position.current.fix).toMatchObject(travel(GATE, 0, 9));
  deviceLocation.moveTo(travel(GATE, 0, 20));
  expect(position.current.fix).toMatchObject(travel(GATE, 0, 20));
});

test('a fix that is not renewed turns old, and at last is dropped', async () => {
  deviceLocation.moveTo(GATE, { accuracyM: 120 });
  const position = await mount();
  expect(position.current.quality).toBe('approximate');
  await wait(65_000);
  expect(position.current).toMatchObject({ status: 'ready', quality: 'old' });
  await wait(600_000);
  expect(position.current).toMatchObject({ status: 'locating', fix: null });
});

test('a stream of fixes is live even when the clock is three hours ahead', async () => {
  const skewed = { ageMs: 3 * 3_600_000 };
  deviceLocation.moveTo(GATE, skewed);
  const position = await mount();
  expect(position.current.status).toBe('locating');
  await wait(1000);
  deviceLocation.moveTo(GATE, skewed);
  expect(position.current).toMatchObject({ status: 'ready', quality: 'good' });
});

test('one watch serves every caller, and rests in the background', async () => {
  await mount(() => [usePosition(), usePosition()]);
  expect(deviceLocation.watches.size).toBe(1);
  await setAppState('background');
  expect(deviceLocation.watches.size).toBe(0);
  await setAppState('active');
  expect(deviceLocation.watches.size).toBe(1);
});

test('a refusal is not asked again, and a change in Settings is noticed', async () => {
  devicePermissions.willAnswer('location', 'blocked');
  deviceLocation.moveTo(GATE);
  const position = await mount();
  await setAppState('active');
  expect(position.current).toMatchObject({ status: 'blocked', fix: null });
  expect(requestMultiple).toHaveBeenCalledTimes(1);

  devicePermissions.set('location', 'granted');
  await setAppState('active');
  expect(position.current.status).toBe('ready');
});

test('approximate permission is enough, and is watched at low accuracy', async () => {
  devicePermissions.willAnswer('location', 'approximate');
  await mount();
  const [[, , options]] = Geolocation.watchPosition.mock.calls;
  expect(options).toMatchObject({
    enableHighAccuracy: false,
    distanceFilter: 0,
  });
});

test('with location switched off the watch is begun again until it works', async () => {
  const position = await mount();
  deviceLocation.fail(2);
  expect(position.current.status).toBe('off');
  await wait(15_000);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(deviceLocation.watches.size).toBe(1);
  deviceLocation.moveTo(GATE);
  expect(position.current.status).toBe('ready');
});

test('the second system question waits for the answer to the first', async () => {
  devicePermissions.willAnswer('camera', 'granted');
  devicePermissions.willAnswer('location', 'granted');
  let answer;
  requestMultiple.mockReturnValueOnce(
    new Promise(resolve => (answer = resolve)),
  );
  const both = await mount(() => [
    usePermission('camera'),
    usePermission('location'),
  ]);
  act(() => both.current.forEach(permission => permission.request()));
  await wait(0);
  expect(requestMultiple).toHaveBeenCalledTimes(1);
  answer({ camera: 'denied' });
  await wait(0);
  expect(both.current.map(({ status }) => status)).toEqual([
    'denied',
    'granted',
  ]);
});
