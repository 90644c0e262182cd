import type { ParkFile } from '@park-guide/core';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Log } from './log';

/** What the routes of one running server share. */
export interface Context {
  config: Config;
  db: Database;
  log: Log;
  /** The signing key, the same on every server of a park. */
  secret: string;
  park: ParkFile;
}
