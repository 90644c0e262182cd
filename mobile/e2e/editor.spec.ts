import sharp from 'sharp';
import { phoneWindow } from './support/browser';
import { expect, test } from './support/journey';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

const picture = async (name, background) => ({
  name,
  mimeType: 'image/png',
  buffer: await sharp({
    create: { width: 800, height: 600, channels: 4, background },
  })
    .png()
    .toBuffer(),
});

async function pickWith(page, button, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(await Promise.all(files));
}

async function fillInPost(page, phone) {
  await field(page, 'Title').fill('Reed bed');
  await phone.tap('Ecology', 'radio');
  await field(page, 'Coordinates').fill('60,18  24,93');
}

test('acceptance 1: create first post', async ({ page, phone, api }) => {
  await phone.signIn();
  await phone.tap('Create first post');
  await fillInPost(page, phone);
  await phone.tap('Save');
  await phone.tap('Publish Reed bed', 'switch');
  await expect(
    page.getByRole('button', { name: 'Posts, 1 published' }),
  ).toBeVisible();
  expect(await api.list('posts')).toMatchObject([{ lat: 60.18, lng: 24.93 }]);

  await phone.tap('Park', 'tab');
  await phone.tap('Ecology', 'radio');
  await expect(page.getByRole('button', { name: /^Reed bed/ })).toBeVisible();
  await phone.tap('Map', 'tab');
  await expect(page.getByRole('heading', { name: 'Park Map' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Reed bed/ })).toBeVisible();
});

test('acceptance 2: unpublished post is hidden', async ({ page, phone }) => {
  await phone.signIn();
  await phone.tap('New post');
  await fillInPost(page, phone);
  await phone.tap('Save');
  await expect(
    page.getByRole('button', { name: 'Posts, 1 draft' }),
  ).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^Sign out/);

  await phone.tap('Park', 'tab');
  await expect(
    page.getByRole('heading', { name: 'No posts yet' }),
  ).toBeVisible();
  await expect(page.getByText('Reed bed')).toHaveCount(0);
});

test('acceptance 12: non-editor cannot write', async ({ page, phone, api }) => {
  phone.expectFailure('403');
  await phone.signIn('viewer');
  await phone.tap('New post');
  await fillInPost(page, phone);
  await phone.tap('Save');
  await expect(
    page.getByText('Not allowed: only editors can change the guide.'),
  ).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Reed bed');
  expect(await api.list('posts')).toEqual([]);
});

test('from an empty app to a published venue, seen from another zone', async ({
  page,
  phone,
  browser,
  baseURL,
}) => {
  await phone.signIn();
  await phone.tap('Street', 'tab');
  await phone.tap('Create first exhibition');
  await field(page, 'Name').fill('Lake Museum');
  await phone.tap('Museum', 'radio');
  await phone.tap('Pick on map');
  await page
    .frameLocator('iframe[title="Map of the park"]')
    .locator('.leaflet-container')
    .click({ button: 'right' });
  await expect(field(page, 'Coordinates')).toHaveValue(/^60\.1\d+, 24\.9\d+$/);
  await field(page, 'Opening hours').fill('Tue–Sun 10am–6pm');
  await expect(
    page.getByRole('listitem', { name: /Mon .*Closed/ }),
  ).toHaveCount(2);
  await pickWith(page, 'Add pictures', [
    picture('hall.png', 'teal'),
    picture('garden.png', 'olive'),
  ]);
  await phone.tap('Save');

  await phone.tap('More', 'tab');
  await phone.tap('Exhibitions, 1 draft');
  await phone.tap(/^Edit Lake Museum/);
  await phone.tap('Describe picture 2');
  await field(page, 'Alt text').fill('The sculpture garden');
  await phone.tap('Save');
  await phone.tap('Move picture 2 up');
  await expect(
    page.getByRole('button', {
      name: 'Describe picture 1: The sculpture garden',
    }),
  ).toBeVisible();
  await phone.tap('Published', 'switch');
  await phone.tap('Save');
  await expect(
    page.getByRole('button', { name: 'Exhibitions, 1 published' }),
  ).toBeVisible();

  // Tuesday morning in the park is still Monday in Honolulu.
  const visitor = await browser.newPage({
    ...phoneWindow,
    baseURL,
    timezoneId: 'Pacific/Honolulu',
  });
  await visitor.clock.setFixedTime('2027-02-09T09:30:00Z');
  await visitor.goto('/app/street/exhibitions');
  await visitor
    .getByRole('button', { name: /^Lake Museum.*Open until 18:00/ })
    .click();
  await expect(
    visitor.getByRole('listitem', { name: 'Today, Tue 9 Feb: 10:00–18:00' }),
  ).toBeVisible();
  const first = visitor.getByLabel(/The sculpture garden/).first();
  await expect(first).toBeInViewport();
  await expect(first.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await visitor.close();
});

test('a photo frame must be transparent, and a refused one is not left in the gallery', async ({
  page,
  phone,
  api,
}) => {
  phone.expectFailure('400');
  const { id } = await api.add('posts');
  await phone.signIn();
  await phone.open(`edit/posts/${id}`);
  await pickWith(page, 'Add a photo frame', [picture('solid.png', 'teal')]);
  await expect(
    page.getByText(/must be a PNG with a transparent part/),
  ).toBeVisible();
  await pickWith(page, 'Add a photo frame', [
    picture('clear.png', '#00808040'),
  ]);
  await expect(
    page.getByRole('button', { name: 'Delete frame 1' }),
  ).toBeVisible();
  const [post] = await api.list('posts');
  expect(await api.list('media')).toMatchObject([
    { id: post.photoFrameMediaId },
  ]);
  await phone.tap('Close');
  await expect(field(page, 'Title')).toHaveCount(0);
});

test('typed text survives Back, a reload and lost answers, and is saved once', async ({
  page,
  phone,
  api,
}) => {
  phone.expectFailure('(409|net::ERR_)');
  await phone.signIn();
  await phone.tap('New post');
  await fillInPost(page, phone);

  await page.goBack();
  await phone.tap('Keep editing');
  const asked = page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await page.evaluate(() => setTimeout(() => window.location.reload()));
  await asked;

  await page
    .context()
    .route('**/posts', route => route.fetch().then(() => route.abort()));
  await phone.tap('Save');
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await page.context().unrouteAll();
  await field(page, 'Text').fill('Warblers nest here.');
  await phone.tap('Save');
  await expect(
    page.getByRole('button', { name: 'Posts, 1 draft' }),
  ).toBeVisible();
  expect(await api.list('posts')).toMatchObject([
    { title: 'Reed bed', body: 'Warblers nest here.' },
  ]);
});
