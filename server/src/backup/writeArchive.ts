import { createHash, randomBytes } from 'node:crypto';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { MB } from '@park-guide/core';
import { Header } from 'tar';
import { flush } from '../files';
import { CHECKSUMS, DATABASE, FOLDER } from './format';

const BLOCK = 512;

/** Takes an open file, which stays whole even if the server deletes it meanwhile. */
export type AddEntry = (
  name: string,
  content: Buffer | FileHandle,
) => Promise<void>;

function headerOf(name: string, size: number) {
  const block = Buffer.alloc(BLOCK);
  new Header({
    path: `${FOLDER}/${name}`,
    type: 'File',
    mode: name === DATABASE ? 0o600 : 0o644,
    mtime: new Date(),
    size,
  }).encode(block);
  return block;
}

/** The archive gets its name only once it is whole and on the disk. */
export async function writeArchive<T>(
  file: string,
  fill: (add: AddEntry) => Promise<T>,
): Promise<T> {
  const partial = `${file}.${randomBytes(4).toString('hex')}.partial`;
  const archive = await open(partial, 'ax', 0o600);
  let checksums = '';

  const add: AddEntry = async (name, content) => {
    const [size, chunks] = Buffer.isBuffer(content)
      ? [content.length, [content]]
      : [
          (await content.stat()).size,
          content.createReadStream({ highWaterMark: MB / 4 }),
        ];
    const hash = createHash('sha256');
    await archive.appendFile(headerOf(name, size));
    for await (const chunk of chunks) {
      hash.update(chunk);
      await archive.appendFile(chunk);
    }
    await archive.appendFile(Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK));
    checksums += `${hash.digest('hex')}  ${name}\n`;
  };

  try {
    const result = await fill(add);
    await add(CHECKSUMS, Buffer.from(checksums));
    await archive.appendFile(Buffer.alloc(2 * BLOCK));
    await archive.sync();
    await rename(partial, file);
    await flush(path.dirname(file));
    return result;
  } finally {
    await archive.close();
    await rm(partial, { force: true });
  }
}
