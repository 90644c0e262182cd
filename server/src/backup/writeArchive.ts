import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import { Header } from 'tar';
import { flush } from '../files';
import { checksumOf, chunksOf } from './checksum';
import { CHECKSUMS, DATABASE, FOLDER } from './format';

const BLOCK = 512;

/** Takes bytes or a descriptor. An open file stays whole even if the server deletes it. */
export type AddEntry = (name: string, content: Buffer | number) => void;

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
  const archive = fs.openSync(partial, 'ax', 0o600);
  const write = (bytes: Buffer) => fs.appendFileSync(archive, bytes);
  let checksums = '';

  const add: AddEntry = (name, content) => {
    const [size, chunks] = Buffer.isBuffer(content)
      ? [content.length, [content]]
      : [fs.fstatSync(content).size, chunksOf(content)];
    write(headerOf(name, size));
    checksums += `${checksumOf(chunks, write)}  ${name}\n`;
    write(Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK));
  };

  try {
    const result = await fill(add);
    add(CHECKSUMS, Buffer.from(checksums));
    write(Buffer.alloc(2 * BLOCK));
    fs.fsyncSync(archive);
    fs.renameSync(partial, file);
    await flush(path.dirname(file));
    return result;
  } finally {
    fs.closeSync(archive);
    fs.rmSync(partial, { force: true });
  }
}
