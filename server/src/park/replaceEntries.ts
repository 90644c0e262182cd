import { readdirSync, renameSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { codeOf } from '../errors';

const PREFIX = '.unfinished-';
const ABANDONED_MS = 60 * 60 * 1000;

const remove = (target: string) => rm(target, { recursive: true, force: true });

/** Writes a file, and the folders that lead to it. */
export async function writeInto(
  dir: string,
  name: string,
  content: string | Uint8Array,
) {
  const file = path.join(dir, name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}

export class Unwritable extends Error {}

async function makeScratch(dir: string) {
  try {
    await mkdir(dir, { recursive: true });
    return await mkdtemp(path.join(dir, PREFIX));
  } catch (cause) {
    throw new Unwritable(`${dir} cannot be written to (${codeOf(cause)}).`, {
      cause,
    });
  }
}

async function sweepAbandoned(dir: string) {
  for (const name of await readdir(dir)) {
    if (name.startsWith(PREFIX)) {
      const found = await stat(path.join(dir, name)).catch(() => null);
      if (found && Date.now() - found.mtimeMs > ABANDONED_MS) {
        await remove(path.join(dir, name));
      }
    }
  }
}

function moveOver(fresh: string, target: string, triesLeft = 5) {
  try {
    renameSync(fresh, target);
  } catch (error) {
    if (triesLeft === 0) {
      throw error;
    }
    // A folder cannot be renamed over a full one, which a rival may also just have moved.
    try {
      renameSync(target, `${fresh}.old${triesLeft}`);
    } catch (aside) {
      if (codeOf(aside) !== 'ENOENT') {
        throw aside;
      }
    }
    moveOver(fresh, target, triesLeft - 1);
  }
}

/**
 * Whatever `fill` writes into its scratch folder replaces the entries of the
 * same names in `dir`, but only once all of it is written.
 */
export async function replaceEntries(
  dir: string,
  fill: (scratch: string) => Promise<void>,
) {
  const scratch = await makeScratch(dir);
  try {
    await sweepAbandoned(dir);
    await fill(scratch);
    for (const name of readdirSync(scratch)) {
      moveOver(path.join(scratch, name), path.join(dir, name));
    }
  } finally {
    await remove(scratch);
  }
}
