import { Buffer } from 'node:buffer';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  api,
  press,
  renderApp,
  restartApp,
  settle,
} from '../testing/renderApp';
import { listQuery } from './lists';
import { queryClient } from './queryClient';

const storage = createAsyncStorage('lists');
const { setMany, getItem } = storage;
afterEach(() => Object.assign(storage, { setMany, getItem }));

test('load, fail a refresh, restart offline: the cards are still there, with their age', async () => {
  api.add('posts', { title: 'Fish area' });
  await renderApp('park');
  expect(screen.queryByText(/last updated/)).toBeNull();

  api.switches.offline = true;
  await settle(5 * 60_000);
  await restartApp('park');
  expect(screen.getByText('Fish area')).toBeVisible();
  expect(
    screen.getByText('Offline · last updated today 12:00 park time'),
  ).toBeVisible();

  api.switches.offline = false;
  await settle(30_000);
  expect(screen.queryByText(/last updated/)).toBeNull();
});

test('stored content shows at once on a network that never answers, on a screen never opened', async () => {
  api.add('posts', { title: 'Fish area' });
  await renderApp('more');
  api.switches.delayMs = 3_600_000;
  await restartApp('park');
  expect(screen.getByText('Fish area')).toBeVisible();
});

test('a launch asks once what has changed, and fetches only that', async () => {
  await renderApp('park');
  api.calls.length = 0;
  await restartApp('park');
  expect(api.calls).toEqual(['GET /etags']);

  api.add('posts', { title: 'Fish area' });
  api.calls.length = 0;
  await restartApp('park');
  expect(api.calls).toEqual(['GET /etags', 'GET /posts']);
  expect(screen.getByText('Fish area')).toBeVisible();
});

test("loading, can't load and empty are three screens", async () => {
  Object.assign(api.switches, { delayMs: 1000, offline: true });
  await renderApp('park');
  expect(screen.getByText('Loading posts…')).toBeVisible();
  await settle(2000);
  expect(screen.getByText("Can't load posts")).toBeVisible();
  Object.assign(api.switches, { delayMs: 0, offline: false });
  await press('Try again');
  expect(screen.getByText('No posts yet')).toBeVisible();
});

test('200 posts of 4,000 Korean characters are restored from a store that refuses rows over 2 MB', async () => {
  storage.setMany = async rows => {
    if (Object.values(rows).some(row => Buffer.byteLength(row) > 2 * 2 ** 20)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    await setMany(rows);
  };
  const posts = Array.from({ length: 200 }, () =>
    api.add('posts', { body: '호수공🌲'.repeat(1000) }),
  );
  await renderApp('more');
  api.switches.offline = true;
  await restartApp('more');
  expect(queryClient.getQueryData(listQuery('posts').queryKey).value).toEqual(
    posts,
  );
});

test('a list stored in format 1 opens', async () => {
  const json =
    '[{"id":"a","category":"transport","title":"Trams","body":"","linkLabel":null,"linkUrl":null,"published":true,"updatedAt":"2027-01-06T10:00:00.000Z"}]';
  await storage.setItem(
    'smart-items',
    JSON.stringify({
      format: 1,
      key: 'smart-items',
      json,
      fetchedAt: '2027-01-06T20:00:00.000Z',
      etag: null,
      morePieces: 0,
    }),
  );
  api.switches.offline = true;
  await renderApp('more/services');
  expect(screen.getByText('Trams')).toBeVisible();
  expect(screen.getByText(/last updated Wed 6 Jan/)).toBeVisible();
});

test.each([
  ['cut short', () => storage.setItem('posts', '{"format":1,"js')],
  [
    'of the wrong shape',
    async () =>
      storage.setItem(
        'posts',
        JSON.stringify({
          ...JSON.parse(await getItem('posts')),
          json: '[{"title":7}]',
        }),
      ),
  ],
  [
    'unreadable and full',
    () => {
      storage.getItem = storage.setMany = () =>
        Promise.reject(new Error('SQLITE_FULL'));
    },
  ],
])('the app starts with a cache that is %s', async (_, damage) => {
  api.add('posts', { title: 'Fish area' });
  await renderApp('more');
  await damage();
  await restartApp('park');
  expect(screen.getByText('Fish area')).toBeVisible();
});
