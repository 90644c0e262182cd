import sharp from 'sharp';
import { expect, test } from './support/journey';

const ALT_TEXTS = ['The front steps', 'The great hall', 'The reading room'];

async function addVenueWithGallery(api, values) {
  const venue = await api.add('exhibitions', values);
  for (const altText of ALT_TEXTS) {
    const create = {
      width: 1500,
      height: 1000,
      channels: 3,
      background: 'teal',
    };
    const { id } = await api.upload(
      { exhibitionId: venue.id },
      await sharp({ create }).jpeg().toBuffer(),
    );
    await api.call('PATCH', `/media/${id}`, { altText });
  }
  return venue;
}

const widestImageIn = locator =>
  locator
    .locator('img')
    .evaluateAll(images =>
      Math.max(0, ...images.map(image => image.naturalWidth)),
    );

const storedFiles = page =>
  page.evaluate(async () => (await (await caches.open('media')).keys()).length);

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 10: offline cache, also after a restart', async ({
    api,
    page,
    phone,
  }) => {
    await addVenueWithGallery(api, {
      hours: 'Tue–Sun 10am–6pm',
      lastEntryMin: 30,
    });
    await addVenueWithGallery(api, { name: 'Town Archive' });
    const card = name => page.getByRole('button', { name });
    const firstPicture = page.getByRole('img', { name: ALT_TEXTS[0] });
    await page.clock.install({ time: '2027-06-25T09:00:00Z' });
    await phone.open('street/exhibitions');
    await card('Lake Museum, Open until 18:00').click();
    await expect.poll(() => widestImageIn(firstPicture)).toBe(1500);
    await phone.tap('Back');

    await phone.goOffline();
    await expect(
      page.getByText(/last updated today 12:0\d park time/),
    ).toBeVisible();

    await page.reload();
    await expect(
      page.getByText(/last updated today 12:0\d park time/),
    ).toBeVisible();
    await expect
      .poll(() => widestImageIn(card('Town Archive')))
      .toBeGreaterThan(0);

    await page.clock.setSystemTime('2027-06-25T14:10:00Z');
    await card('Lake Museum, Last entry in 20 min').click();
    await expect.poll(() => widestImageIn(firstPicture)).toBe(1500);
    await expect(page.getByRole('listitem').first()).toHaveText(
      'Today, Fri 25 Jun10:00–18:00',
    );
  });
});

test('an unpublished venue leaves the phone, with its pictures, at the next refresh', async ({
  api,
  page,
  phone,
}) => {
  const { id } = await addVenueWithGallery(api);
  await phone.open(`street/exhibitions/${id}`);
  await expect.poll(() => storedFiles(page)).toBe(ALT_TEXTS.length + 1);

  await api.call('PATCH', `/exhibitions/${id}`, { published: false });
  await page.reload();
  await expect(
    page.getByText('This exhibition is no longer in the guide'),
  ).toBeVisible();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('the gallery swipes, fills the screen and pinches', async ({
    api,
    context,
    page,
    phone,
  }) => {
    const screen = await context.newCDPSession(page);
    /** Each finger goes from one x to another, at height `y`. */
    async function slide(y, ...fingers) {
      const STEPS = 10;
      for (let step = 0; step <= STEPS; step += 1) {
        const touchPoints = fingers.map(([from, to], id) => ({
          id,
          y,
          x: from + ((to - from) * step) / STEPS,
        }));
        await screen.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints,
        });
      }
      await screen.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
    }
    const viewer = page.getByRole('dialog', { name: 'Pictures' });
    const measure = async side =>
      Math.round((await viewer.getByRole('img').boundingBox())[side]);
    await phone.open(
      `street/exhibitions/${(await addVenueWithGallery(api)).id}`,
    );
    await expect(page.getByText('1 of 3')).toBeVisible();

    await slide(160, [330, 60]);
    await expect(page.getByText('2 of 3')).toBeVisible();
    await expect(viewer).toBeHidden();

    await page.touchscreen.tap(195, 160);
    await expect(viewer.getByText(ALT_TEXTS[1])).toBeVisible();
    await slide(400, [330, 60]);
    await expect(viewer.getByText(ALT_TEXTS[2])).toBeVisible();
    await expect.poll(() => measure('x')).toBe(0);

    await slide(400, [160, 30], [230, 360]);
    await expect.poll(() => measure('width')).toBeGreaterThan(780);
    await expect(
      viewer.getByRole('button', { name: 'Zoom out' }),
    ).toBeEnabled();
    const left = await measure('x');
    await slide(400, [60, 330]);
    await expect.poll(() => measure('x')).toBeGreaterThan(left + 100);
    await expect(viewer.getByText('3 of 3')).toBeVisible();

    await viewer.getByRole('button', { name: 'Next picture' }).click();
    await expect.poll(() => measure('width')).toBe(390);
    await phone.tap('Zoom in');
    await expect.poll(() => measure('width')).toBe(975);
    await page.keyboard.press('Escape');
    await expect(viewer).toBeHidden();
    await expect(page.getByText('1 of 3')).toBeVisible();
  });
});
