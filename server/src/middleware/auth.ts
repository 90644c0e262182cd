import type { Request, RequestHandler } from 'express';
import { readAccessToken, type Claims } from '../auth/accessTokens';
import { findAccount } from '../auth/accounts';
import type { Context } from '../context';
import { Refusal } from '../errors';

const callers = new WeakMap<Request, Claims>();

export const signInEnded = () =>
  new Refusal(401, 'Your sign-in has ended. Sign in again.');

/** A request with no token is a visitor's. One with a bad token is refused. */
export const authenticate =
  ({ db, secret }: Context): RequestHandler =>
  async (req, _res, next) => {
    // Another scheme is not for us: a staging site may sit behind Basic auth.
    const bearer = /^Bearer\b\s*(.*)$/i.exec(req.headers.authorization ?? '');
    if (bearer) {
      const claims = readAccessToken(secret, bearer[1]);
      const account =
        claims &&
        (await db.transaction('accounts', sql =>
          findAccount(sql, 'id', claims.sub),
        ));
      if (!claims || account?.passwordVersion !== claims.passwordVersion) {
        throw signInEnded();
      }
      callers.set(req, claims);
    }
    next();
  };

export const userIdOf = (req: Request) => callers.get(req)?.sub;

/** The database role in which the request runs. */
export const roleOf = (req: Request) => callers.get(req)?.role ?? 'visitor';

/**
 * The calling editor's user id; anyone else gets 401 or 403. Row security would
 * stop their write anyway, but it stops an UPDATE or DELETE without a word.
 */
export function editorOf(req: Request): string {
  const caller = callers.get(req);
  if (!caller) {
    throw new Refusal(401, 'Sign in as an editor to do this.');
  }
  if (caller.role !== 'editor') {
    throw new Refusal(403, 'Only editors can do this.');
  }
  return caller.sub;
}

export const requireEditor: RequestHandler = (req, _res, next) => {
  editorOf(req);
  next();
};
