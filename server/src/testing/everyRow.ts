import type { TestServer } from './testServer';

/** The rows of each table in the database, by its name. */
export async function everyRow({ sql }: TestServer) {
  const rows = {};
  for (const { tablename } of await sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    rows[tablename] = await sql(`SELECT * FROM ${tablename} ORDER BY 1`);
  }
  return rows;
}
