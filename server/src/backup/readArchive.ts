import { existsSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MB } from '@park-guide/core';
import { extract } from 'tar';
import { isFileName } from '../media/names';
import { checksumOf, chunksOf } from './checksum';
import {
  CHECKSUMS,
  DATABASE,
  dumpSchema,
  FOLDER,
  FORMAT,
  MANIFEST,
  manifestSchema,
} from './format';
import { filesOf } from './tables';

function isOurs(entryPath: string) {
  const { dir, base } = path.posix.parse(entryPath);
  return (
    dir === FOLDER &&
    ([MANIFEST, DATABASE, CHECKSUMS].includes(base) || isFileName(base))
  );
}

/** A broken archive is not an error here: the checksums tell what it lacks. */
function unpack(file: string, dir: string) {
  try {
    extract({
      file,
      cwd: dir,
      sync: true,
      strict: true,
      strip: 1,
      preserveOwner: false,
      maxReadSize: MB,
      filter: (name, entry) =>
        'type' in entry && entry.type === 'File' && isOurs(name),
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) {
      throw error;
    }
  }
}

/** Unpacks a backup into `dir`, and checks every byte that a restore will use. */
export async function readArchive(file: string, dir: string) {
  const has = (name: string) => existsSync(path.join(dir, name));
  const text = (name: string) => readFile(path.join(dir, name), 'utf8');

  unpack(file, dir);
  const manifest = await text(MANIFEST)
    .then(JSON.parse)
    .catch(() => null);
  if (!manifest) {
    throw new Error(`${file} is not a park-guide backup.`);
  }
  if (manifest.format > FORMAT) {
    throw new Error(
      `${file} is from a newer release (format ${manifest.format}). Upgrade park-guide.`,
    );
  }
  if (!has(CHECKSUMS)) {
    throw new Error(`${file} is cut short or damaged: its end is missing.`);
  }

  const listed = new Set((await text(CHECKSUMS)).split('\n'));
  function check(name: string) {
    const sum =
      has(name) && checksumOf(chunksOf(openSync(path.join(dir, name), 'r')));
    if (!listed.has(`${sum}  ${name}`)) {
      throw new Error(
        `${file} is cut short or damaged: ${name} ${sum ? 'fails its checksum' : 'is missing'}.`,
      );
    }
  }
  check(MANIFEST);
  check(DATABASE);
  const dump = dumpSchema.parse(JSON.parse(await text(DATABASE)));
  const files = filesOf(dump.tables);
  files.forEach(check);
  return { manifest: manifestSchema.parse(manifest), dump, files };
}
