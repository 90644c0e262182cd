import * as fs from '@dr.pogodin/react-native-fs';
import type { Files } from './files.types';

const FOLDER = `${fs.CachesDirectoryPath}/media`;
const pathOf = (name: string) => `${FOLDER}/${name}`;

/** Downloads under way. Any other `.part` is left from a crash, and is listed so that it gets pruned. */
const arriving = new Set<string>();

const fetchTo = (
  fromUrl: string,
  toFile: string,
  onProgress: (share: number) => void,
) =>
  new Promise<fs.DownloadResultT>((resolve, reject) => {
    fs.downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      connectionTimeout: 15_000,
      progressInterval: 250,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
      // When the signal drops midway, iOS calls this and never settles the promise.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(resolve, reject);
  });

export const files: Files = {
  async list() {
    await fs.mkdir(FOLDER);
    return (await fs.readDir(FOLDER))
      .filter(({ name }) => !arriving.has(name))
      .map(({ name, size, mtime }) => ({
        name,
        bytes: size,
        usedMs: mtime?.getTime() ?? 0,
      }));
  },

  async open(name) {
    if (!(await fs.exists(pathOf(name)))) {
      return null;
    }
    fs.touch(pathOf(name), new Date()).catch(() => {});
    return `file://${pathOf(name)}`;
  },

  async download(url, name, onProgress) {
    // Android writes as the bytes come, so the file takes its name only once it is whole.
    const part = `${name}.part`;
    arriving.add(part);
    try {
      await fs.mkdir(FOLDER);
      const { statusCode } = await fetchTo(url, pathOf(part), onProgress);
      if (statusCode !== 200) {
        throw new Error(`The server answered ${statusCode}`);
      }
      await fs.moveFile(pathOf(part), pathOf(name));
      return `file://${pathOf(name)}`;
    } catch (error) {
      await fs.unlink(pathOf(part)).catch(() => {});
      throw error;
    } finally {
      arriving.delete(part);
    }
  },

  remove: name => fs.unlink(pathOf(name)),
  readBase64: uri => fs.readFile(uri, 'base64'),
};
