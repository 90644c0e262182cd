import { readInput, resources } from '@park-guide/core';
import { Router, type RequestHandler } from 'express';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { refuseIfFull } from '../media/diskSpace';
import { insertMedia } from '../media/insertMedia';
import { isFileName, urlOf } from '../media/names';
import { prepareMedia } from '../media/prepare';
import { receiveFile } from '../media/receive';
import { isSigned, signDrafts } from '../media/signatures';
import { withStaging } from '../media/staging';
import { visibleFiles } from '../media/visibleFiles';
import { requireEditor, roleOf } from '../middleware/auth';
import { writeOnce } from '../middleware/idempotency';

const uploadFields = resources.media.record
  .pick({ postId: true, exhibitionId: true, altText: true })
  .partial()
  .strict();

function readFields(form: object) {
  // A form has no null: a field left blank counts as left out.
  const filled = Object.entries(form).filter(([, value]) => value !== '');
  const fields = readInput(uploadFields, Object.fromEntries(filled));
  if (!fields.postId === !fields.exhibitionId) {
    throw Refusal.about(
      400,
      'postId',
      'or exhibitionId is required, but not both',
    );
  }
  return fields;
}

function upload(context: Context): RequestHandler {
  const { db } = context;
  // Bounds the memory, and leaves threads free to serve visitors their files.
  const inTurn = pLimit(2);

  return async (req, res) => {
    const { body } = await withStaging(context, async staging => {
      const { file, digest } = await receiveFile(req, res, staging.dir);
      const fields = readFields(req.body);
      const prepared = await inTurn(() => prepareMedia(file, staging.dir));
      if (res.destroyed) {
        throw new Refusal(400, 'The upload was cancelled.');
      }
      return writeOnce(
        db,
        req,
        sql => insertMedia(sql, staging, prepared, fields),
        digest,
      );
    }).catch(refuseIfFull);

    const [media] = await db.transaction(roleOf(req), sql =>
      signDrafts(context, sql, [body]),
    );
    res.status(201).json(media);
  };
}

function download({ db, config, secret }: Context): RequestHandler {
  const isVisible = visibleFiles(db);
  const isStored = (url: string) =>
    db.transaction('editor', async sql => {
      const rows = await sql('SELECT FROM media WHERE $1 IN (url, thumb_url)', [
        url,
      ]);
      return rows.length > 0;
    });

  return async (req, res) => {
    const name = String(req.params.name);
    const url = urlOf(name);
    const asEditor =
      roleOf(req) === 'editor' || isSigned(secret, url, req.query);
    if (!isFileName(name) || !(await (asEditor ? isStored : isVisible)(url))) {
      throw new Refusal(404, 'There is no such file.');
    }
    res.sendFile(name, {
      root: config.mediaDir,
      headers: {
        // Caches must ask each time, or an unpublished file would stay in view.
        'Cache-Control': `${asEditor ? 'no-store' : 'no-cache'}, no-transform`,
        ETag: `"${name}"`,
      },
    });
  };
}

export const mediaRoutes = (context: Context): Router =>
  Router()
    .post('/media', requireEditor, upload(context))
    .get('/files/:name', download(context));
