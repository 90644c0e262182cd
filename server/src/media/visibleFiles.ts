import { versionReader } from '../cache/versionReader';
import type { Database } from '../db/database';

/**
 * Gives a function that tells whether visitors may see a file. A crowd shares one
 * query for the content version, and one list of addresses for each version.
 */
export function visibleFiles(db: Database) {
  const currentVersion = versionReader(db);
  let known: { version: string; urls: Promise<Set<string>> } | undefined;

  async function readUrls() {
    const rows = await db.transaction('visitor', sql =>
      sql<{ url: string }>(
        'SELECT unnest(ARRAY[url, thumb_url]) AS url FROM media',
      ),
    );
    return new Set(rows.map(row => row.url));
  }

  return async (url: string) => {
    const version = await currentVersion();
    if (known?.version !== version) {
      known = { version, urls: readUrls() };
      known.urls.catch(() => (known = undefined));
    }
    return (await known.urls).has(url);
  };
}
