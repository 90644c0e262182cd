import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../errors';

const COST = 12;
const MIN_LENGTH = 8;
/** bcrypt ignores what follows. */
const MAX_BYTES = 72;
/** About as many as can be checked before the app stops waiting. */
const MAX_WAITING = 24;

/** Matches no password, and takes as long to check as a real hash. */
const DECOY_HASH = `$2b$${COST}$${'.'.repeat(53)}`;

// bcryptjs is plain JavaScript: on the main thread each check would stall visitors.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const bcrypt = require(workerData);
  parentPort.on('message', ([method, ...args]) =>
    parentPort.postMessage(bcrypt[method](...args)));
`;

const inTurn = pLimit(1);
let worker: Worker | undefined;

const bcrypt = <T>(...call: ['hashSync' | 'compareSync', string, unknown]) =>
  inTurn(async () => {
    worker ??= new Worker(WORKER_SOURCE, {
      eval: true,
      execArgv: [],
      workerData: createRequire(import.meta.url).resolve('bcryptjs'),
    });
    try {
      worker.ref();
      worker.postMessage(call);
      const [result] = await once(worker, 'message');
      worker.unref();
      return result as T;
    } catch (error) {
      worker = undefined;
      throw error;
    }
  });

export async function hashPassword(typed: string, cost = COST) {
  const password = typed.normalize();
  if ([...password].length < MIN_LENGTH) {
    throw new Error(`The password must be at least ${MIN_LENGTH} characters.`);
  }
  if (Buffer.byteLength(password) > MAX_BYTES) {
    throw new Error(`The password must be at most ${MAX_BYTES} bytes.`);
  }
  return bcrypt<string>('hashSync', password, cost);
}

/** With no hash it takes just as long, so timing does not tell who has an account. */
export async function passwordMatches(password: string, hash = DECOY_HASH) {
  if (inTurn.pendingCount >= MAX_WAITING) {
    throw new Refusal(
      429,
      'Too many people are signing in. Try again in a moment.',
    ).retryAfter(10);
  }
  return (
    Buffer.byteLength(password) <= MAX_BYTES &&
    bcrypt<boolean>('compareSync', password, hash)
  );
}
