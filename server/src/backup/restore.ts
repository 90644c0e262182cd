import { statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import type { Config } from '../config';
import type { Sql } from '../db/database';
import { lockSetUp } from '../db/migrate';
import { hasDatabase, onDemand } from '../db/open';
import { flush } from '../files';
import { withStaging } from '../media/staging';
import { removeDeleted } from '../media/sweep';
import { readArchive } from './readArchive';
import { holdsData, replaceDatabase } from './tables';

/** Puts a backup's rows and files in place: all of them, or none. */
export async function restore(
  config: Config,
  file: string,
  { replace = false } = {},
) {
  const store = { config, db: onDemand(config) };
  async function checkAllowed(sql: Sql) {
    if (!replace && (await holdsData(sql))) {
      throw new Error(
        'The database already holds a park. Restore into a new one, or add --replace to delete its content, media and accounts.',
      );
    }
  }

  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file ${file}.`);
  }
  if (!replace && hasDatabase(config)) {
    await store.db.transaction('owner', checkAllowed);
  }
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });

  const restored = await withStaging(store, async staging => {
    const { manifest, dump, files } = await readArchive(file, staging.dir);
    await flush(staging.dir, files);

    await store.db.transaction('owner', async sql => {
      await lockSetUp(sql);
      await sql('SELECT FROM content_version FOR UPDATE');
      await checkAllowed(sql);
      await replaceDatabase(sql, dump);
      await staging.place(files);
    });
    return { createdAt: manifest.createdAt, tables: dump.tables };
  });
  if (replace) {
    await removeDeleted(store);
  }
  return restored;
}
