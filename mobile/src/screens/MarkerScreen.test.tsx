import { readFile } from '@dr.pogodin/react-native-fs';
import { UNKNOWN_MARKER } from '@park-guide/core';
import { act, screen } from '@testing-library/react-native';
import Share from 'react-native-share';
import { fakeCamera } from 'react-native-vision-camera';
import { api, press, renderApp, settle } from '../testing/renderApp';

const storedPost = () => api.content.all('posts')[0];

async function openMarker() {
  const post = api.add('posts', { body: 'Perch and pike.' });
  await renderApp(`markers/${post.id}`, { signedInAs: 'editor' });
  return post;
}

test('acceptance 6: replaced marker', async () => {
  const { markerCode: old } = await openMarker();
  await press('Replace marker');
  await press('Issue a new code');
  expect(screen.getByText(storedPost().markerCode)).toBeVisible();
  await press('Back');
  await settle(1000);

  act(() => fakeCamera.show(old));
  expect(await screen.findByText(UNKNOWN_MARKER)).toBeVisible();
  await settle(1000);
  act(() => fakeCamera.show(storedPost().markerCode));
  expect(await screen.findByText('Perch and pike.')).toBeVisible();
});

test('a new design warns about printed copies, and only then issues a code', async () => {
  const post = await openMarker();
  await press('Wave', 'radio');
  expect(
    screen.getByText(
      new RegExp(`printed copy of ${post.markerCode} will stop working`),
    ),
  ).toBeVisible();
  await press('Cancel');
  expect(storedPost()).toEqual(post);

  await press('Wave', 'radio');
  await press('Issue a new code');
  expect(screen.getByRole('radio', { name: 'Wave' })).toBeChecked();
  expect(storedPost().markerCode).not.toBe(post.markerCode);
});

test('sharing hands over an image file and keeps the code', async () => {
  const post = await openMarker();
  await press('Share as image');
  await press('Share as image');
  const shared = {
    url: expect.stringMatching(`^file:///.*/marker-${post.markerCode}.png$`),
    type: 'image/png',
  };
  expect(Share.open.mock.calls).toMatchObject([[shared], [shared]]);
  expect(storedPost()).toEqual(post);
});

test('the sheet is one PDF with every chosen marker, four to a page', async () => {
  [...'ABCDEF'].forEach(title =>
    api.add('posts', { title, published: title !== 'F' }),
  );
  await renderApp('markers', { signedInAs: 'editor' });
  expect(screen.getByText('6 markers on 2 pages')).toBeVisible();
  await press('Include drafts', 'switch');
  await press('Share as PDF');
  await screen.findByText('5 markers on 2 pages');

  const [[{ url, type }]] = Share.open.mock.calls;
  const pdf = atob(await readFile(url.replace('file://', ''), 'base64'));
  expect(type).toBe('application/pdf');
  expect(pdf.match(/\/Width 900 \/Height 1200/g)).toHaveLength(5);
  expect(pdf).toContain('/Count 2');
  const offsets = [...pdf.matchAll(/(\d{10}) 00000 n/g)].map(([, offset]) =>
    Number(offset),
  );
  expect(offsets.map(offset => parseInt(pdf.slice(offset), 10))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
  ]);
});
