// Builds the server and the browser app into dist/, each only when its sources have changed.
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { root } from './lib/run.mjs';

process.chdir(root);

function fingerprint(folders) {
  const hash = createHash('sha1').update(readFileSync('package-lock.json'));
  for (const entry of folders.flatMap(folder =>
    readdirSync(folder, { recursive: true, withFileTypes: true }),
  )) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && !/\b(generated|testing|test)\b/.test(file)) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

async function refresh(name, output, sources, make) {
  const stamp = path.join(output, '.sources');
  const current = fingerprint(['core/src', 'scripts', ...sources]);
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== current) {
    console.error(`Building the ${name}…`);
    rmSync(output, { recursive: true, force: true });
    await make();
    writeFileSync(stamp, current);
  }
}

await refresh('server', 'dist/server', ['server/src'], async () => {
  const { build } = await import('esbuild');
  await build({
    entryPoints: { cli: 'server/src/cli/index.ts' },
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(
      JSON.parse(readFileSync('package.json', 'utf8')).dependencies,
    ),
    // Keeps lazy imports lazy, so that a command loads only the libraries that it uses.
    splitting: true,
  });
});

await refresh(
  'browser app',
  'dist/web',
  ['mobile/src', 'mobile/web'],
  async () => {
    await import('./generate.mjs');
    const { build } = await import('vite');
    await build({ configFile: 'mobile/web/vite.config.mjs', logLevel: 'warn' });
  },
);
