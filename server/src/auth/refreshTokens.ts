import { randomBytes, randomUUID } from 'node:crypto';
import type { Sql } from '../db/database';
import { findAccount, type Account } from './accounts';
import { digest, keyedDigest } from './digests';

const LIFETIME = '30 days';
/** Two browser tabs may race with one token. Later reuse means that it was copied. */
const RACE_WINDOW = '1 minute';

interface StoredToken {
  family: string;
  userId: string;
  passwordVersion: number;
  state: 'unused' | 'just used' | 'used';
}

const store = (sql: Sql, token: string, family: string, account: Account) =>
  sql(
    `INSERT INTO refresh_tokens (token_hash, family, user_id, password_version, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)`,
    [digest(token), family, account.userId, account.passwordVersion, LIFETIME],
  );

async function lock(sql: Sql, token: string): Promise<StoredToken | undefined> {
  const [stored] = await sql<StoredToken>(
    `SELECT family, user_id AS "userId", password_version AS "passwordVersion",
       CASE WHEN used_at IS NULL THEN 'unused'
            WHEN used_at > now() - $2::interval THEN 'just used'
            ELSE 'used' END AS state
     FROM refresh_tokens WHERE token_hash = $1 AND expires_at > now() FOR UPDATE`,
    [digest(token), RACE_WINDOW],
  );
  return stored;
}

export async function issueRefreshToken(sql: Sql, account: Account) {
  const token = randomBytes(32).toString('base64url');
  await store(sql, token, randomUUID(), account);
  return token;
}

/** Ends the sign-in to which the token belongs. */
export async function revokeRefreshToken(sql: Sql, token: string) {
  await sql(
    `DELETE FROM refresh_tokens
     WHERE family = (SELECT family FROM refresh_tokens WHERE token_hash = $1)`,
    [digest(token)],
  );
}

/**
 * Trades a token for its successor, or gives null. The successor is derived from
 * the token and `retryKey`, so a retry whose first answer was lost gets the same
 * one again although only hashes are stored.
 */
export async function rotateRefreshToken(
  sql: Sql,
  secret: string,
  token: string,
  retryKey: string = randomUUID(),
): Promise<{ account: Account; refreshToken: string } | null> {
  const stored = await lock(sql, token);
  const account = stored && (await findAccount(sql, 'id', stored.userId));
  if (!stored || account?.passwordVersion !== stored.passwordVersion) {
    return null;
  }

  const refreshToken = keyedDigest(secret, 'refresh', token, retryKey);
  if (stored.state === 'unused') {
    await sql(
      'UPDATE refresh_tokens SET used_at = now() WHERE token_hash = $1',
      [digest(token)],
    );
    await store(sql, refreshToken, stored.family, account);
    return { account, refreshToken };
  }
  if ((await lock(sql, refreshToken))?.state === 'unused') {
    return { account, refreshToken };
  }
  if (stored.state === 'used') {
    await revokeRefreshToken(sql, token);
  }
  return null;
}
