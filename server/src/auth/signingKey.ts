import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';
import { codeOf } from '../errors';

/** A link appears whole or not at all, and of two servers only one makes it. */
async function generateKey(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  try {
    const key = randomBytes(48).toString('base64url');
    await writeFile(draft, key, { mode: 0o600, flush: true });
    await link(draft, file);
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') {
      throw error;
    }
  } finally {
    await rm(draft, { force: true });
  }
}

/** `JWT_SECRET`, or else a key kept in `DATA_DIR`. */
export async function loadSigningKey({ jwtSecret, dataDir }: Config) {
  if (jwtSecret) {
    return jwtSecret;
  }
  const file = path.join(dataDir, 'signing-key');
  if (!existsSync(file)) {
    await generateKey(file);
  }
  const key = (await readFile(file, 'utf8')).trim();
  if (key.length < 32) {
    throw new Error(`${file} is too short. Delete it to get a new key.`);
  }
  return key;
}
