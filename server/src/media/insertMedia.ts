import type { Media } from '@park-guide/core';
import type { Sql } from '../db/database';
import { insertRecord } from '../db/records';
import { urlOf } from './names';
import type { PreparedMedia } from './prepare';
import type { Staging } from './staging';

type Fields = Partial<Pick<Media, 'postId' | 'exhibitionId' | 'altText'>>;

/** Adds a prepared file at the end of its post's or exhibition's gallery. */
export async function insertMedia(
  sql: Sql,
  staging: Staging,
  { name, thumbName, ...measured }: PreparedMedia,
  fields: Fields,
): Promise<Media> {
  const parentId = fields.postId ?? fields.exhibitionId;
  // Uploads to one gallery take turns, so that each gets a place of its own.
  await sql('SELECT pg_advisory_xact_lock(hashtext($1))', [parentId]);
  const [{ sortOrder }] = await sql<{ sortOrder: number }>(
    `SELECT least(coalesce(max(sort_order) + 1, 0), 1000000) AS "sortOrder"
     FROM media WHERE $1 IN (post_id, exhibition_id)`,
    [parentId],
  );
  const media = await insertRecord(sql, 'media', {
    ...fields,
    ...measured,
    sortOrder,
    url: urlOf(name),
    thumbUrl: urlOf(thumbName),
  });
  await staging.place([name, thumbName]);
  return media;
}
