import type { Role } from '@park-guide/core';
import pg from 'pg';
import { codeOf } from '../errors';

/** Runs one statement in the open transaction, and gives its rows. */
export type Sql = <Row = Record<string, unknown>>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

/**
 * `accounts` signs people in and sees no content. `owner` passes row security:
 * it is for commands and upkeep, never for a request.
 */
export type DatabaseRole = Role | 'visitor' | 'accounts' | 'owner';

export interface Database {
  /**
   * Commits when `work` resolves. Never open one inside another: the embedded
   * database has a single connection. A `snapshot` only reads, and sees one
   * moment throughout.
   */
  transaction<T>(
    role: DatabaseRole,
    work: (sql: Sql) => Promise<T>,
    options?: { snapshot?: boolean },
  ): Promise<T>;
  close(): Promise<void>;
}

export class DatabaseAway extends Error {
  constructor(cause: unknown) {
    const reason = (cause as Error).message || codeOf(cause);
    super(`The database is not available: ${reason}`, { cause });
  }
}

/** Below the app's 15 s, so that it hears a 503 and not silence. */
const REQUEST_TIMEOUT_MS = 10_000;

// SQLSTATE classes: connection, rollback, resources, shutdown, I/O; and a standby.
const PASSING_TROUBLE = /^(08|40|53|57|58|25006)/;

const isAway = (error: unknown) =>
  !(error instanceof pg.DatabaseError) ||
  PASSING_TROUBLE.test(error.code ?? '');

const types = new pg.TypeOverrides();
const parseTime = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text =>
  (parseTime(text) as Date).toISOString(),
);

const ignore = () => {};

export function connect(settings: pg.PoolConfig): Database {
  const pool = new pg.Pool({ ...settings, types });
  // A dropped connection is reported by its next query; unheard, it ends the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  return {
    async transaction(role, work, { snapshot = false } = {}) {
      const client = await pool.connect().catch(error => {
        throw new DatabaseAway(error);
      });
      const limit =
        role === 'owner' ? {} : { query_timeout: REQUEST_TIMEOUT_MS };
      let lost = false;
      const sql: Sql = (text, values) =>
        client.query({ text, values, ...limit }).then(
          result => result.rows,
          error => {
            lost ||= isAway(error);
            throw lost ? new DatabaseAway(error) : error;
          },
        );

      try {
        const begin = snapshot
          ? 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'
          : 'BEGIN';
        await sql(
          role === 'owner' ? begin : `${begin}; SET LOCAL ROLE park_${role}`,
        );
        const result = await work(sql);
        await sql('COMMIT');
        return result;
      } catch (error) {
        if (!lost) {
          await sql('ROLLBACK').catch(ignore);
        }
        throw error;
      } finally {
        client.release(lost);
      }
    },
    close: () => pool.end(),
  };
}
