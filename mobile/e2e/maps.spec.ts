import { travel } from '@park-guide/core';
import { CENTRE, expect, test } from './support/journey';

const WEST_SHORE = { lat: 60.180895, lng: 24.930914 };
const EAST_SHORE = { lat: 60.181286, lng: 24.937191 };

const mapOf = page => page.frameLocator('iframe[title="Map of the park"]');

test('acceptance 9: facility filter', async ({ page, phone, api }) => {
  await api.add('facilities', {
    kind: 'parking',
    name: 'West car park',
    ...travel(CENTRE, 270, 300),
  });
  await api.add('facilities', {
    kind: 'ev_charging',
    name: 'Gate chargers',
    capacity: 6,
    ...travel(CENTRE, 90, 300),
  });
  await phone.moveTo(CENTRE);
  await phone.open('street/hub');
  const pins = mapOf(page).getByRole('button');
  await expect(pins).toHaveCount(2);

  await phone.tap('Parking', 'checkbox');
  await expect(pins).toHaveCount(1);
  await expect(pins).toHaveAccessibleName('Gate chargers');

  await pins.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Gate chargers' })).toHaveText(
    /EV charging · 6 charging points.*300 m.*Directions/,
  );
});

test('in airplane mode a map never opened before has its tiles, and the way round the lake', async ({
  page,
  phone,
  api,
}) => {
  await api.add('posts', { title: 'Villa', ...EAST_SHORE });
  const { tiles, maxZoom } = await api.call('GET', '/app/atlas/atlas.json');
  await phone.moveTo(WEST_SHORE);
  await phone.open('more');
  const keptTiles = () =>
    page.evaluate(async () => {
      const kept = await (await caches.open('atlas')).keys();
      return kept.filter(({ url }) => url.includes('.png')).length;
    });
  await expect.poll(keptTiles, { timeout: 120_000 }).toBe(tiles.length);

  await phone.goOffline();
  await phone.open('map');
  await expect(page.getByText(/last updated/)).toBeVisible();
  await expect(page.getByTestId('nearby-row')).toHaveText(
    /350 m1[2-5] min walk/,
  );

  await phone.tap('Ways to Villa');
  await phone.tap(/^Show on map/);
  const map = mapOf(page);
  await expect(
    map.getByRole('button', { name: 'Villa', pressed: true }),
  ).toBeInViewport();
  await expect(
    map.getByRole('img', { name: 'Your position' }),
  ).toBeInViewport();
  await expect(map.locator('.route')).toBeInViewport({ ratio: 1 });

  const zoomIn = page.getByRole('button', { name: 'Zoom in' });
  while (await zoomIn.isEnabled()) {
    await zoomIn.click();
  }
  await expect(
    map.locator(`.leaflet-tile-loaded[src*="/light/${maxZoom}/"]`).first(),
  ).toBeVisible();
  await expect(
    map.locator('.leaflet-tile[src]:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0);
});

test.describe('the sample park', () => {
  test.use({ sample: true });

  test('opens on the lake, where a cluster comes apart and a pin leads to its post', async ({
    page,
    phone,
  }) => {
    await phone.moveTo(WEST_SHORE);
    await phone.open('map');
    await phone.tap('Map view');
    const map = mapOf(page);
    for (const name of ['Windy Hill', 'Floating Stage']) {
      await expect(map.getByRole('button', { name })).toBeInViewport();
    }

    const clusters = map.getByRole('button', { name: /places, zoom in$/ });
    await clusters.first().click();
    await expect(
      map.locator('.leaflet-tile-loaded[src*="/16/"]').first(),
    ).toBeAttached();
    await map.getByRole('button', { name: 'Green Meadow' }).press('Enter');
    await expect(
      page.getByRole('dialog', { name: 'Green Meadow' }),
    ).toContainText(/\d+ min walk/);
    await phone.tap('Details');
    await expect(page).toHaveURL(/post/);
  });
});
