import { createSecretKey } from 'node:crypto';
import { ROLES } from '@park-guide/core';
import jwt from 'jsonwebtoken';
import * as z from 'zod';
import type { Account } from './accounts';

const LIFETIME_SEC = 15 * 60;

const claims = z.object({
  sub: z.guid(),
  role: z.enum(ROLES),
  passwordVersion: z.int(),
  exp: z.number(),
});

export type Claims = z.output<typeof claims>;

// Given a string, jsonwebtoken first tries to parse it as a PEM key, every time.
const keyOf = (secret: string) => createSecretKey(secret, 'utf8');

export const signAccessToken = (
  secret: string,
  { userId, role, passwordVersion }: Account,
) =>
  jwt.sign({ role, passwordVersion }, keyOf(secret), {
    subject: userId,
    expiresIn: LIFETIME_SEC,
  });

/** Null for a token that is forged, malformed or expired. */
export function readAccessToken(secret: string, token: string): Claims | null {
  try {
    return claims.parse(
      jwt.verify(token, keyOf(secret), { algorithms: ['HS256'] }),
    );
  } catch {
    return null;
  }
}
