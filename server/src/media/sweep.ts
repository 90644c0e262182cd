import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../context';
import { isFileName, nameOf } from './names';
import { clearAbandoned } from './staging';

async function removeDeleted({ db, config }: Context) {
  const rows = await db.transaction('owner', sql =>
    sql<{ url: string }>('SELECT url FROM deleted_files'),
  );
  const urls = rows.map(row => row.url);
  for (const name of urls.map(nameOf).filter(isFileName)) {
    await rm(path.join(config.mediaDir, name), { force: true });
  }
  if (urls.length > 0) {
    await db.transaction('owner', sql =>
      sql('DELETE FROM deleted_files WHERE url = ANY ($1)', [urls]),
    );
  }
}

/**
 * Removes the files of deleted rows and of dead uploads. It never goes by what
 * the database merely lacks, or a wrong DATABASE_URL would empty the folder.
 * Never throws: the next sweep takes up what this one could not finish.
 */
export async function sweepFiles(context: Context): Promise<void> {
  try {
    await removeDeleted(context);
    await clearAbandoned(context);
  } catch (error) {
    context.log.warn({ err: error }, 'could not remove unused files');
  }
}
