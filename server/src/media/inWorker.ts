import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const SCRIPT = `
  const { parentPort, workerData: { file, method, args } } = require('node:worker_threads');
  const library = require(file);
  (method ? library[method] : library)(...args).then(
    result => parentPort.postMessage({ result }, result.data ? [result.data.buffer] : []),
    error => parentPort.postMessage({ error: String(error) }),
  );
`;
const TIME_LIMIT_MS = 120_000;

/**
 * Calls an async function of a package in a thread of its own. For work that would
 * hold up every visitor for seconds, and whose memory only a thread's end frees.
 */
export async function inWorker<Result>(
  library: string,
  method: string | null,
  ...args: unknown[]
): Promise<Result> {
  const file = createRequire(import.meta.url).resolve(library);
  const worker = new Worker(SCRIPT, {
    eval: true,
    execArgv: [],
    // Keeps what a decoder prints out of the log.
    stdout: true,
    stderr: true,
    workerData: { file, method, args },
  });
  try {
    const [{ result, error }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    if (error) {
      throw new Error(error);
    }
    return result;
  } finally {
    await worker.terminate();
  }
}
