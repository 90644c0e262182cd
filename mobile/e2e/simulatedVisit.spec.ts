import { travel } from '@park-guide/core';
import { CENTRE, expect, test } from './support/journey';
import { centreOf, labelOf } from './support/labels';

const FISH_AREA = {
  title: 'Fish area',
  body: 'Perch and pike.',
  ...travel(CENTRE, 180, 100),
};
const banner = page => page.getByRole('region', { name: 'Simulated visit' });

test('from a desk: look, walk and hold up a marker, labelled throughout', async ({
  page,
  context,
  api,
  phone,
}) => {
  await context.clearPermissions();
  await page.setViewportSize({ width: 1280, height: 720 });
  await api.add('posts', FISH_AREA);
  await phone.open('ar');
  await expect(
    page.getByRole('button', { name: 'Try a simulated visit' }),
  ).toBeVisible();
  await expect(banner(page)).toBeHidden();

  await phone.tap('Try a simulated visit');
  const label = labelOf(page, 'Fish area');
  await expect(label).toContainText('60 m');
  await page.keyboard.press('ArrowUp');
  await expect(label).toContainText('48 m');
  await page.keyboard.press('ArrowRight');
  await expect.poll(() => centreOf(label)).toBeCloseTo(640 - 43, -0.5);

  await page.mouse.move(840, 100);
  await page.mouse.down();
  await page.mouse.move(460, 100, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByRole('button', { name: /^Turn left for Fish area/ }),
  ).toBeVisible();

  await phone.tap('Hold up a marker');
  await phone.tap('Marker of Fish area');
  await expect(page.getByText('Perch and pike.')).toBeVisible();
  await expect(banner(page)).toBeVisible();

  await phone.tap('Back');
  await expect(
    page.getByRole('button', { name: 'Hold up a marker' }),
  ).toBeVisible();
  await phone.tap('End the simulated visit');
  await expect(banner(page)).toBeHidden();
  await expect(
    page.getByRole('button', { name: 'Try a simulated visit' }),
  ).toBeVisible();
  const cameraLeave = await page.evaluate(
    async () => (await navigator.permissions.query({ name: 'camera' })).state,
  );
  expect(cameraLeave).toBe('prompt');
});

test('far from the park a visit is offered, and ending it brings back the real position', async ({
  page,
  api,
  phone,
}) => {
  await api.add('posts', FISH_AREA);
  await phone.moveTo(travel(CENTRE, 0, 50_000));
  await phone.face(0);
  await phone.open('ar');
  const faraway = page.getByText(
    'The nearest is Fish area, 50.1 km to the south.',
  );
  await expect(faraway).toBeVisible();

  await phone.tap('Try a simulated visit');
  await expect(labelOf(page, 'Fish area')).toBeVisible();
  await phone.tap('End the simulated visit');
  await expect(faraway).toBeVisible();
});
