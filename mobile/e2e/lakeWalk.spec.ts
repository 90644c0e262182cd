import { formatDistance, sightsFrom, travel } from '@park-guide/core';
import sharp from 'sharp';
import { frameOf, LAWN, qrPicture } from './support/camera';
import { expect, test } from './support/journey';
import { centreOf, labelOf, overlappingLabels } from './support/labels';

test.use({ sample: true });

/** A marker as a walker's camera catches it: from the side, askew and out of focus. */
async function glimpseOf(code) {
  const slanted = await sharp(await qrPicture(code, 340))
    .affine([0.75, 0.12, 0.05, 1], { background: LAWN })
    .toBuffer();
  return frameOf({
    input: await sharp(slanted)
      .rotate(24, { background: LAWN })
      .blur(2.5)
      .toBuffer(),
  });
}

for (const signal of ['online', 'offline']) {
  test(`a walk round the lake, ${signal}`, async ({ page, api, phone }) => {
    const { centre } = await api.call('GET', '/park');
    const posts = await api.call('GET', '/posts');
    const track = sightsFrom(centre, posts)
      .sort((a, b) => a.bearingDeg - b.bearingDeg)
      .filter((_, index) => index % 2 === 0)
      .map(({ post, bearingDeg }) => travel(post, bearingDeg, 40));
    const expectOpened = post =>
      expect(
        page.getByRole('heading', { name: post.title, exact: true }),
      ).toBeVisible();

    await phone.moveTo(track[0]);
    await phone.face(0);
    await phone.open('ar');
    await expect(page.getByRole('img', { name: /^Radar/ })).toBeVisible();
    if (signal === 'offline') {
      await phone.goOffline();
      await page.reload();
      await expect(page.getByText(/last updated/)).toBeVisible();
    }

    let next;
    for (const place of track) {
      next = sightsFrom(place, posts).find(({ metres }) => metres > 30);
      const label = labelOf(page, next.post.title);
      await phone.moveTo(place);
      await phone.face(next.bearingDeg + 90);
      await expect(label).toBeHidden();
      await expect(
        page.getByRole('button', { name: `Turn left for ${next.post.title}` }),
      ).toBeVisible();

      await phone.face(next.bearingDeg);
      await expect.poll(() => centreOf(label)).toBeCloseTo(195, -1);
      await expect(label).toContainText(formatDistance(next.metres));
      expect(await overlappingLabels(page)).toEqual([]);
    }

    await labelOf(page, next.post.title).click();
    await expectOpened(next.post);

    const marked = posts.find(({ id }) => id !== next.post.id);
    await phone.film(await glimpseOf(marked.markerCode));
    await phone.tap('Back');
    await expectOpened(marked);
  });
}
