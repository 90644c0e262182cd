import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { codeOf } from '../errors';
import { packageRoot } from '../paths';
import type { Database, Sql } from './database';

export const MIGRATIONS_DIR = path.join(
  packageRoot,
  'server/src/db/migrations',
);

const NOT_PERMITTED = '42501';

/** Makes servers that start together take turns, until the transaction ends. */
export const lockSetUp = (sql: Sql) =>
  sql(`SELECT pg_advisory_xact_lock(hashtext('park-guide set-up'))`);

/** This release's migrations that are not among those that `holder` has. */
export async function migrationsAfter(applied: string[], holder: string) {
  const known = (await readdir(MIGRATIONS_DIR))
    .filter(name => /^\d+_.+\.sql$/.test(name))
    .sort();
  const newer = applied.find(name => !known.includes(name));
  if (newer) {
    throw new Error(
      `${holder} is from a newer release (it has ${newer}). Upgrade park-guide.`,
    );
  }
  return known.filter(name => !applied.includes(name));
}

export async function applyMigrations(
  sql: Sql,
  { except = [] }: { except?: string[] } = {},
) {
  await sql(`CREATE TABLE IF NOT EXISTS schema_migrations (
    name text PRIMARY KEY,
    applied_at timestamptz NOT NULL DEFAULT now()
  )`).catch(error => {
    throw codeOf(error) === NOT_PERMITTED
      ? new Error(
          `The user in DATABASE_URL must own the database: ${error.message}`,
        )
      : error;
  });
  const rows = await sql<{ name: string }>(
    'SELECT name FROM schema_migrations',
  );
  const due = await migrationsAfter(
    rows.map(row => row.name),
    'The database',
  );
  for (const name of due.filter(file => !except.includes(file))) {
    await sql(await readFile(path.join(MIGRATIONS_DIR, name), 'utf8'));
    await sql('INSERT INTO schema_migrations (name) VALUES ($1)', [name]);
  }
}

/** Applies the migrations that the database lacks: all of them, or none. */
export const migrate = (db: Database): Promise<void> =>
  db.transaction('owner', async sql => {
    await lockSetUp(sql);
    await applyMigrations(sql);
  });
