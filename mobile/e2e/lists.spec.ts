import { expect, test } from './support/journey';

test('acceptance 7: shops by floor', async ({ page, api, phone }) => {
  const { id } = await api.add('buildings', {
    name: 'Lakeside Mall',
    floors: ['B1', '1F'],
  });
  await api.add('shops', { buildingId: id, floor: '1F', name: 'Bakery' });
  await phone.open('street/shops');
  await phone.tap(/^Lakeside Mall/);
  await expect(page.getByText('Bakery')).toBeVisible();

  await phone.tap('B1', 'tab');
  await expect(page.getByText('No shops listed on this floor')).toBeVisible();
  await expect(page.getByText('Bakery')).toBeHidden();
});

test('acceptance 8: performance status', async ({ page, api, phone }) => {
  await api.add('performances', {
    startsAt: '2027-06-25T19:00:00+03:00',
    endsAt: '2027-06-25T20:00:00+03:00',
  });
  await page.clock.install({ time: '2027-06-25T18:00:00+03:00' });
  await phone.open('park/performances');
  await expect(page.getByText('Upcoming')).toBeVisible();

  await page.clock.setSystemTime('2027-06-25T19:30:00+03:00');
  await expect(page.getByText('Live')).toBeVisible();
  await expect(page.getByText('19:00–20:00')).toBeVisible();
});

test("an editor's text stays text", async ({ page, api, phone }) => {
  const body = '<img src=x onerror=alert(1)> & "quotes"';
  await api.add('smart-items', { body });
  await page.goto('/');
  await phone.tap('More', 'tab');
  await phone.tap(/^Smart Services/);
  await expect(page.getByText(body)).toBeVisible();
});

test('the keyboard does not reach a tab that was left', async ({
  page,
  phone,
}) => {
  await phone.open('park');
  await phone.tap('More', 'tab');
  const reached = [];
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Dark');
  expect(reached).not.toContain('Ecology');
});
