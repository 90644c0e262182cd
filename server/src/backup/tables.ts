import { RESOURCES } from '@park-guide/core';
import pg from 'pg';
import type { Sql } from '../db/database';
import { applyMigrations, migrationsAfter } from '../db/migrate';
import { tableOf } from '../db/records';
import { nameOf } from '../media/names';
import type { Dump, Tables } from './format';

/** Sign-ins are left out: a restore must not bring back one that has ended. */
export const CARRIED_TABLES = [
  // First, so that it is emptied before the models that it uses.
  'ar_games',
  ...RESOURCES.filter(name => name !== 'ar-games').map(tableOf),
  'users',
  'editor_profiles',
  'park_settings',
  'facility_imports',
  'marker_codes',
];

export const filesOf = ({ media }: Tables) =>
  media.flatMap(row => [row.url, row.thumb_url].map(String).map(nameOf));

export async function dumpDatabase(sql: Sql): Promise<Dump> {
  const tables: Tables = {};
  for (const table of CARRIED_TABLES) {
    const [{ rows }] = await sql<{ rows: Tables[string] | null }>(
      `SELECT json_agg(${table}) AS rows FROM ${table}`,
    );
    tables[table] = rows ?? [];
  }
  const applied = await sql<{ name: string }>(
    'SELECT name FROM schema_migrations',
  );
  return { migrations: applied.map(row => row.name).sort(), tables };
}

export async function holdsData(sql: Sql) {
  const [{ found }] = await sql<{ found: boolean }>(
    `SELECT ${CARRIED_TABLES.map(table => `EXISTS (SELECT FROM ${table})`).join(' OR ')} AS found`,
  );
  return found;
}

async function insertTables(sql: Sql, tables: Tables) {
  // Posts and media refer to each other.
  await sql('SET CONSTRAINTS ALL DEFERRED');
  for (const [name, rows] of Object.entries(tables)) {
    const table = pg.escapeIdentifier(name);
    await sql(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)
       ${name === 'marker_codes' ? 'ON CONFLICT DO NOTHING' : ''}`,
      [JSON.stringify(rows)],
    );
  }
  await sql('SET CONSTRAINTS ALL IMMEDIATE');
}

/** Puts an older release's rows through the later migrations, in a scratch schema. */
async function upToDate(sql: Sql, { migrations, tables }: Dump) {
  const later = await migrationsAfter(migrations, 'The backup');
  if (later.length === 0) {
    return tables;
  }
  await sql(
    'SAVEPOINT scratch; CREATE SCHEMA park_restore; SET LOCAL search_path = park_restore',
  );
  await applyMigrations(sql, { except: later });
  await insertTables(sql, tables);
  await applyMigrations(sql);
  const upgraded = await dumpDatabase(sql);
  await sql('ROLLBACK TO scratch');
  return upgraded.tables;
}

/** The files that only the replaced rows used are left in `deleted_files`. */
export async function replaceDatabase(sql: Sql, dump: Dump) {
  const tables = await upToDate(sql, dump);
  // A code issued after the backup may be on a sign, so it is never issued again.
  for (const table of CARRIED_TABLES.filter(name => name !== 'marker_codes')) {
    await sql(`DELETE FROM ${table}`);
  }
  await insertTables(sql, tables);
  await sql(
    `DELETE FROM deleted_files
     WHERE url IN (SELECT url FROM media UNION SELECT thumb_url FROM media)`,
  );
}
