import path from 'node:path';
import { RESOURCES, type Role } from '@park-guide/core';
import supertest from 'supertest';
import { createApp } from '../app';
import { addAccount } from '../auth/accounts';
import { hashPassword } from '../auth/passwords';
import { loadSigningKey } from '../auth/signingKey';
import { readConfig } from '../config';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { tableOf } from '../db/records';
import { listen } from '../listen';
import { createLog } from '../log';
import { examples, TEST_PARK } from './examples';
import { createStorage } from './testStorage';

export const PASSWORD = 'reeds by the water';
const QUICK_COST = 4;

export async function addTestAccount(
  db: Database,
  role: Role,
  email = `${role}@example.org`,
) {
  const passwordHash = await hashPassword(PASSWORD, QUICK_COST);
  await db.transaction('owner', sql =>
    addAccount(sql, { email, role, displayName: role, passwordHash }),
  );
  return { email, password: PASSWORD };
}

/** A supertest agent that sends the account's token. */
export async function signIn(url: string, account: object) {
  const { body } = await supertest(url)
    .post('/auth/login')
    .send(account)
    .expect(200);
  return supertest.agent(url).auth(body.accessToken, { type: 'bearer' });
}

/**
 * The app in this process, on loopback, with an empty database of its own and
 * the accounts editor@example.org and viewer@example.org.
 */
export async function startTestServer(env = {}, storageOptions = {}) {
  const storage = await createStorage(storageOptions);
  const config = readConfig({
    PORT: '0',
    LOG_LEVEL: 'error',
    ...storage.env,
    ...env,
  });
  const db = await openDatabase(config);
  const secret = await loadSigningKey(config);
  const context = {
    config,
    db,
    secret,
    log: createLog(config),
    park: TEST_PARK,
  };
  const app = createApp(context, path.join(config.dataDir, 'atlas'));
  const { url, drain } = await listen(app, config);

  return {
    url,
    context,
    env: storage.env,
    visitor: supertest.agent(url),
    viewer: await signIn(url, await addTestAccount(db, 'viewer')),
    editor: await signIn(url, await addTestAccount(db, 'editor')),
    ...examples(db),
    /** One statement as the owner, past row security. */
    sql: (text: string, values?: unknown[]) =>
      db.transaction('owner', sql => sql(text, values)),
    async stop() {
      await drain();
      await db.close();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a whole test file. Each test starts with no content. */
export function serverPerFile(env = {}): TestServer {
  const server = {} as TestServer;
  const tables = [
    'ar_games',
    ...RESOURCES.map(tableOf),
    'park_settings',
    'sign_in_attempts',
  ];
  beforeAll(async () => {
    Object.assign(server, await startTestServer(env));
  });
  afterEach(() =>
    server.sql(tables.map(table => `DELETE FROM ${table}`).join(';')),
  );
  afterAll(() => server.stop());
  return server;
}
