import type * as Fs from '@dr.pogodin/react-native-fs';

export const CachesDirectoryPath = '/caches';
export const TemporaryDirectoryPath = '/temporary';
export const MainBundlePath = '/bundle';

const fresh = () => ({
  /** By path. Android's assets lie under `/bundle`, as iOS's do. */
  files: new Map(),
  folders: new Set(),
  /** Every address fetched. */
  downloads: [],
  /** What the server sends for an address: a size in bytes, the bytes, or null for a 404. */
  serve: _url => 1000,
  /** Downloads break off as on iOS, where the promise then never settles. */
  interrupted: false,
});

export const disk = fresh();
afterEach(() => {
  Object.assign(disk, fresh());
});

const bare = path => path.replace(/^file:\/\//, '');

function fileAt(path) {
  if (!disk.files.has(bare(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return disk.files.get(bare(path));
}

function store(path, content) {
  const size = content.length ?? content;
  disk.files.set(bare(path), { content, size, mtime: new Date() });
  return size;
}

const inside = folder =>
  [...disk.files.keys()].filter(path => path.startsWith(`${folder}/`));

export const exists: typeof Fs.exists = async path =>
  disk.files.has(bare(path)) || disk.folders.has(bare(path));

export const mkdir: typeof Fs.mkdir = async path => {
  disk.folders.add(bare(path));
};

export const readDir: typeof Fs.readDir = async folder => {
  if (!disk.folders.has(folder)) {
    throw new Error('Folder does not exist');
  }
  return inside(folder).map(path => ({
    ...fileAt(path),
    path,
    name: path.slice(folder.length + 1),
  }));
};

export const readFile: typeof Fs.readFile = async (path, encoding = 'utf8') => {
  const { content } = fileAt(path);
  return (
    typeof content === 'number' ? Buffer.alloc(content) : content
  ).toString(encoding);
};

export const readFileAssets: typeof Fs.readFileAssets = (path, encoding) =>
  readFile(`${MainBundlePath}/${path}`, encoding);

export const writeFile: typeof Fs.writeFile = async (path, text, encoding) => {
  store(path, Buffer.from(text, encoding));
};

export const touch: typeof Fs.touch = async (path, mtime) => {
  fileAt(path).mtime = mtime;
};

export const unlink: typeof Fs.unlink = async path => {
  fileAt(path);
  disk.files.delete(bare(path));
};

export const moveFile: typeof Fs.moveFile = async (from, to) => {
  if (disk.files.has(bare(to))) {
    throw new Error('An item with the same name already exists');
  }
  disk.files.set(bare(to), fileAt(from));
  disk.files.delete(bare(from));
};

async function download({ fromUrl, toFile, progress, resumable }, jobId) {
  // Shares the fake API's airplane mode and delay, without adding to its calls.
  const { offline, delayMs } = require('../../src/testing/freshDevice').api
    .switches;
  if (offline) {
    throw new Error('The Internet connection appears to be offline.');
  }
  const content = disk.serve(fromUrl);
  if (content === null) {
    return { jobId, statusCode: 404, bytesWritten: 0 };
  }
  const contentLength = content.length ?? content;
  await Promise.resolve();
  progress?.({ jobId, contentLength, bytesWritten: contentLength / 2 });
  if (disk.interrupted) {
    resumable?.({ jobId });
    return new Promise(() => {});
  }
  if (delayMs) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
  return { jobId, statusCode: 200, bytesWritten: store(toFile, content) };
}

export const downloadFile: typeof Fs.downloadFile = options => {
  const jobId = disk.downloads.push(options.fromUrl);
  return { jobId, promise: download(options, jobId) };
};
