import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { digest } from '../auth/digests';
import { MIGRATIONS_DIR } from '../db/migrate';
import { withDatabase } from '../db/open';
import { packageRoot } from '../paths';

/** Set by `npm run test:postgres`. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Creating an embedded database takes seconds, so tests copy a migrated one. */
async function embeddedTemplate() {
  const modules = path.join(packageRoot, 'node_modules');
  const sources = [
    path.join(modules, '@electric-sql/pglite/package.json'),
    ...readdirSync(MIGRATIONS_DIR).map(name => path.join(MIGRATIONS_DIR, name)),
  ];
  const cache = path.join(modules, '.cache/park-guide');
  const contents = sources.map(file => file + readFileSync(file, 'utf8'));
  const template = path.join(cache, `database-${digest(contents.join())}`);
  if (!existsSync(template)) {
    await mkdir(cache, { recursive: true });
    const dataDir = await mkdtemp(path.join(cache, 'new-'));
    await withDatabase({ dataDir, databaseUrl: undefined }, async () => {});
    // Fails when another worker got there first.
    await rename(path.join(dataDir, 'database'), template).catch(() => {});
    await rm(dataDir, { recursive: true });
  }
  return template;
}

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for a new data folder and an empty database. */
export async function createStorage({ embedded = !POSTGRES_URL } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'park-test-'));
  const name = `park_${randomUUID().replaceAll('-', '')}`;
  const env = { DATA_DIR: dataDir, DATABASE_URL: '' };

  if (embedded) {
    cpSync(await embeddedTemplate(), path.join(dataDir, 'database'), {
      recursive: true,
    });
  } else {
    await administer(`CREATE DATABASE ${name}`);
    const url = new URL(POSTGRES_URL!);
    url.pathname = name;
    env.DATABASE_URL = url.href;
  }
  return {
    env,
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (!embedded) {
        await administer(`DROP DATABASE ${name}`);
      }
    },
  };
}
