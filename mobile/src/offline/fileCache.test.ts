import { disk } from '@dr.pogodin/react-native-fs';
import { MB } from '@park-guide/core';
import { act, renderHook } from '@testing-library/react-native';
import { refreshPublished } from '../lib/lists';
import { api, renderApp, settle } from '../testing/renderApp';
import {
  checkFile,
  clearFileCache,
  entryOf,
  fetchFile,
  readCachedBase64,
  remoteUri,
  syncFiles,
} from './fileCache';
import { useCachedFile } from './useCachedFile';

const stored = () =>
  [...disk.files.keys()].map(path => path.replace(/.*_/, '')).sort();

async function watch(url, download = true) {
  const { result } = renderHook(() => useCachedFile(url, { download }));
  await settle();
  await settle();
  return result;
}

beforeEach(clearFileCache);

test('a file is fetched once for all who ask, with progress', async () => {
  api.switches.delayMs = 1000;
  disk.serve = () => Buffer.from('glTF');
  const [first, second] = [
    await watch('/files/a.glb'),
    await watch('/files/a.glb'),
  ];
  expect(first.current).toMatchObject({ state: 'downloading', progress: 0.5 });

  await settle(1000);
  expect(await readCachedBase64(second.current.uri)).toBe(btoa('glTF'));
  expect(disk.downloads).toHaveLength(1);
});

test('a file stored before a restart is found with no network', async () => {
  disk.files.set('/caches/media/_files_old.jpg', { size: 1000 });
  api.switches.offline = true;
  expect((await watch('/files/old.jpg')).current).toMatchObject({
    state: 'ready',
    uri: 'file:///caches/media/_files_old.jpg',
  });
});

test('a video is not fetched until it is asked for', async () => {
  expect((await watch('/files/a.mp4', false)).current.state).toBe('absent');
  expect(disk.downloads).toEqual([]);
});

test('a draft is shown from the server and never stored', async () => {
  const url = '/files/a.jpg?signature=abc';
  expect((await watch(url)).current.uri).toBe(remoteUri(url));
  expect(disk.downloads).toEqual([]);
});

test.each([
  ['a refusal', { serve: () => null }],
  ['a signal lost midway', { interrupted: true }],
])('%s stores nothing, and can be tried again', async (_, trouble) => {
  const { serve } = disk;
  Object.assign(disk, trouble);
  const file = await watch('/files/a.mp4');
  expect(file.current.state).toBe('failed');
  expect(stored()).toEqual([]);

  Object.assign(disk, { serve, interrupted: false });
  act(file.current.retry);
  await settle();
  expect(stored()).toEqual(['a.mp4']);
});

test('over the cap, the file unused for longest goes, but not a cover', async () => {
  await syncFiles(['/files/cover.jpg'], ['/files/cover.jpg']);
  disk.serve = () => 150 * MB;
  for (const step of [
    () => fetchFile('/files/a.mp4'),
    () => fetchFile('/files/b.mp4'),
    () => checkFile('/files/a.mp4'),
    () => fetchFile('/files/c.mp4'),
  ]) {
    await settle();
    await step();
  }
  expect(stored()).toEqual(['a.mp4', 'c.mp4', 'cover.jpg']);
});

test('a file that the system took back is fetched again', async () => {
  await fetchFile('/files/a.jpg');
  disk.files.clear();
  await watch('/files/a.jpg');
  expect(stored()).toEqual(['a.jpg']);
});

test('a file unpublished while it downloads is not kept', async () => {
  api.switches.delayMs = 1000;
  void fetchFile('/files/a.mp4');
  await syncFiles([], []);
  await settle(2000);
  expect(stored()).toEqual([]);
  expect(entryOf('/files/a.mp4').get().uri).toBeNull();
});

test('covers are fetched at launch, and go with their venue at the next refresh', async () => {
  const { id } = api.add('exhibitions');
  const [, cover] = [2, 1].map(sortOrder =>
    api.add('media', { exhibitionId: id, sortOrder }),
  );
  await renderApp('more');
  await settle();
  expect(stored()).toEqual([`${cover.id}-thumb.jpg`]);

  api.content.update('exhibitions', id, { published: false });
  void refreshPublished();
  await settle();
  await settle();
  expect(stored()).toEqual([]);
});
