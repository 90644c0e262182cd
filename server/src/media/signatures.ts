import { timingSafeEqual } from 'node:crypto';
import type { Media } from '@park-guide/core';
import { keyedDigest } from '../auth/digests';
import type { Context } from '../context';
import type { Sql } from '../db/database';

/** A signed address stays the same for one period, and works through the next. */
const PERIOD_SEC = 15 * 60;

const signatureOf = (secret: string, url: string, expires: number) =>
  keyedDigest(secret, 'file', url, String(expires));

export function signUrl(secret: string, url: string, nowMs = Date.now()) {
  const expires = (Math.floor(nowMs / 1000 / PERIOD_SEC) + 2) * PERIOD_SEC;
  return `${url}?expires=${expires}&signature=${signatureOf(secret, url, expires)}`;
}

export function isSigned(
  secret: string,
  url: string,
  query: Record<string, unknown>,
) {
  const expires = Number(query.expires);
  if (!(expires * 1000 > Date.now())) {
    return false;
  }
  const given = Buffer.from(String(query.signature));
  const right = Buffer.from(signatureOf(secret, url, expires));
  return given.length === right.length && timingSafeEqual(given, right);
}

/** In an editor's transaction, signs the addresses of the media that visitors cannot see. */
export async function signDrafts(
  { secret }: Context,
  sql: Sql,
  media: Media[],
): Promise<Media[]> {
  // Asking as a visitor leaves the rule in one place: the table's policy.
  await sql('SET LOCAL ROLE park_visitor');
  const rows = await sql<{ id: string }>(
    'SELECT id FROM media WHERE id = ANY ($1)',
    [media.map(item => item.id)],
  );
  await sql('SET LOCAL ROLE park_editor');

  const visible = new Set(rows.map(row => row.id));
  return media.map(item =>
    visible.has(item.id)
      ? item
      : {
          ...item,
          url: signUrl(secret, item.url),
          thumbUrl: signUrl(secret, item.thumbUrl),
        },
  );
}
