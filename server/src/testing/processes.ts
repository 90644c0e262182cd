import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { packageRoot } from '../paths';

const FROM_SOURCE = [
  `--import=${createRequire(import.meta.url).resolve('tsx')}`,
  path.join(packageRoot, 'server/src/cli/index.ts'),
];

export const BUILT = [path.join(packageRoot, 'dist/server/cli.mjs')];

/** With MAX_FILE_BLOCKS, the system fails a write past that size, as on a full disk. */
type Settings = { DATA_DIR: string } & Record<string, string>;

/** Takes nothing from this shell or a .env file, so a test never finds a real database. */
function startCli(env: Settings, args: string[], program = FROM_SOURCE) {
  const limit = env.MAX_FILE_BLOCKS
    ? ['sh', '-c', 'ulimit -f $MAX_FILE_BLOCKS && exec "$@"', 'sh']
    : [];
  const [command, ...rest] = [...limit, process.execPath, ...program, ...args];
  const child = spawn(command, rest, {
    cwd: env.DATA_DIR,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream]
      .setEncoding('utf8')
      .on('data', text => (printed[stream] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  return { child, printed, ended };
}

/** Runs `park-guide` to its end. */
export function runCli(
  env: Settings,
  args: string[],
  input = '',
  program?: string[],
) {
  const { child, ended } = startCli(env, args, program);
  child.stdin.end(input);
  return ended;
}

/** Resolves once `check` holds. */
export async function eventually(check: () => unknown, limitMs = 100_000) {
  const deadline = Date.now() + limitMs;
  while (!(await check())) {
    if (Date.now() > deadline) {
      throw new Error(`Never true: ${check}`);
    }
    await sleep(10);
  }
}

/** Starts `park-guide serve` in a process of its own. */
export function spawnServer(
  env: Settings,
  args = ['--empty'],
  program?: string[],
) {
  const { child, printed, ended } = startCli(env, ['serve', ...args], program);
  const address = () => /(http:\/\/\S+)\n/.exec(printed.stdout)?.[1];
  return {
    pid: child.pid,
    printed,
    /** Gives its address. */
    async ready() {
      await eventually(() => address() ?? child.exitCode !== null);
      return address() ?? Promise.reject(new Error((await ended).stderr));
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
