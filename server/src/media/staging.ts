import { existsSync } from 'node:fs';
import {
  appendFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  utimes,
} from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { flush, unlessGone } from '../files';
import { isFileName, nameOf, urlOf } from './names';

/** A database, and the folder that holds the files of its media rows. */
export interface MediaStore {
  db: Pick<Database, 'transaction'>;
  config: Pick<Config, 'mediaDir'>;
}

export interface Staging {
  /** A scratch folder on the media folder's disk. */
  dir: string;
  /** Moves flushed files from `dir` to the media folder. Call it before their rows commit. */
  place(names: string[]): Promise<void>;
}

/** Lists the files that have left the folder, for whoever clears up after a crash. */
const JOURNAL = 'placed';
const HEARTBEAT_MS = 30_000;
export const ABANDONED_AFTER_MS = 10 * 60_000;

const stagingRoot = ({ config }: MediaStore) =>
  path.join(config.mediaDir, 'incoming');

const removeFolder = (dir: string) =>
  rm(dir, { recursive: true, force: true, maxRetries: 3 });

async function place(dir: string, mediaDir: string, names: string[]) {
  // A restore may find its files there already, and must not take them if it fails.
  const added = names.filter(name => !existsSync(path.join(mediaDir, name)));
  await appendFile(path.join(dir, JOURNAL), `${added.join('\n')}\n`);
  for (const name of names) {
    await rename(path.join(dir, name), path.join(mediaDir, name));
  }
  await flush(mediaDir);
}

/** Removes a staging folder, and the files placed from it that have no row. */
async function undo({ db, config }: MediaStore, dir: string) {
  const journal = await readFile(path.join(dir, JOURNAL), 'utf8').catch(
    unlessGone,
  );
  if (journal) {
    await db.transaction('owner', async sql => {
      // Waits for the writer: a COMMIT whose answer was lost may still go through.
      await sql('SELECT FROM content_version FOR SHARE');
      const strays = await sql<{ placed: string }>(
        `SELECT unnest($1::text[]) AS placed
         EXCEPT SELECT url FROM media EXCEPT SELECT thumb_url FROM media`,
        [journal.split('\n').filter(isFileName).map(urlOf)],
      );
      for (const { placed } of strays) {
        await rm(path.join(config.mediaDir, nameOf(placed)), { force: true });
      }
    });
  }
  await removeFolder(dir);
}

/** Runs `work`, which adds files and commits their rows. If it fails, no file stays. */
export async function withStaging<T>(
  store: MediaStore,
  work: (staging: Staging) => Promise<T>,
): Promise<T> {
  await mkdir(stagingRoot(store), { recursive: true });
  const dir = await mkdtemp(stagingRoot(store) + path.sep);
  // Tells the other servers on this folder that the work is still going on.
  const heartbeat = setInterval(
    () => utimes(dir, new Date(), new Date()).catch(() => {}),
    HEARTBEAT_MS,
  );
  let clearUp = () => undo(store, dir);
  try {
    const result = await work({
      dir,
      place: names => place(dir, store.config.mediaDir, names),
    });
    clearUp = () => removeFolder(dir);
    return result;
  } finally {
    clearInterval(heartbeat);
    // With the database away this fails, and leaves the folder to clearAbandoned.
    await clearUp().catch(() => {});
  }
}

/** Clears up after work whose process died. */
export async function clearAbandoned(store: MediaStore) {
  const root = stagingRoot(store);
  for (const name of (await readdir(root).catch(unlessGone)) ?? []) {
    const dir = path.join(root, name);
    const folder = await stat(dir).catch(unlessGone);
    if (
      folder?.isDirectory() &&
      Date.now() - folder.mtimeMs > ABANDONED_AFTER_MS
    ) {
      await undo(store, dir);
    }
  }
}
