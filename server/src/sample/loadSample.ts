import path from 'node:path';
import {
  addDays,
  dateOf,
  fromParkTime,
  readNew,
  toParkTime,
  type Resource,
} from '@park-guide/core';
import type { Context } from '../context';
import type { Sql } from '../db/database';
import { insertRecord, updateRecord } from '../db/records';
import { insertMedia } from '../media/insertMedia';
import type { Staging } from '../media/staging';
import { zoneOffsets } from '../zoneOffsets';
import { prepareAttachments } from './attachments';
import { blaming, readContent, type Attachment } from './content';

type Parent = { postId: string } | { exhibitionId: string };

/** Dates and instants by the park's clocks, in days from today. */
function calendarOf(timeZone: string) {
  const offsets = zoneOffsets(timeZone, new Date().getUTCFullYear());
  const today = dateOf(toParkTime(Date.now(), offsets));
  const date = (day: number) => addDays(today, day);
  const instant = (day: number, clock: string) =>
    new Date(fromParkTime(`${date(day)}T${clock}`, offsets)[0]).toISOString();
  return { date, instant };
}

/** Adds the park folder's `content/`, published. Open the transaction inside `withStaging`. */
export async function loadSample(
  { config, park }: Context,
  sql: Sql,
  staging: Staging,
) {
  const dir = path.join(config.parkDir, 'content');
  const content = await readContent(dir);
  const prepared = await prepareAttachments(content, dir, staging.dir);
  const { date, instant } = calendarOf(park.timeZone);

  const insert = async (resource: Resource, fields: object) =>
    insertRecord(
      sql,
      resource,
      readNew(resource, { published: true, ...fields }),
    );
  const add = (resource: Resource, fields: Record<string, unknown>) =>
    insert(resource, fields).then(
      record => record.id,
      blaming(
        `${dir}, ${resource} ${JSON.stringify(fields.title ?? fields.name ?? fields)}`,
      ),
    );
  const attach = async (parent: Parent, { file, altText }: Attachment) =>
    (
      await insertMedia(sql, staging, prepared.get(file)!, {
        ...parent,
        altText,
      })
    ).id;
  const attachAll = async (parent: Parent, gallery: Attachment[]) => {
    const ids = [];
    for (const attachment of gallery) {
      ids.push(await attach(parent, attachment));
    }
    return ids;
  };

  for (const { gallery, photoFrame, game, ...post } of content.posts) {
    const postId = await add('posts', post);
    const [coverMediaId] = await attachAll({ postId }, gallery);
    const photoFrameMediaId =
      photoFrame && (await attach({ postId }, photoFrame));
    await updateRecord(sql, 'posts', postId, {
      coverMediaId,
      photoFrameMediaId,
    });
    if (game) {
      const { model, ...rules } = game;
      await add('ar-games', {
        ...rules,
        postId,
        modelMediaId: await attach({ postId }, model),
      });
    }
  }
  for (const { gallery, ...exhibition } of content.exhibitions) {
    const exceptions = exhibition.exceptions.map(
      ({ fromDay, toDay, ...rest }) => ({
        ...rest,
        from: date(fromDay),
        to: date(toDay),
      }),
    );
    await attachAll(
      { exhibitionId: await add('exhibitions', { ...exhibition, exceptions }) },
      gallery,
    );
  }
  for (const { shops, ...building } of content.buildings) {
    const buildingId = await add('buildings', building);
    for (const shop of shops) {
      await add('shops', { ...shop, buildingId });
    }
  }
  for (const { day, starts, ends, ...show } of content.performances) {
    await add('performances', {
      ...show,
      startsAt: instant(day, starts),
      endsAt: instant(day, ends),
    });
  }
  for (const item of content['smart-items']) {
    await add('smart-items', item);
  }
}
