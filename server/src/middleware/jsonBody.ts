import { isUtf8 } from 'node:buffer';
import express, { type RequestHandler } from 'express';
import { Refusal } from '../errors';

const LIMIT_KB = 512;

const parse = express.json({
  limit: LIMIT_KB * 1024,
  // Decoding would put U+FFFD in place of each bad byte, and save that.
  verify(_req, _res, bytes) {
    if (!isUtf8(bytes)) {
      throw new Error('Not UTF-8');
    }
  },
});

// The parser's own messages quote the body, which may hold a password.
const FAILURES: Record<string, [status: number, message: string]> = {
  'entity.parse.failed': [400, 'must be a valid JSON object'],
  'entity.verify.failed': [400, 'must be encoded as UTF-8'],
  'entity.too.large': [413, `must be at most ${LIMIT_KB} kB`],
};

/** Fills `req.body`. No body reads as an empty object. */
export const jsonBody: RequestHandler = (req, res, next) => {
  if (req.is('json') === false && req.get('Content-Length') !== '0') {
    throw Refusal.about(415, 'Content-Type', 'must be application/json');
  }
  parse(req, res, (error?: { type?: string }) => {
    req.body ??= {};
    const failure = FAILURES[error?.type ?? ''];
    next(failure ? Refusal.about(failure[0], 'body', failure[1]) : error);
  });
};
