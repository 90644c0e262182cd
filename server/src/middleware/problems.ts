import { STATUS_CODES } from 'node:http';
import { InvalidInput, type Problem } from '@park-guide/core';
import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import pg from 'pg';
import { DatabaseAway } from '../db/database';
import { explain } from '../db/refusals';
import { Refusal } from '../errors';
import type { Log } from '../log';

function toRefusal(error: unknown, req: Request): Refusal | undefined {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof InvalidInput) {
    return Object.assign(new Refusal(400, error.message), {
      errors: error.errors,
    });
  }
  if (error instanceof DatabaseAway) {
    return new Refusal(
      503,
      'The database is not available. Try again in a moment.',
    ).retryAfter(2);
  }
  if (error instanceof pg.DatabaseError) {
    return explain(error, req.method === 'DELETE');
  }
  // Express and its parts mark a client's mistakes with a status.
  const { status = 500, message } = error as Error & { status?: number };
  return status >= 400 && status < 500
    ? new Refusal(status, status === 404 ? 'There is no such file.' : message)
    : undefined;
}

export const noSuchRoute: RequestHandler = () => {
  throw new Refusal(404, 'There is no such route. /openapi.json lists them.');
};

// Set for the answer that failed, and wrong for the problem.
const STALE_HEADERS = ['Content-Encoding', 'ETag', 'Last-Modified'];

/** Answers every error as `application/problem+json`. */
export function answerProblems(log: Log): ErrorRequestHandler {
  let outageLoggedAt = 0;

  return (error, req, res, _next) => {
    const { status, message, errors, retryAfterSec } =
      toRefusal(error, req) ??
      new Refusal(500, 'Something went wrong on the server.');

    if (error instanceof DatabaseAway) {
      // A crowd would write thousands of these lines a second.
      if (Date.now() - outageLoggedAt > 5000) {
        outageLoggedAt = Date.now();
        log.error(error.message);
      }
    } else if (status >= 500) {
      log.error({ err: error, method: req.method, path: req.path }, 'failed');
    }
    if (res.headersSent) {
      res.destroy();
      return;
    }

    STALE_HEADERS.forEach(name => res.removeHeader(name));
    if (retryAfterSec) {
      res.set('Retry-After', String(retryAfterSec));
    }
    if (status === 401) {
      res.set('WWW-Authenticate', 'Bearer');
    }
    const title = STATUS_CODES[status] ?? 'Error';
    res
      .status(status)
      .set('Cache-Control', 'no-store')
      .type('application/problem+json')
      .json({ title, status, detail: message, errors } satisfies Problem);
  };
}
