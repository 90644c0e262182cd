import {
  isMarkerCode,
  markerRequest,
  readInput,
  UNKNOWN_MARKER,
} from '@park-guide/core';
import { Router } from 'express';
import type { Context } from '../context';
import { issueMarkerCode } from '../db/markerCodes';
import { updateRecord } from '../db/records';
import { Refusal } from '../errors';
import { requireEditor } from '../middleware/auth';
import { writeOnce } from '../middleware/idempotency';
import { jsonBody } from '../middleware/jsonBody';
import { idOf, noSuchRecord } from './content';

export function markerRoutes({ db }: Context): Router {
  const router = Router();

  // As the visitor whoever asks: an editor who scans sees what visitors will.
  router.get('/markers/:code', async ({ params: { code } }, res) => {
    const [found] = isMarkerCode(code)
      ? await db.transaction('visitor', sql =>
          sql('SELECT id AS "postId" FROM posts WHERE marker_code = $1', [
            code,
          ]),
        )
      : [];
    if (!found) {
      throw new Refusal(404, UNKNOWN_MARKER);
    }
    res.json(found);
  });

  router.post(
    '/posts/:id/marker',
    requireEditor,
    jsonBody,
    async (req, res) => {
      const id = idOf(req, 'posts');
      const { design } = readInput(markerRequest, req.body);
      const { body } = await writeOnce(db, req, async sql => {
        const markerCode = await issueMarkerCode(sql);
        const change = { markerCode, markerDesign: design };
        if (!(await updateRecord(sql, 'posts', id, change))) {
          throw noSuchRecord();
        }
        return { markerCode };
      });
      res.status(201).json(body);
    },
  );

  return router;
}
