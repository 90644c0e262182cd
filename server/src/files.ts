import { open } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { codeOf } from './errors';

export const unlessGone = (error: unknown) =>
  codeOf(error) === 'ENOENT' ? undefined : Promise.reject(error);

async function flushOne(file: string) {
  const handle = await open(file);
  await handle.sync().finally(() => handle.close());
}

/** Makes the named files, or else the folder's list of files, outlast a power cut. */
export async function flush(dir: string, names = ['.']) {
  // Windows syncs neither folders nor files that are open for reading.
  if (process.platform !== 'win32') {
    const inTurn = pLimit(16);
    await Promise.all(
      names.map(name => inTurn(flushOne, path.join(dir, name))),
    );
  }
}
