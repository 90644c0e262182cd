import { readFile } from 'node:fs/promises';
import { MARKER_DESIGNS, UNKNOWN_MARKER } from '@park-guide/core';
import sharp from 'sharp';
import { frameOf, LAWN } from './support/camera';
import { expect, test } from './support/journey';

async function share(page, name) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  return readFile(await (await download).path());
}

/** Holds a print up to the camera: small, askew and a little out of focus. */
async function scan(phone, print) {
  const input = await sharp(print)
    .resize(260)
    .rotate(12, { background: LAWN })
    .blur(1)
    .png()
    .toBuffer();
  await phone.film(await frameOf({ input }));
  await phone.open('ar');
}

for (const design of MARKER_DESIGNS) {
  test(`the shared ${design} marker opens its post`, async ({
    page,
    phone,
    api,
  }) => {
    const { id } = await api.add('posts', {
      title: 'The long boardwalk through the reed beds of the northern bay',
    });
    const { markerCode } = await api.call('POST', `/posts/${id}/marker`, {
      design,
    });
    await phone.signIn();
    await phone.open(`markers/${id}`);
    await scan(phone, await share(page, 'Share as image'));
    await expect(page).toHaveURL(new RegExp(`/posts/${id}`));
    expect(await api.list('posts')).toMatchObject([{ markerCode }]);
  });
}

test('acceptance 6: replaced marker', async ({ page, phone, api }) => {
  const { id } = await api.add('posts', { title: 'Fish area' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.signIn();
  await phone.tap(/^Posts, 1/);
  await phone.tap('Marker of Fish area');
  const old = await share(page, 'Share as image');
  await phone.tap('Leaf', 'radio');
  await phone.tap('Issue a new code');
  await expect(page.getByRole('radio', { name: 'Leaf' })).toBeChecked();
  const fresh = await share(page, 'Share as image');

  phone.expectFailure('404');
  await scan(phone, old);
  await expect(page.getByText(UNKNOWN_MARKER)).toBeVisible();
  await scan(phone, fresh);
  await expect(page).toHaveURL(new RegExp(`/posts/${id}`));
});

test('each marker on the printable sheet opens its own post', async ({
  page,
  phone,
  api,
}) => {
  const posts = [];
  for (const title of ['Bridge', 'Hill', 'Pier']) {
    posts.push(await api.add('posts', { title }));
  }
  await phone.signIn();
  await phone.tap('Print markers');
  const pdf = (await share(page, 'Share as PDF')).toString('latin1');
  const jpegs = [...pdf.matchAll(/DCTDecode.*?stream\n(.*?)\nendstream/gs)];
  expect(jpegs).toHaveLength(posts.length);

  for (const [index, [, jpeg]] of jpegs.entries()) {
    await scan(phone, Buffer.from(jpeg, 'latin1'));
    await expect(page).toHaveURL(new RegExp(`/posts/${posts[index].id}`));
  }
});
