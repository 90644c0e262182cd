// Installs the dependencies unless the ones in place are newer than the lockfile.
import { statSync } from 'node:fs';
import path from 'node:path';
import { root, runNode } from './lib/run.mjs';

const changedAt = file =>
  statSync(path.join(root, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

// npm writes its own record a moment before it rewrites the lockfile.
const SLACK_MS = 10_000;

if (
  changedAt('node_modules/.package-lock.json') + SLACK_MS <
  changedAt('package-lock.json')
) {
  console.error('Installing dependencies…');
  runNode(
    process.env.npm_execpath,
    'ci',
    '--include=dev',
    '--no-audit',
    '--no-fund',
  );
}
