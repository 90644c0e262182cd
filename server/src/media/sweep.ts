import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../context';
import { isFileName, nameOf } from './names';
import { clearAbandoned, type MediaStore } from './staging';

/** One transaction, so that a restore cannot bring back a file that is about to go. */
export const removeDeleted = ({ db, config }: MediaStore) =>
  db.transaction('owner', async sql => {
    const rows = await sql<{ url: string }>(
      'DELETE FROM deleted_files RETURNING url',
    );
    await Promise.all(
      rows
        .map(row => nameOf(row.url))
        .filter(isFileName)
        .map(name => rm(path.join(config.mediaDir, name), { force: true })),
    );
  });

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
