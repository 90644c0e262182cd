import { travel } from '@park-guide/core';
import { CENTRE, expect, test } from './support/journey';

const north = metres => travel(CENTRE, 0, metres);

test('acceptance 3: distance display', async ({ page, phone, api }) => {
  const post = await api.add('posts', { lat: 25.0331, lng: 121.5654 });
  await phone.moveTo(travel(post, 0, 850));
  await phone.open('map');
  await expect(page.getByText('850 m')).toBeVisible();

  await phone.moveTo(travel(post, 0, 1250));
  await expect(page.getByText('1.3 km')).toBeVisible();
});

test('acceptance 11: location denied', async ({
  page,
  context,
  phone,
  api,
}) => {
  for (const [n, title] of ['Windy hill', 'meadow', 'Étang'].entries()) {
    await api.add('posts', { title, ...north(100 * n) });
  }
  await context.clearPermissions();
  await context.grantPermissions([]);
  await phone.moveTo(CENTRE);
  await phone.open('map');
  await expect(
    page.getByRole('button', { name: 'Turn on location' }),
  ).toBeVisible();
  const rows = page.getByTestId('nearby-row');
  await expect(rows).toHaveText([/Étang.*—$/, /meadow.*—$/, /Windy hill.*—$/]);

  await context.grantPermissions(['geolocation']);
  await expect(rows).toContainText(['Windy hill', 'meadow', 'Étang']);
});

test('the list follows a walk, and its arrows follow a turn', async ({
  page,
  phone,
  api,
}) => {
  await api.add('posts', { title: 'Alder', ...north(100) });
  await api.add('posts', { title: 'Birch', ...north(300) });
  await phone.moveTo(CENTRE);
  await phone.face(0);
  await phone.open('map');
  const rows = page.getByTestId('nearby-row');
  await expect(rows).toContainText(['Alder', 'Birch']);

  for (let walkedM = 50; walkedM <= 250; walkedM += 50) {
    await phone.moveTo(north(walkedM));
    await expect(
      rows
        .filter({ hasText: 'Birch' })
        .getByText(`${300 - walkedM} m`, { exact: true }),
    ).toBeVisible();
  }
  await expect(rows).toContainText(['Birch', 'Alder']);

  await phone.face(90);
  await expect(rows.first().getByTestId('pointer')).toHaveAttribute(
    'style',
    /rotate\(-(89|90|91)deg\)/,
  );
});

test('a move of 15 m under a finger on row 20 shifts nothing, and that post opens', async ({
  page,
  phone,
  api,
}) => {
  // Alternately south and north, so that a step north reorders the whole list.
  for (let n = 1; n <= 30; n++) {
    await api.add('posts', {
      title: `Post ${n}`,
      ...travel(CENTRE, n % 2 ? 180 : 0, 200 + n),
    });
  }
  await phone.moveTo(CENTRE);
  await phone.open('map');
  const row = page.getByRole('button', { name: /^Post 20,/ });
  await expect(row).toContainText('220 m');
  await row.hover();
  await page.waitForTimeout(500);
  await page.mouse.down();
  const before = await row.boundingBox();

  await phone.moveTo(north(15));
  await expect(row).toContainText('205 m');
  await page.waitForTimeout(2000);
  expect(await row.boundingBox()).toEqual(before);

  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Post 20' })).toBeVisible();
});
