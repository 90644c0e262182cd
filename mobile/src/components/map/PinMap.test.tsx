import { isInside, travel } from '@park-guide/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle, LocalTile } from 'react-native-maps';
import { settings } from '../../config/settings';
import { bundleAtlas, testAtlas } from '../../testing/bundledAtlas';
import { deviceLocation } from '../../testing/deviceLocation';
import { CENTRE } from '../../testing/fakeApi';
import { api, press, renderApp, settle } from '../../testing/renderApp';
import { webPage } from '../../testing/webPages';

const region = () => screen.UNSAFE_getByType(MapView).instance.region;
const middle = () => ({ lat: region().latitude, lng: region().longitude });
const dragTo = ({ lat, lng }) => {
  const map = screen.UNSAFE_getByType(MapView).instance;
  map.region = { ...map.region, latitude: lat, longitude: lng };
  act(() => map.props.onRegionChangeComplete(map.region));
};
const lastSent = type =>
  webPage('map').received.findLast(message => message.type === type);

async function openOn(os, hasGoogleMapsKey = false) {
  Platform.OS = os;
  settings.hasGoogleMapsKey = hasGoogleMapsKey;
  await bundleAtlas();
  api.add('facilities', { name: 'Gate', ...CENTRE });
  api.add('facilities', { name: 'Kiosk', ...travel(CENTRE, 90, 30) });
  api.add('facilities', { name: 'Hill', ...travel(CENTRE, 0, 600) });
  await renderApp('street/hub');
}

test('iOS draws the tiles in its bundle', async () => {
  await openOn('ios');
  expect(screen.UNSAFE_getByType(LocalTile).props).toMatchObject({
    pathTemplate: expect.stringMatching(
      /^\/.+\/atlas\/light\/\{z\}\/\{x\}\/\{y\}\.png$/,
    ),
    tileSize: 512,
  });
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test("Android with a key draws its assets, and none of Google's map", async () => {
  await openOn('android', true);
  expect(screen.getByTestId('native-map')).toHaveProp('mapType', 'none');
  expect(screen.UNSAFE_getByType(LocalTile).props).toMatchObject({
    pathTemplate: 'atlas/light/{z}/{x}/{y}.png',
    useAssets: true,
  });
});

test('Android without a key feeds the same tiles and pins to the bundled page', async () => {
  await openOn('android');
  expect(screen.queryByTestId('native-map')).toBeNull();

  webPage('map').emit({ type: 'needTile', tile: '14/1/2' });
  await settle();
  expect(lastSent('tile')).toMatchObject({
    tile: '14/1/2',
    url: 'data:image/png;base64,UE5H',
  });

  const { id } = lastSent('draw').drawing.marks.find(
    mark => mark.label === 'Hill',
  );
  webPage('map').emit({ type: 'markPress', id });
  expect(screen.getByRole('heading', { name: 'Hill' })).toBeVisible();
});

test('a page that the system ended comes back where it was', async () => {
  await openOn('android');
  const view = { ...travel(CENTRE, 0, 100), zoom: 17 };
  webPage('map').emit({ type: 'moved', view });
  const { drawing } = lastSent('draw');
  const ended = webPage('map').received;
  fireEvent(screen.getByTestId('map-page'), 'renderProcessGone');
  await settle();
  expect(webPage('map').received).not.toBe(ended);
  expect(lastSent('start').view).toEqual(view);
  expect(lastSent('draw').drawing).toEqual(drawing);
});

test('a tap on a cluster opens it', async () => {
  await openOn('ios');
  expect(screen.queryByRole('button', { name: 'Kiosk' })).toBeNull();
  await press('2 places, zoom in');
  expect(screen.getByRole('button', { name: 'Kiosk' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
});

test('after recentring the map follows the visitor, until it is dragged', async () => {
  deviceLocation.moveTo(CENTRE, { accuracyM: 25 });
  await openOn('ios');
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(25);
  await press('Recentre on me');
  deviceLocation.moveTo(travel(CENTRE, 180, 50));
  expect(middle()).toEqual(travel(CENTRE, 180, 50));

  dragTo(CENTRE);
  deviceLocation.moveTo(travel(CENTRE, 180, 100));
  expect(middle()).toEqual(CENTRE);
});

test('dragged off the park, the map springs back', async () => {
  await openOn('ios');
  dragTo(travel(CENTRE, 45, 20_000));
  expect(isInside(middle(), testAtlas.bounds)).toBe(true);
});
