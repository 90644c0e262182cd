import { act, screen } from '@testing-library/react-native';
import { signOut } from '../lib/account';
import { queryClient } from '../lib/queryClient';
import { api, press, renderApp, settle, typeInto } from '../testing/renderApp';

const openConsole = (signedInAs = 'editor') =>
  renderApp('more/console', { signedInAs });

async function fillInPost() {
  typeInto('Title', 'Reed bed');
  await press('Ecology', 'radio');
  typeInto('Coordinates', '60,18  24,93');
}

test('acceptance 1: create first post', async () => {
  await openConsole();
  expect(screen.getByText('No posts yet')).toBeVisible();
  await press('Create first post');
  await fillInPost();
  await press('Published', 'switch');
  await press('Save');
  expect(api.content.all('posts')).toMatchObject([
    { title: 'Reed bed', lat: 60.18, lng: 24.93, published: true },
  ]);

  await press('Park', 'tab');
  await press('Ecology', 'radio');
  expect(
    await screen.findByRole('button', { name: /^Reed bed/ }),
  ).toBeVisible();
  await press('Map', 'tab');
  expect(
    await screen.findByRole('button', { name: /^Reed bed/ }),
  ).toBeVisible();
});

test('acceptance 2: unpublished post is hidden', async () => {
  api.add('posts', { title: 'Reed bed' });
  await openConsole();
  await press('Posts, 1 published');
  await press('Publish Reed bed', 'switch');
  expect(screen.getByText('Draft')).toBeVisible();

  await act(signOut);
  await press('Park', 'tab');
  expect(await screen.findByText('No posts yet')).toBeVisible();
  expect(
    screen.queryByRole('button', { name: 'Create first post' }),
  ).toBeNull();
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(
    'Reed bed',
  );
});

test('acceptance 12: non-editor cannot write', async () => {
  await openConsole('viewer');
  await press('New post');
  await fillInPost();
  await press('Save');

  expect(api.calls).toContain('POST /posts');
  expect(api.content.all('posts')).toEqual([]);
  expect(
    screen.getByText('Not allowed: only editors can change the guide.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Reed bed');
});

test('a publish toggle that fails goes back, and says why', async () => {
  api.add('posts', { title: 'Reed bed' });
  await openConsole();
  await press(/^Posts/);
  api.switches.offline = true;
  await press('Publish Reed bed', 'switch');
  expect(
    screen.getByRole('switch', { name: 'Publish Reed bed' }),
  ).toBeChecked();
  expect(screen.getByText(/Can't reach the park's server/)).toBeVisible();
});

test('says when a published record is hidden by its parent', async () => {
  const { id } = api.add('buildings', { name: 'Mall', published: false });
  api.add('shops', { buildingId: id });
  await openConsole();
  await press(/^Shops/);
  expect(screen.getByText('Hidden until Mall is published')).toBeVisible();
});

test('draws only a screenful of 3,000 records, and finds any of them', async () => {
  for (let number = 1; number <= 3000; number++) {
    api.add('facilities', {
      name: `Töölö ${number}`,
      published: number !== 1234,
    });
  }
  await openConsole();
  await press('Facilities, 2999 published · 1 draft');
  expect(screen.getByText('Töölö 2')).toBeVisible();
  expect(screen.getAllByRole('switch').length).toBeLessThan(40);

  typeInto('Search all records', 'toolo 2999');
  expect(await screen.findByText('Töölö 2999')).toBeVisible();
  typeInto('Search all records', 'draft');
  expect(await screen.findByText('Töölö 1234')).toBeVisible();
  typeInto('Search all records', 'zebra');
  await settle();
  expect(screen.getByText('Nothing matches')).toBeVisible();
});

describe('deleting', () => {
  function addGame() {
    const postId = api.add('posts').id;
    api.add('media', { postId });
    const modelMediaId = api.add('media', { postId, kind: 'model' }).id;
    return api.add('ar-games', { postId, modelMediaId });
  }

  test('asks first, and says what goes with a post', async () => {
    await renderApp(`edit/posts/${addGame().postId}`, { signedInAs: 'editor' });
    await press('Delete post');
    expect(
      screen.getByText(/also deletes its 2 media files and its 1 AR game/),
    ).toBeVisible();
    await press('Cancel');
    expect(api.content.all('posts')).toHaveLength(1);

    typeInto('Title', 'Changed');
    await press('Delete post');
    await press('Delete');
    expect(['posts', 'media', 'ar-games'].flatMap(api.content.all)).toEqual([]);
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('a model that a game uses stays', async () => {
    await renderApp(`edit/media/${addGame().modelMediaId}`, {
      signedInAs: 'editor',
    });
    await press('Delete file');
    await press('Delete');
    expect(screen.getByText(/game.*uses/)).toBeVisible();
    expect(api.content.all('media')).toHaveLength(2);
  });
});
