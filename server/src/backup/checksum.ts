import { createHash } from 'node:crypto';
import { closeSync, readSync } from 'node:fs';
import { MB } from '@park-guide/core';

const buffer = Buffer.alloc(MB);

/**
 * Reads an open file, and closes it. Each chunk overwrites the last. It blocks, since
 * a command serves nobody, and the thread pool is slow for thousands of small files.
 */
export function* chunksOf(descriptor: number) {
  try {
    for (let length; (length = readSync(descriptor, buffer)) > 0;) {
      yield buffer.subarray(0, length);
    }
  } finally {
    closeSync(descriptor);
  }
}

export function checksumOf(
  chunks: Iterable<Buffer>,
  onChunk?: (chunk: Buffer) => void,
) {
  const hash = createHash('sha256');
  for (const chunk of chunks) {
    hash.update(chunk);
    onChunk?.(chunk);
  }
  return hash.digest('hex');
}
