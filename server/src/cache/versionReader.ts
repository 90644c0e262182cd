import type { Database } from '../db/database';

/**
 * Gives a function that reads the content version, one query at a time however
 * large the crowd. A caller never joins a query that is already under way, since
 * that one may have missed a write which was acknowledged before the call.
 */
export function versionReader(db: Database): () => Promise<string> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<string> | undefined;

  const read = async () => {
    next = undefined;
    const [{ version }] = await db.transaction('visitor', sql =>
      sql<{ version: string }>('SELECT version FROM content_version'),
    );
    return version;
  };

  return () => {
    if (!next) {
      running = next = running.then(read, read);
    }
    return next;
  };
}
