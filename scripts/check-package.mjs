// Installs the guide outside the checkout, from an archive and from git, and runs it there.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { root } from './lib/run.mjs';

const scratch = mkdtempSync(path.join(tmpdir(), 'park-guide-package-'));

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
    if (address) {
      return address[0];
    }
  }
  throw new Error('The server stopped before it was ready.');
}

async function visit(address) {
  async function get(route, type) {
    const response = await fetch(address + route);
    assert.equal(response.status, 200, route);
    assert.match(response.headers.get('Content-Type'), type, route);
    return response.text();
  }
  const page = await get('/', /html/);
  await get(page.match(/src="([^"]+\.js)"/)[1], /javascript/);
  const [picture] = JSON.parse(await get('/media', /json/));
  await get(picture.thumbUrl, /image/);
  const { tiles } = JSON.parse(await get('/app/atlas/atlas.json', /json/));
  await get(`/app/atlas/light/${tiles[0]}.png`, /image/);
}

async function check(name, source) {
  const cwd = mkdtempSync(path.join(scratch, 'install-'));
  writeFileSync(path.join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', '--no-audit', '--no-fund', source);

  const server = spawn(
    path.join(cwd, 'node_modules/.bin/park-guide'),
    ['serve'],
    {
      cwd,
      env: { PATH: process.env.PATH, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  try {
    await visit(await addressOf(server));
  } finally {
    server.kill();
    await exited;
  }
  console.log(`Installed from ${name}, it serves the sample park.`);
}

try {
  const archive = npm(root, 'pack', '--pack-destination', scratch)
    .trim()
    .split('\n')
    .pop();
  await check('an archive', path.join(scratch, archive));
  await check('git', `git+${pathToFileURL(root)}`);
} finally {
  rmSync(scratch, { recursive: true });
}
