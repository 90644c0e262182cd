import type { Request } from 'express';
import { digest } from '../auth/digests';
import type { Database, Sql } from '../db/database';
import { Refusal } from '../errors';
import { editorOf, roleOf } from './auth';

const HEADER = 'Idempotency-Key';

export function idempotencyKeyOf(req: Request): string | undefined {
  const key = req.get(HEADER);
  if (key !== undefined && !/^[ -~]{1,255}$/.test(key)) {
    throw Refusal.about(400, HEADER, 'must be 1 to 255 ASCII characters');
  }
  return key;
}

/**
 * Runs an editor's POST in a transaction, once for each `Idempotency-Key`. The
 * key commits with the write, so a retry on any server gets the first answer.
 * `extra` stands for what the request holds besides its path and `req.body`.
 */
export function writeOnce<T>(
  db: Database,
  req: Request,
  write: (sql: Sql) => Promise<T>,
  extra?: unknown,
): Promise<{ body: T; replayed: boolean }> {
  const userId = editorOf(req);
  const key = idempotencyKeyOf(req);

  return db.transaction(roleOf(req), async sql => {
    if (key === undefined) {
      return { body: await write(sql), replayed: false };
    }
    const fingerprint = digest(
      JSON.stringify([req.originalUrl, req.body, extra]),
    );
    await sql(`SELECT set_config('park.user_id', $1, true)`, [userId]);
    // While the first request is still running, this waits for it to end.
    const [first] = await sql<{ fingerprint: string; answer: T | null }>(
      `INSERT INTO idempotency_keys (user_id, key, fingerprint) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
       RETURNING fingerprint, answer`,
      [userId, key, fingerprint],
    );
    if (first.fingerprint !== fingerprint) {
      throw Refusal.about(409, HEADER, 'was already used for another request');
    }
    if (first.answer !== null) {
      return { body: first.answer, replayed: true };
    }

    const body = await write(sql);
    await sql(
      'UPDATE idempotency_keys SET answer = $3 WHERE user_id = $1 AND key = $2',
      [userId, key, JSON.stringify(body)],
    );
    return { body, replayed: false };
  });
}
