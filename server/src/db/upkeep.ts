import type { Database } from './database';

const EXPIRING = ['refresh_tokens', 'sign_in_attempts', 'idempotency_keys'];

export async function deleteExpired(db: Database): Promise<void> {
  for (const table of EXPIRING) {
    await db.transaction('owner', sql =>
      sql(`DELETE FROM ${table} WHERE expires_at < now()`),
    );
  }
}
