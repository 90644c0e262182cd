import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dumpDatabase } from '../backup/tables';
import { fixture } from './mediaFiles';

/** Has a row in every table, and each kind of media. */
export const FIRST_RELEASE = fixture('0.1.0/backup.tar.gz');

/** Gives paths in a folder that is new for each test. */
export function scratchPerTest() {
  let dir;
  beforeEach(() => {
    dir = mkdtempSync(path.join(tmpdir(), 'park-test-'));
  });
  afterEach(() => rmSync(dir, { recursive: true }));
  return (name = '') => path.join(dir, name);
}

/** The rows that a backup carries, in no order. */
export async function rowsOf({ context }) {
  const { tables } = await context.db.transaction('owner', async sql => {
    await sql(`SET LOCAL TIME ZONE 'UTC'`);
    return dumpDatabase(sql);
  });
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, new Set(rows)]),
  );
}
