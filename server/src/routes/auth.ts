import {
  credentials,
  editorProfile,
  readInput,
  refreshRequest,
  type SignedIn,
} from '@park-guide/core';
import { Router } from 'express';
import { signAccessToken } from '../auth/accessTokens';
import { findAccount, type Account } from '../auth/accounts';
import { passwordMatches } from '../auth/passwords';
import {
  issueRefreshToken,
  revokeRefreshToken,
  rotateRefreshToken,
} from '../auth/refreshTokens';
import { allowancesFor, refundAttempt, spendAttempt } from '../auth/throttle';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { signInEnded } from '../middleware/auth';
import { idempotencyKeyOf } from '../middleware/idempotency';
import { jsonBody } from '../middleware/jsonBody';

export function authRoutes({ db, secret }: Context): Router {
  const router = Router();

  const signedIn = (account: Account, refreshToken: string): SignedIn => ({
    accessToken: signAccessToken(secret, account),
    refreshToken,
    profile: editorProfile.parse(account),
  });

  router.post('/auth/login', jsonBody, async (req, res) => {
    const { email, password } = readInput(credentials, req.body);
    const allowances = allowancesFor(secret, email, req.ip ?? '');
    const account = await db.transaction('accounts', async sql => {
      await spendAttempt(sql, allowances);
      return findAccount(sql, 'email', email);
    });
    // Between transactions, so that no connection is held during the slow check.
    if (!(await passwordMatches(password, account?.passwordHash)) || !account) {
      throw new Refusal(401, 'The email or password is wrong.');
    }
    const refreshToken = await db.transaction('accounts', async sql => {
      await refundAttempt(sql, allowances);
      return issueRefreshToken(sql, account);
    });
    res.json(signedIn(account, refreshToken));
  });

  router.post('/auth/refresh', jsonBody, async (req, res) => {
    const { refreshToken } = readInput(refreshRequest, req.body);
    const retryKey = idempotencyKeyOf(req);
    const rotated = await db.transaction('accounts', sql =>
      rotateRefreshToken(sql, secret, refreshToken, retryKey),
    );
    if (!rotated) {
      throw signInEnded();
    }
    res.json(signedIn(rotated.account, rotated.refreshToken));
  });

  router.post('/auth/logout', jsonBody, async (req, res) => {
    const { refreshToken } = readInput(refreshRequest, req.body);
    await db.transaction('accounts', sql =>
      revokeRefreshToken(sql, refreshToken),
    );
    res.status(204).end();
  });

  return router;
}
