import { travel } from '@park-guide/core';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deviceLocation } from '../testing/deviceLocation';
import { CENTRE } from '../testing/fakeApi';
import {
  api,
  press,
  renderApp,
  restartApp,
  settle,
} from '../testing/renderApp';

const pin = name => screen.queryByRole('button', { name });
const CHARGERS = travel(CENTRE, 90, 400);

beforeEach(async () => {
  api.add('facilities', {
    kind: 'parking',
    name: 'West car park',
    ...travel(CENTRE, 270, 400),
  });
  api.add('facilities', {
    kind: 'ev_charging',
    name: 'Gate chargers',
    capacity: 6,
    ...CHARGERS,
  });
  deviceLocation.moveTo(CENTRE);
  await renderApp('street/hub');
});

test('acceptance 9: facility filter', async () => {
  expect(pin('West car park')).toBeVisible();
  await press('Parking', 'checkbox');
  expect(pin('West car park')).toBeNull();
  expect(pin('Gate chargers')).toBeVisible();
});

test("a pin's sheet gives its type, capacity, distance and directions", async () => {
  Linking.openURL.mockResolvedValue(true);
  await press('Gate chargers');
  expect(screen.getByText('EV charging · 6 charging points')).toBeVisible();
  expect(screen.getByText('400 m')).toBeVisible();
  await press('Directions');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(CHARGERS.lng.toFixed(6)),
  );
});

test('the sheet leaves with its pin', async () => {
  await press('Gate chargers');
  await press('EV charging', 'checkbox');
  expect(pin('Directions')).toBeNull();
});

test('offline, the cached pins show under the banner', async () => {
  api.switches.offline = true;
  await restartApp('street/hub');
  await settle(5000);
  expect(pin('Gate chargers')).toBeVisible();
  expect(screen.getByText(/last updated/)).toBeVisible();
});
