import { createHash, type Hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { MAX_MEDIA_BYTES, MB } from '@park-guide/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { codeOf, Refusal } from '../errors';
import { checkRoom } from './diskSpace';
import { isParserError, tooLarge } from './prepared';
import { releaseSpent } from './memory';

const { image, video, model } = MAX_MEDIA_BYTES;
const LIMITS = {
  fileSize: video,
  files: 1,
  fields: 10,
  fieldSize: 4096,
  fieldNestingDepth: 0,
};
const SILENCE_LIMIT_MS = 120_000;

const overEveryLimit = () =>
  tooLarge(
    `must be at most ${video / MB} MB for a video, ${model / MB} MB for a 3D model or ${image / MB} MB for an image`,
  );

function explainForm(error: Error): never {
  switch (codeOf(error)) {
    case 'LIMIT_FILE_SIZE':
      throw overEveryLimit();
    case 'LIMIT_FIELD_VALUE':
      throw Refusal.about(
        400,
        (error as multer.MulterError).field!,
        'is too long',
      );
    case 'LIMIT_FILE_COUNT':
    case 'LIMIT_UNEXPECTED_FILE':
      throw Refusal.about(400, 'file', 'must be the only file in the form');
    default:
      throw isParserError(error) || codeOf(error) === 'ECONNRESET'
        ? Refusal.about(
            400,
            'body',
            `must be a whole, valid form: ${error.message}`,
          )
        : error;
  }
}

const storageAt = (file: string, hash: Hash): multer.StorageEngine => ({
  _handleFile(_req, { stream }, done) {
    pipeline(stream, createWriteStream(file), error => done(error, {}));
    stream.on('data', (chunk: Buffer) => {
      hash.update(chunk);
      releaseSpent(chunk.length);
    });
  },
  // The file goes with its staging folder.
  _removeFile: (_req, _file, done) => done(null),
});

/** Streams the form's `file` into `dir`, and puts its other fields in `req.body`. */
export async function receiveFile(req: Request, res: Response, dir: string) {
  if (!req.is('multipart/form-data')) {
    throw Refusal.about(415, 'Content-Type', 'must be multipart/form-data');
  }
  const announcedBytes = Number(req.get('Content-Length') ?? 0);
  if (announcedBytes > video + MB) {
    throw overEveryLimit();
  }
  await checkRoom(dir, announcedBytes);
  // multer would wait for ever on a request that has already closed.
  if (req.destroyed) {
    explainForm(new Error('Request aborted'));
  }

  const file = path.join(dir, 'upload');
  const hash = createHash('sha256');
  const parse = multer({
    storage: storageAt(file, hash),
    limits: LIMITS,
  }).single('file');
  req.setTimeout(SILENCE_LIMIT_MS);
  await promisify(parse)(req, res).catch(explainForm);
  res.setTimeout(0);
  if (!req.file) {
    throw Refusal.about(400, 'file', 'is required');
  }
  return { file, digest: hash.digest('hex') };
}
