import { existsSync } from 'node:fs';
import type { Config } from '../config';
import { connect, type Database } from './database';
import { openEmbedded } from './embedded';
import { embeddedFolder } from './engine';
import { migrate } from './migrate';

type Location = Pick<Config, 'dataDir' | 'databaseUrl'>;

/**
 * PostgreSQL if `DATABASE_URL` is set, else the embedded database; migrated.
 * `alone` refuses an embedded database that another process is running.
 */
export async function openDatabase(
  { dataDir, databaseUrl }: Location,
  { alone = false } = {},
): Promise<Database> {
  const db = databaseUrl
    ? connect({
        connectionString: databaseUrl,
        application_name: 'park-guide',
        connectionTimeoutMillis: 10_000,
        // A server that vanishes mid-write must not hold up the others.
        idle_in_transaction_session_timeout: 600_000,
        keepAlive: true,
      })
    : await openEmbedded(dataDir, alone);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** Opens the database for the length of one command. */
export async function withDatabase<T>(
  location: Location,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const db = await openDatabase(location);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** For a long command. Between its transactions, a server can start or stop. */
export const onDemand = (
  location: Location,
): Pick<Database, 'transaction'> => ({
  transaction: (...args) =>
    withDatabase(location, db => db.transaction(...args)),
});

/** False when opening would create the embedded database. */
export const hasDatabase = ({ dataDir, databaseUrl }: Location) =>
  databaseUrl !== undefined || existsSync(embeddedFolder(dataDir));
