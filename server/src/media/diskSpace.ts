import fs from 'node:fs/promises';
import { MB } from '@park-guide/core';
import { codeOf, Refusal } from '../errors';

/** Kept free for the embedded database, which shares the disk. */
const RESERVE_BYTES = 64 * MB;

const diskFull = () =>
  Refusal.about(507, 'file', "cannot be saved, as the server's disk is full");

/** An upload is on disk twice for a moment: as it came, and as it will be served. */
export async function checkRoom(dir: string, uploadBytes: number) {
  const { blocks, bavail, bsize } = await fs.statfs(dir);
  // Some network file systems report no size at all.
  if (blocks > 0 && bavail * bsize < 2 * uploadBytes + RESERVE_BYTES) {
    throw diskFull();
  }
}

export function refuseIfFull(error: unknown): never {
  throw ['ENOSPC', 'EDQUOT', 'EFBIG'].includes(codeOf(error) ?? '')
    ? diskFull()
    : error;
}
