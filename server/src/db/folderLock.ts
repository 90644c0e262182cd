import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { codeOf } from '../errors';

export async function isListening(socketPath: string): Promise<boolean> {
  const socket = net.connect(socketPath);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    // Anything else, such as a full backlog, comes from a live process.
    return !['ECONNREFUSED', 'ENOENT'].includes(codeOf(error) ?? '');
  } finally {
    socket.destroy();
  }
}

/**
 * Gives the function that unlocks, or null when another process has the folder.
 * A claim is a listening socket, so it ends with its process however that dies.
 * Each contender claims before it looks for others: two may both lose, but two
 * never win.
 */
export async function tryLock(dir: string): Promise<(() => void) | null> {
  const mine = `${randomBytes(4).toString('hex')}.lock`;
  const claim = net.createServer(socket => socket.destroy()).unref();
  await once(claim.listen(path.join(dir, mine)), 'listening');

  for (const name of await readdir(dir)) {
    if (name !== mine && name.endsWith('.lock')) {
      if (await isListening(path.join(dir, name))) {
        claim.close();
        return null;
      }
    }
  }
  // Only the winner tidies: to a loser, a claim being made could look dead.
  for (const name of await readdir(dir)) {
    if (name !== mine && !(await isListening(path.join(dir, name)))) {
      await rm(path.join(dir, name), { force: true });
    }
  }
  return () => claim.close();
}
