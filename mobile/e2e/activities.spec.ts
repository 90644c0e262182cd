import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { frameOf, LAWN, qrPicture } from './support/camera';
import { expect, test } from './support/journey';
import { findPixels } from './support/pixels';

const isLawn = (r, g, b) => Math.hypot(r - LAWN.r, g - LAWN.g, b - LAWN.b) < 30;
const isMagenta = (r, g, b) => r > 200 && g < 60 && b > 200;
const isInk = (r, g, b) => r + g + b < 20;
const isFox = (r, g, b) => r > 150 && r > g + 30 && g > b + 30;

async function addPhotoZone(api) {
  const { id } = await api.add('posts', { title: 'Pier' });
  const frame = sharp({
    create: { width: 480, height: 680, channels: 4, background: 'transparent' },
  }).extend({
    top: 60,
    bottom: 60,
    left: 60,
    right: 60,
    background: 'magenta',
  });
  const media = await api.upload({ postId: id }, await frame.png().toBuffer());
  return api.call('PATCH', `/posts/${id}`, { photoFrameMediaId: media.id });
}

test('a saved photo has both camera and frame pixels', async ({
  page,
  api,
  phone,
}) => {
  await phone.open(`park/posts/${(await addPhotoZone(api)).id}`);
  await phone.tap(/^Photo Zone/);
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime > 0,
  );
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('Capture'),
  ]);

  const photo = await saved.path();
  expect((await findPixels(photo, isMagenta)).share).toBeCloseTo(0.32, 1);
  expect((await findPixels(photo, isLawn)).share).toBeCloseTo(0.68, 1);
});

test('with the camera denied, Photo Zone returns to the post', async ({
  page,
  context,
  api,
  phone,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(['geolocation']);
  await phone.open(`park/posts/${(await addPhotoZone(api)).id}`);
  await phone.tap(/^Photo Zone/);
  await expect(page.getByText(/needs the camera/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pier' })).toBeVisible();
});

test('a game is played to its score, with the fox drawn on the marker', async ({
  page,
  api,
  phone,
}) => {
  test.skip(!process.env.REFERENCE_DATA, 'Needs REFERENCE_DATA');
  const { id: postId, markerCode } = await api.add('posts');
  const model = await api.upload(
    { postId },
    await readFile(path.join(process.env.REFERENCE_DATA, 'models/Fox.glb')),
  );
  await api.add('ar-games', {
    postId,
    modelMediaId: model.id,
    targetCount: 5,
    timeLimitSec: 30,
  });
  await phone.film(
    await frameOf({ input: await qrPicture(markerCode), left: 130, top: 400 }),
  );
  await phone.open(`park/posts/${postId}`);
  await phone.tap(/^Play AR game/);

  await expect(page.getByRole('button', { name: /^Target/ })).toHaveCount(5, {
    timeout: 90_000,
  });
  for (const number of [1, 2, 1]) {
    await phone.tap(`Target ${number}`);
  }
  await expect(page.getByText("Time's up! You scored 3 points")).toBeVisible({
    timeout: 60_000,
  });

  const scene = page.getByTitle("The game's 3D model");
  const clip = await scene.boundingBox();
  const fox = await findPixels(await page.screenshot({ clip }), isFox);
  await scene.evaluate(frame => frame.remove());
  const marker = await findPixels(await page.screenshot({ clip }), isInk);
  expect(fox.share).toBeGreaterThan(0.005);
  expect(Math.hypot(fox.x - marker.x, fox.y - marker.y)).toBeLessThan(0.08);
});

test.describe('in the sample park', () => {
  test.use({ sample: true });

  test('the video plays, and plays again offline', async ({
    page,
    api,
    phone,
  }) => {
    const { postId } = (await api.list('media')).find(
      ({ kind }) => kind === 'video',
    );
    const playedSec = () =>
      page.locator('video').evaluate(video => video.currentTime);
    await phone.open(`park/posts/${postId}`);
    await phone.tap(/^Play video/);
    await expect.poll(playedSec).toBeGreaterThan(0.5);

    await phone.goOffline();
    await page.reload();
    await phone.tap(/^Play video/);
    await expect.poll(playedSec).toBeGreaterThan(0.5);
  });
});
