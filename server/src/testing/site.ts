import supertest from 'supertest';
import { readConfig } from '../config';
import { onDemand, withDatabase } from '../db/open';
import { runCli, spawnServer } from './processes';
import { addTestAccount } from './testServer';
import { createStorage } from './testStorage';

/** For each test, an empty installation on which to run real `park-guide` processes. */
export function sitePerTest(storageOptions = {}) {
  let storage;
  let servers;

  const site = {
    env: {},
    cli: (args: string[], input?: string) => runCli(site.env, args, input),
    addEditor: () =>
      withDatabase(readConfig(site.env), db => addTestAccount(db, 'editor')),
    /** One statement as the owner, past row security. */
    sql: (text: string, values?: unknown[]) =>
      onDemand(readConfig(site.env)).transaction('owner', sql =>
        sql(text, values),
      ),
    spawn(args?: string[]) {
      servers.push(spawnServer(site.env, args));
      return servers.at(-1);
    },
    async serve(args?: string[]) {
      const server = site.spawn(args);
      const url = await server.ready();
      return { ...server, url, env: site.env, visitor: supertest(url) };
    },
  };

  beforeEach(async () => {
    storage = await createStorage(storageOptions);
    site.env = { ...storage.env };
    servers = [];
  });
  afterEach(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await storage.remove();
  });
  return site;
}

/** Repeats `step` until the function that this gives is called, or `step` throws. */
export function keepDoing(step: () => Promise<unknown>) {
  let going = true;
  const loop = (async () => {
    while (going) {
      await step();
    }
  })().catch(error => error);

  /** Gives what was thrown, if anything. */
  return () => {
    going = false;
    return loop;
  };
}
