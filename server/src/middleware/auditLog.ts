import type { RequestHandler } from 'express';
import type { Log } from '../log';
import { userIdOf } from './auth';

/**
 * Logs each write and sign-in. Reads are not logged, since they would trace a
 * visitor's walk; nor are queries, headers and bodies, which hold secrets.
 */
export const auditLog =
  (log: Log): RequestHandler =>
  (req, res, next) => {
    const { method, path } = req;
    if (method !== 'GET' && method !== 'HEAD') {
      res.once('finish', () =>
        log.info({ method, path, status: res.statusCode, user: userIdOf(req) }),
      );
    }
    next();
  };
