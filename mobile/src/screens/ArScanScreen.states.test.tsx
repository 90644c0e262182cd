import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'react-native-permissions';
import { fakeSensors } from 'react-native-sensors';
import { fakeCamera } from 'react-native-vision-camera';
import {
  addPost,
  arrows,
  face,
  labels,
  openScan,
} from '../components/ar/testing/scan';
import { setAppState } from '../testing/appState';
import { deviceLocation } from '../testing/deviceLocation';
import { devicePermissions } from '../testing/devicePermissions';
import { CENTRE } from '../testing/fakeApi';
import { api, press, renderApp } from '../testing/renderApp';

const heading = name => screen.queryByRole('heading', { name });

test('the camera is explained before it is asked for, and location follows', async () => {
  devicePermissions.willAnswer('camera', 'granted');
  devicePermissions.willAnswer('location', 'granted');
  await renderApp('ar');
  expect(fakeCamera.running()).toBe(0);
  await press('Start camera');
  expect(fakeCamera.running()).toBe(1);
  expect(heading('Locating…')).toBeVisible();
});

test.each([
  ['camera', 'Camera access is off'],
  ['location', 'Location access is off'],
])(
  'with the %s blocked it offers Settings and the Map, and recovers on return',
  async (name, title) => {
    devicePermissions.set(name, 'blocked');
    addPost('Fish area');
    await openScan();
    expect(heading(title)).toBeVisible();
    await press('Open Map');
    expect(
      screen.getByRole('tab', { name: 'Map', selected: true }),
    ).toBeVisible();

    await press('AR', 'tab');
    openSettings.mockClear();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    await setAppState('background');
    devicePermissions.set(name, 'granted');
    await setAppState('active');
    await face(0);
    expect(Object.keys(labels())).toEqual(['Fish area']);
  },
);

test('location switched off, and then approximate, each say what to do', async () => {
  addPost('Fish area');
  await renderApp('ar');
  deviceLocation.fail(2);
  expect(await screen.findByText(/Turn on location/)).toBeVisible();

  deviceLocation.moveTo(CENTRE, { accuracyM: 2000 });
  await screen.findByRole('button', { name: 'List' }, { timeout: 20_000 });
  await face(0);
  expect(screen.getByText('Approximate location, ±2.0 km')).toBeVisible();
});

test('with nothing within 1 km it names the nearest, and can guide there', async () => {
  addPost('Windy hill', 90, 2400);
  await openScan();
  expect(
    screen.getByText('The nearest is Windy hill, 2.4 km to the east.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Map' })).toBeVisible();
  await press('Guide me');
  expect(arrows()).toEqual(['Turn right for Windy hill, 2.4 kilometres']);
});

test('posts that cannot load and a park with none are told apart', async () => {
  api.switches.offline = true;
  await openScan();
  expect(heading("Can't load posts")).toBeVisible();
  api.switches.offline = false;
  await press('Try again');
  expect(heading('No posts yet')).toBeVisible();
});

test('with no compass, the list gives compass points', async () => {
  fakeSensors.remove('magnetometer');
  addPost('Fish area', 45);
  await openScan();
  expect(heading('No compass')).toBeVisible();
  expect(
    screen.getByLabelText('Fish area, 120 metres, north-east'),
  ).toBeVisible();
});

test('a poor compass asks to be calibrated, until it is', async () => {
  addPost('Fish area');
  fakeSensors.setCalibration('low');
  await openScan();
  act(() => fakeSensors.hold(3));
  expect(screen.getByText('Calibrate compass')).toBeVisible();
  fakeSensors.setCalibration('high');
  act(() => fakeSensors.hold(10));
  expect(screen.queryByText('Calibrate compass')).toBeNull();
});

test('a camera that fails can be tried again', async () => {
  await openScan();
  act(() => fakeCamera.fail(new Error('Camera is in use')));
  expect(heading("The camera isn't working")).toBeVisible();
  await press('Try again');
  expect(fakeCamera.running()).toBe(1);
});
