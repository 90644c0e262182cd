import type { Database, Sql } from '../db/database';
import { prepare, type Prepared } from './prepared';
import { versionReader } from './versionReader';

type Read = (sql: Sql) => Promise<unknown>;

/**
 * Gives a function that answers with what `read` finds under the visitor role.
 * Each answer is built once for a content version, and the version is checked
 * on every call, so no server hands out what another has unpublished.
 */
export function visitorCache(db: Database) {
  const currentVersion = versionReader(db);
  const entries = new Map<
    string,
    { version: string; answer: Promise<Prepared> }
  >();

  const build = async (read: Read, earlier?: Promise<Prepared>) =>
    prepare(
      await db.transaction('visitor', read),
      await earlier?.catch(() => undefined),
    );

  return async (key: string, read: Read): Promise<Prepared> => {
    const version = await currentVersion();
    const cached = entries.get(key);
    if (cached?.version === version) {
      return cached.answer;
    }

    const answer = build(read, cached?.answer);
    entries.set(key, { version, answer });
    answer.catch(() => entries.delete(key));
    return answer;
  };
}
