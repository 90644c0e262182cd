import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROLES } from '@park-guide/core';
import { emailOf, PASSWORD } from '../../src/testing/fakeApi/accounts';

const root = path.resolve(import.meta.dirname, '../../..');
const CLI = ['--import=tsx', 'server/src/cli/index.ts'];

// Named one by one, so that a developer's own .env cannot aim a journey at real data.
const optionsFor = (dataDir, sentryDsn = '') => ({
  cwd: root,
  env: {
    ...process.env,
    DATA_DIR: dataDir,
    PORT: '0',
    HOST: '127.0.0.1',
    DATABASE_URL: '',
    PARK_DIR: '',
    SENTRY_DSN: sentryDsn,
  },
});

export function addAccounts(dataDir) {
  for (const role of ROLES) {
    execFileSync(
      process.execPath,
      [...CLI, 'user', 'add', emailOf(role), '--role', role],
      { ...optionsFor(dataDir), input: PASSWORD },
    );
  }
}

/** The real server, as its own process on a free port. */
export async function startServer(dataDir, { sample, sentryDsn }) {
  const child = spawn(
    process.execPath,
    [...CLI, 'serve', ...(sample ? [] : ['--empty'])],
    optionsFor(dataDir, sentryDsn),
  );
  const exited = once(child, 'exit');
  let complaints = '';
  child.stderr.on('data', chunk => (complaints += chunk));
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (address) {
        resolve(address[0]);
      }
    });
    exited.then(() => reject(new Error(`The server stopped: ${complaints}`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
