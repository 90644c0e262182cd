import { countOf } from '@park-guide/core';
import type { Sql } from '../db/database';
import { Refusal } from '../errors';
import { keyedDigest } from './digests';

const WINDOW = '15 minutes';

interface Allowance {
  subject: string;
  attempts: number;
}

/**
 * The tight limit is on an email at one address, so that a stranger cannot
 * lock an editor out with a few guesses from elsewhere.
 */
export const allowancesFor = (
  secret: string,
  email: string,
  address: string,
): Allowance[] => [
  { subject: keyedDigest(secret, 'pair', email, address), attempts: 10 },
  { subject: keyedDigest(secret, 'address', address), attempts: 100 },
  { subject: keyedDigest(secret, 'email', email), attempts: 100 },
];

/**
 * Counts an attempt before its password is checked, so that guesses sent at once
 * cannot slip through. A refusal rolls the transaction back and counts nowhere.
 */
export async function spendAttempt(sql: Sql, allowances: Allowance[]) {
  for (const { subject, attempts } of allowances) {
    const [spent] = await sql<{ attempts: number; waitSec: number }>(
      `INSERT INTO sign_in_attempts AS so_far VALUES ($1, 1, now() + $2::interval)
       ON CONFLICT (subject) DO UPDATE SET
         attempts = CASE WHEN so_far.expires_at > now() THEN so_far.attempts + 1 ELSE 1 END,
         expires_at = CASE WHEN so_far.expires_at > now() THEN so_far.expires_at ELSE excluded.expires_at END
       RETURNING attempts, ceil(extract(epoch FROM expires_at - now()))::int AS "waitSec"`,
      [subject, WINDOW],
    );
    if (spent.attempts > attempts) {
      const wait = countOf(Math.ceil(spent.waitSec / 60), 'minute');
      throw new Refusal(
        429,
        `Too many sign-in attempts. Try again in ${wait}.`,
      ).retryAfter(spent.waitSec);
    }
  }
}

/** Only wrong passwords count. */
export async function refundAttempt(sql: Sql, allowances: Allowance[]) {
  for (const { subject } of allowances) {
    await sql(
      'UPDATE sign_in_attempts SET attempts = greatest(0, attempts - 1) WHERE subject = $1',
      [subject],
    );
  }
}
