import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { root } from './run.mjs';

const ESM_FLAGS = [
  '--experimental-vm-modules',
  '--disable-warning=ExperimentalWarning',
];

// With one, Jest would run all the files in one process, and keep their memory.
const WORKERS = Math.max(2, Math.min(6, availableParallelism() - 1));

/**
 * Runs Jest once for each suite and prints the totals. The suites cannot share
 * a run: React Native's packages do not load once ES modules are switched on.
 */
export async function runJest(suites, env = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'park-guide-jest-'));
  const results = suites.map(({ args, esm }, index) => {
    const output = path.join(folder, `${index}.json`);
    const { status } = spawnSync(
      process.execPath,
      [
        ...(esm ? ESM_FLAGS : []),
        'node_modules/jest/bin/jest.js',
        `--maxWorkers=${WORKERS}`,
        '--json',
        `--outputFile=${output}`,
        ...args,
      ],
      { cwd: root, stdio: 'inherit', env: { ...process.env, ...env } },
    );
    return { ...JSON.parse(readFileSync(output, 'utf8')), status };
  });
  rmSync(folder, { recursive: true });

  const total = name => results.reduce((sum, result) => sum + result[name], 0);
  const failed = total('numFailedTests') + total('numRuntimeErrorTestSuites');
  console.log(
    `\n${total('numPassedTests')} passed, ${failed} failed, ${total('numPendingTests')} skipped`,
  );
  return results.every(({ status }) => status === 0);
}
