import { randomInt } from 'node:crypto';
import { MARKER_ALPHABET, MARKER_LENGTH } from '@park-guide/core';
import type { Sql } from './database';

const randomCode = () =>
  Array.from(
    { length: MARKER_LENGTH },
    () => MARKER_ALPHABET[randomInt(MARKER_ALPHABET.length)],
  ).join('');

/** A code that no post has ever had. */
export async function issueMarkerCode(
  sql: Sql,
  draw = randomCode,
): Promise<string> {
  const [issued] = await sql<{ code: string }>(
    'INSERT INTO marker_codes VALUES ($1) ON CONFLICT DO NOTHING RETURNING code',
    [draw()],
  );
  return issued?.code ?? issueMarkerCode(sql, draw);
}
