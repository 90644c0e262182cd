import { MB } from '@park-guide/core';
import { screen } from '@testing-library/react-native';
import { indexMedia } from '../../../lib/media';
import { willPick, willPickDocument } from '../../../testing/fakeUploads';
import {
  api,
  press,
  renderApp,
  settle,
  typeInto,
} from '../../../testing/renderApp';

const files = () => api.content.all('media');
const uploadCalls = () => api.calls.filter(call => call === 'POST /media');

async function openPost(...media) {
  const post = api.add('posts');
  const ids = media.map(
    values => api.add('media', { postId: post.id, ...values }).id,
  );
  await renderApp(`edit/posts/${post.id}`, { signedInAs: 'editor' });
  return { post, ids };
}

test('files picked for a new post go up when it is saved', async () => {
  await renderApp('edit/posts', { signedInAs: 'editor' });
  willPick('reeds.jpg', 'pier.jpg');
  await press('Add pictures');
  willPick({ fileName: 'tour.mp4', type: 'video/mp4', duration: 600 });
  await press('Add a video');
  willPick({ fileName: 'frame.png', type: 'image/png' });
  await press('Add a photo frame');
  expect(screen.getAllByText('Uploads when you save')).toHaveLength(4);

  typeInto('Title', 'Reed bed');
  typeInto('Coordinates', '60.18, 24.93');
  await press('Play', 'radio');
  await press('Save');
  await settle();
  const [post] = api.content.all('posts');
  expect(files()).toMatchObject(
    ['image', 'image', 'video', 'image'].map(kind => ({
      kind,
      postId: post.id,
    })),
  );
  expect(post.photoFrameMediaId).toBe(files()[3].id);
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('an upload shows its progress, holds the form open and can be cancelled', async () => {
  await openPost();
  api.switches.delayMs = 5000;
  willPick('reeds.jpg', 'pier.jpg');
  await press('Add pictures');
  expect(
    screen.getByRole('progressbar', { name: 'reeds.jpg', value: { now: 50 } }),
  ).toBeVisible();
  await press('Close');
  await press('Keep editing');

  await press('Cancel reeds.jpg');
  expect(screen.getByRole('progressbar', { name: 'pier.jpg' })).toBeVisible();
  await settle(11_000);
  expect(files()).toHaveLength(1);
  expect(uploadCalls()).toHaveLength(2);
});

test('a file over a limit is refused before it is sent, and the others go on', async () => {
  await openPost();
  willPick(
    { fileName: 'huge.jpg', fileSize: 10 * MB + 1 },
    { fileName: 'fits.jpg', fileSize: 10 * MB },
  );
  await press('Add pictures');
  willPick({ fileName: 'long.mp4', type: 'video/mp4', duration: 601 });
  await press('Add a video');
  expect(
    screen.getByText('This image is 10.1 MB. The limit is 10 MB.'),
  ).toBeVisible();
  expect(
    screen.getByText('This video is longer than 10 minutes.'),
  ).toBeVisible();
  expect(uploadCalls()).toHaveLength(1);
});

test("the server's 413 is shown, with no offer to try again", async () => {
  await openPost();
  api.switches.tooLarge = true;
  willPick('reeds.jpg');
  await press('Add pictures');
  expect(screen.getByText(/over the size limit/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /again/ })).toBeNull();
});

test('a stalled upload gives up after its one retry', async () => {
  await openPost();
  api.switches.delayMs = 60_000;
  willPick('reeds.jpg');
  await press('Add pictures');
  await settle(30_000);
  expect(screen.getByText(/Can't reach the park's server/)).toBeVisible();
  expect(uploadCalls()).toHaveLength(2);
});

test('trying again after a lost answer stores the file once', async () => {
  await openPost();
  api.switches.answersToLose = 2;
  willPick('reeds.jpg');
  await press('Add pictures');
  api.accounts.expire();
  await press('Try reeds.jpg again');
  expect(files()).toHaveLength(1);
  expect(
    screen.getByRole('button', { name: 'Describe picture 1' }),
  ).toBeVisible();
});

test('pictures are reordered, described, made the cover and deleted under a half-edited form', async () => {
  const {
    post,
    ids: [a, b, c],
  } = await openPost({ sortOrder: 0 }, { sortOrder: 0 }, { sortOrder: 0 });
  const order = () =>
    indexMedia(files())
      .of(post.id)
      .map(({ id }) => id);
  typeInto('Title', 'Half-edited');

  await press('Move picture 3 up');
  expect(order()).toEqual([a, c, b]);
  await press('Move picture 1 down');
  expect(order()).toEqual([c, a, b]);
  await press('Make picture 3 the cover');
  await press('Describe picture 2');
  typeInto('Alt text', 'Reeds at dawn');
  await press('Save');
  expect(screen.getByText('Reeds at dawn')).toBeVisible();
  await press('Delete picture 1');
  await press('Delete');
  expect(order()).toEqual([a, b]);

  await press('Save');
  expect(api.content.all('posts')).toMatchObject([
    { title: 'Half-edited', coverMediaId: b },
  ]);
});

test("a game's model comes through the documents picker", async () => {
  const { post } = await openPost();
  await press('AR game, None yet');
  await press('Upload a model');
  expect(uploadCalls()).toEqual([]);

  willPickDocument('fox.glb');
  await press('Upload a model');
  typeInto('Targets', '21');
  await press('Save');
  expect(screen.getByText('Targets must be between 1 and 20')).toBeVisible();
  typeInto('Targets', '5');
  await press('Save');
  expect(api.content.all('ar-games')).toMatchObject([
    {
      postId: post.id,
      modelMediaId: files()[0].id,
      targetCount: 5,
      timeLimitSec: 60,
    },
  ]);
});

test('the media list adds a file to the exhibition that is chosen', async () => {
  const { id } = api.add('exhibitions');
  await renderApp('edit/media', { signedInAs: 'editor' });
  await press('Exhibition', 'tab');
  await press(/^Exhibition:/);
  await press(/^Lake Museum/);
  willPick('hall.jpg');
  await press('Add pictures');
  expect(files()).toMatchObject([{ exhibitionId: id, postId: null }]);
});
