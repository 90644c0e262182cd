import { disk, writeFile } from '@dr.pogodin/react-native-fs';
import '../testing/freshDevice';
import { files } from './files';

const download = (onProgress = () => {}) =>
  files.download('http://localhost/a.jpg', 'a.jpg', onProgress);

test('a whole download is listed under its name, and opens', async () => {
  const onProgress = jest.fn();
  const uri = await download(onProgress);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(await files.open('a.jpg')).toBe(uri);
  expect(await files.list()).toMatchObject([{ name: 'a.jpg', bytes: 1000 }]);
});

test.each([
  ['answered 404', { serve: () => null }],
  ['interrupted', { interrupted: true }],
])('a download that is %s fails and leaves nothing', async (cause, fault) => {
  Object.assign(disk, fault);
  await expect(download()).rejects.toThrow(cause);
  expect(disk.files.size).toBe(0);
});

test('a part left by a crash is listed, but not while it is being written', async () => {
  await writeFile('/caches/media/a.jpg.part', 'half');
  expect(await files.list()).toMatchObject([{ name: 'a.jpg.part' }]);
  expect(await files.open('a.jpg')).toBeNull();
  const [, meanwhile] = await Promise.all([download(), files.list()]);
  expect(meanwhile).toEqual([]);
});
