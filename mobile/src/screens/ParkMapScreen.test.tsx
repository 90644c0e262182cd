import { travel } from '@park-guide/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { getAnimatedStyle } from 'react-native-reanimated';
import { fakeSensors } from 'react-native-sensors';
import { bundleAtlas, FAR_SHORE } from '../testing/bundledAtlas';
import { deviceLocation } from '../testing/deviceLocation';
import { devicePermissions } from '../testing/devicePermissions';
import { CENTRE } from '../testing/fakeApi';
import {
  api,
  press,
  renderApp,
  restartApp,
  settle,
} from '../testing/renderApp';

const north = metres => travel(CENTRE, 0, metres);
const rows = () => screen.queryAllByTestId('nearby-row');
const titles = () =>
  rows().map(row => row.props.accessibilityLabel.split(',')[0]);

async function standAt(place, options) {
  deviceLocation.moveTo(place, options);
  await settle();
}

async function openWithAandB() {
  api.add('posts', { title: 'A', ...north(100) });
  api.add('posts', { title: 'B', section: 'play', ...north(300) });
  await renderApp('map');
  await standAt(CENTRE);
}

beforeEach(async () => {
  await bundleAtlas();
  fakeSensors.reset();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

test('acceptance 3: distance display', async () => {
  const post = api.add('posts', { lat: 25.0331, lng: 121.5654 });
  deviceLocation.moveTo(travel(post, 0, 850));
  await renderApp('map');
  expect(screen.getByText('850 m')).toBeVisible();

  await standAt(travel(post, 0, 1250));
  expect(screen.getByText('1.3 km')).toBeVisible();
});

test('acceptance 11: location denied', async () => {
  devicePermissions.deny('location');
  deviceLocation.moveTo(CENTRE);
  ['Windy hill', 'Gate 10', 'meadow', 'Gate 2', 'Étang'].forEach((title, n) =>
    api.add('posts', { title, ...north(100 * n) }),
  );
  await renderApp('map');
  expect(titles()).toEqual([
    'Étang',
    'Gate 2',
    'Gate 10',
    'meadow',
    'Windy hill',
  ]);
  expect(screen.getAllByText('—')).toHaveLength(5);

  devicePermissions.willAnswer('location', 'granted');
  await press('Turn on location');
  expect(titles()[0]).toBe('Windy hill');
});

test('once the system will not ask again, the way to turn location on is Settings', async () => {
  devicePermissions.set('location', 'blocked');
  await renderApp('map');
  await press('Turn on location');
  expect(openSettings).toHaveBeenCalled();
});

test('a first fix that is three hours old gives no distance', async () => {
  api.add('posts', north(100));
  deviceLocation.moveTo(CENTRE, { ageMs: 3 * 3_600_000 });
  await renderApp('map');
  expect(screen.getByText('Locating…')).toBeVisible();
  expect(screen.getByText('—')).toBeVisible();
});

test('a poor fix and an old one say so', async () => {
  await renderApp('map');
  await standAt(CENTRE, { accuracyM: 140 });
  expect(screen.getByText('Approximate position, ±140 m')).toBeVisible();
  await settle(70_000);
  expect(screen.getByText(/^Old position/)).toBeVisible();
});

test('walking 250 m toward B puts it first', async () => {
  await openWithAandB();
  expect(titles()).toEqual(['A', 'B']);
  await standAt(north(250));
  expect(titles()).toEqual(['B', 'A']);
});

test.each([
  ['a finger', ['touchStart'], 'touchEnd'],
  [
    'a drag, which cancels the touch',
    ['touchStart', 'scrollBeginDrag', 'touchCancel'],
    'scrollEndDrag',
  ],
])(
  'under %s the numbers change and the rows stay',
  async (_, grips, release) => {
    await openWithAandB();
    const onList = name =>
      fireEvent(screen.getByTestId('nearby-list'), name, { nativeEvent: {} });
    grips.forEach(onList);
    await standAt(north(250));
    await settle(10_000);
    expect(titles()).toEqual(['A', 'B']);
    expect(within(rows()[1]).getByText('50 m')).toBeVisible();

    onList(release);
    await settle(2000);
    expect(titles()).toEqual(['B', 'A']);
  },
);

test('under a screen reader the rows move only when asked to', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await openWithAandB();
  await standAt(north(250));
  await settle(10_000);
  expect(titles()).toEqual(['A', 'B']);
  await press('Sort again');
  expect(titles()).toEqual(['B', 'A']);
});

test('a row points at its post as the phone turns', async () => {
  await openWithAandB();
  act(() => fakeSensors.face(90, CENTRE));
  await settle(500);
  const [{ rotate }] = getAnimatedStyle(
    screen.getAllByTestId('pointer')[0],
  ).transform;
  expect(rotate).toBe('-90deg');
});

test('the walk round the lake shows beside the straight line, and only where a path leads', async () => {
  api.add('posts', { title: 'Far shore', ...FAR_SHORE });
  api.add('posts', { title: 'Island', ...travel(CENTRE, 90, 175) });
  await renderApp('map');
  await standAt(CENTRE);
  expect(rows()[0]).toHaveAccessibleName('Island, Ecology, 175 m');
  expect(rows()[1]).toHaveAccessibleName(
    /^Far shore, Ecology, 350 m, 1[34] min walk$/,
  );

  await press('Ways to Far shore');
  await press(/^Show on map/);
  const line = screen.getByTestId('route').props.coordinates;
  expect(Math.max(...line.map(point => point.latitude))).toBeCloseTo(
    north(350).lat,
    4,
  );
});

test('the filter and the selection survive the toggle', async () => {
  await openWithAandB();
  await press('Play', 'radio');
  await press('Map view');
  expect(screen.queryByRole('button', { name: 'A' })).toBeNull();
  await press('B');
  await press('List view');
  expect(titles()).toEqual(['B']);
  await press('Map view');
  expect(screen.getByRole('button', { name: 'B' })).toBeSelected();
  expect(screen.getByText('300 m')).toBeVisible();
});

test('a link to a post opens the map on it', async () => {
  const { id } = api.add('posts', { title: 'Far shore', ...FAR_SHORE });
  await renderApp(`map?focus=${id}`);
  expect(screen.getByRole('button', { name: 'Far shore' })).toBeSelected();
});

test('a row hands its post to the maps app', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openWithAandB();
  await press('Ways to A');
  await press(/^Directions/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(north(100).lat.toFixed(6)),
  );
});

test('a thousand posts mount no more rows than fifty', async () => {
  const mounted = [];
  for (const added of [50, 950]) {
    Array.from({ length: added }, (_, n) => api.add('posts', north(n)));
    await (mounted.length ? restartApp : renderApp)('map');
    mounted.push(rows().length);
  }
  expect(screen.getByTestId('nearby-list').props.data).toHaveLength(1000);
  expect(mounted[0]).toBeGreaterThan(0);
  expect(mounted[1]).toBe(mounted[0]);
});
