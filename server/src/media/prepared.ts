import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '../errors';
import { newName } from './names';

/** A file and its thumbnail, fit to be served, in a staging folder. */
export interface Prepared {
  name: string;
  thumbName: string;
  width: number;
  height: number;
  durationSec: number | null;
}

/** Gives the new file's name. */
export async function saveAs(
  dir: string,
  extension: string,
  bytes: Uint8Array,
) {
  const name = newName(extension);
  await writeFile(path.join(dir, name), bytes);
  return name;
}

export const tooLarge = (message: string) =>
  Refusal.about(413, 'file', message);

export const unusable = (message: string) =>
  Refusal.about(415, 'file', message);

export const damaged = () => unusable('is damaged or cut short');

/** Whether the error is a parser's own, and so the fault of what it was given. */
export const isParserError = (error: unknown) =>
  !(error instanceof Refusal) && !(error as NodeJS.ErrnoException).syscall;
