import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map(version =>
        path.join(DEBIAN_VERSIONS, version, 'bin'),
      )
    : [];
  const found = [
    ...process.env.PATH!.split(path.delimiter),
    ...debian.reverse(),
  ].find(dir => existsSync(path.join(dir, 'initdb')));
  if (!found) {
    throw new Error(
      'Install PostgreSQL, and put the folder with initdb on PATH.',
    );
  }
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid!() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
}

async function freePort() {
  const probe = net.createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A new cluster on loopback. As at a hosting service, its `url` is no superuser's. */
export async function startCluster() {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const dir = await mkdtemp(path.join(tmpdir(), 'park-pg-'));
  if (user) {
    await chown(dir, user.uid, user.gid);
  }
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(path.join(programs, program), ['-D', dir, ...args], {
      cwd: dir,
      ...user,
    });
  const start = () => run('pg_ctl', '--log=log', 'start');
  const stop = (mode = 'fast') => run('pg_ctl', `--mode=${mode}`, 'stop');

  await run(
    'initdb',
    '--username=postgres',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
    '--auth-local=trust',
    '--auth-host=scram-sha-256',
  );
  const port = await freePort();
  await appendFile(
    path.join(dir, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'
     port = ${port}
     unix_socket_directories = '${dir}'
     fsync = off`,
  );
  await start();

  const password = randomBytes(16).toString('hex');
  const admin = new pg.Client({ host: dir, port, user: 'postgres' });
  await admin.connect();
  await admin.query(
    `CREATE ROLE keeper LOGIN CREATEDB CREATEROLE PASSWORD '${password}'`,
  );
  await admin.query('CREATE DATABASE guide OWNER keeper');
  await admin.end();

  return {
    url: `postgres://keeper:${password}@127.0.0.1:${port}/guide`,
    start,
    stop,
    async remove() {
      // It may be stopped already.
      await stop('immediate').catch(() => {});
      await rm(dir, { recursive: true, force: true });
    },
  };
}
