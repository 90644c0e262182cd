import { UNKNOWN_MARKER } from '@park-guide/core';
import { screen } from '@testing-library/react-native';
import { Linking, Vibration } from 'react-native';
import { addPost, openedPost, showCodes } from '../components/ar/testing/scan';
import { devicePermissions } from '../testing/devicePermissions';
import {
  api,
  press,
  renderApp,
  restartApp,
  settle,
  typeInto,
} from '../testing/renderApp';

const CANNOT_CHECK = /can't be checked without a connection/;
const lookUps = () =>
  api.calls.filter(call => call.startsWith('GET /markers/'));

async function holdInView(frames, ...codes) {
  for (let frame = 0; frame < frames; frame++) {
    await showCodes(...codes);
  }
}

test('acceptance 5: unknown marker', async () => {
  addPost('Fish area');
  await renderApp('ar');
  await showCodes('12345678');
  expect(screen.getByText(UNKNOWN_MARKER)).toBeVisible();
  expect(openedPost()).toBeUndefined();
});

test('the same code in 30 frames is one request, one buzz and one screen, with no location', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  devicePermissions.deny('location');
  const { markerCode } = addPost('Fish area');
  await renderApp('ar');
  api.switches.delayMs = 500;
  await holdInView(30, markerCode);
  expect([openedPost(), lookUps().length, vibrate.mock.calls.length]).toEqual([
    'Fish area',
    1,
    1,
  ]);
  await press('Back');
  expect(openedPost()).toBeUndefined();
});

test('going back with A in view stays, and then B opens', async () => {
  const [a, b] = [addPost('A'), addPost('B')];
  await renderApp('ar');
  await showCodes(a.markerCode);
  await settle(20_000);
  await press('Back');
  await holdInView(10, a.markerCode);
  expect(openedPost()).toBeUndefined();
  await holdInView(10, b.markerCode);
  expect(openedPost()).toBe('B');
});

test('of two markers in view, the more central opens', async () => {
  const [a, b] = [addPost('A'), addPost('B')];
  await renderApp('ar');
  await showCodes(
    { value: a.markerCode, x: 90, y: 100, size: 160 },
    b.markerCode,
  );
  expect(openedPost()).toBe('B');
});

test('a foreign code is refused once, and its link goes nowhere', async () => {
  await renderApp('ar');
  await showCodes('https://example.org/offer');
  expect(screen.getByText(UNKNOWN_MARKER)).toBeVisible();
  await holdInView(200, 'https://example.org/offer');
  expect(screen.queryByText(UNKNOWN_MARKER)).toBeNull();
  expect(lookUps()).toEqual([]);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('offline, a cached code opens and an uncached one cannot be checked', async () => {
  const { markerCode } = addPost('Fish area');
  await renderApp('ar');
  api.switches.offline = true;
  await restartApp('ar');
  await showCodes('12345678');
  expect(screen.getByText(CANNOT_CHECK)).toBeVisible();
  await holdInView(10, markerCode);
  expect(openedPost()).toBe('Fish area');
  expect(screen.queryByText(CANNOT_CHECK)).toBeNull();
});

test('a slow server is given 2 s, and then the cached code serves', async () => {
  const { markerCode } = addPost('Fish area');
  await renderApp('ar');
  api.switches.delayMs = 10_000;
  await showCodes(markerCode);
  await settle(1900);
  expect(screen.getByText('Checking marker…')).toBeVisible();
  await settle(100);
  expect(openedPost()).toBe('Fish area');
});

test('a slow answer does not pull back a visitor who has left', async () => {
  const { markerCode } = addPost('Fish area');
  await renderApp('ar');
  api.switches.delayMs = 1000;
  await showCodes(markerCode);
  await press('More', 'tab');
  await press('AR', 'tab');
  await settle(2000);
  expect(openedPost()).toBeUndefined();
});

test('a replaced code is forgotten, even if the signal goes straight after the 404', async () => {
  const { id, markerCode } = addPost('Fish area');
  await renderApp('ar');
  api.content.update('posts', id, { markerCode: 'NEWC4DE7' });
  globalThis.fetch = (...call) =>
    api.fetch(...call).finally(() => (api.switches.offline = true));
  await showCodes(markerCode);
  expect(screen.getByText(UNKNOWN_MARKER)).toBeVisible();

  await restartApp('ar');
  await showCodes(markerCode);
  expect(screen.getByText(CANNOT_CHECK)).toBeVisible();
});

test('the marker of a post published since the lists were loaded opens it', async () => {
  await renderApp('ar');
  await showCodes(addPost('New pier').markerCode);
  await settle();
  expect(openedPost()).toBe('New pier');
});

test.each(['granted', 'blocked'])(
  'a typed code opens its post with the camera %s',
  async camera => {
    devicePermissions.set('camera', camera);
    api.add('posts', { body: 'About Fish area', markerCode: 'ACDE3467' });
    await renderApp('ar');
    await press('Enter code');
    for (const [typed, refusal] of [
      ['acde', 'A code has 8 letters and digits'],
      ['acde 9999', UNKNOWN_MARKER],
    ]) {
      typeInto('Marker code', typed);
      await press('Open post');
      expect(screen.getByRole('alert', { name: refusal })).toBeVisible();
    }
    typeInto('Marker code', ' acde-34 67 ');
    await press('Open post');
    expect(openedPost()).toBe('Fish area');
  },
);
