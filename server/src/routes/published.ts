import { RESOURCES } from '@park-guide/core';
import { Router } from 'express';
import { sendPrepared } from '../cache/prepared';
import { visitorCache } from '../cache/visitorCache';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import { wantsDrafts } from './content';
import { describePark } from './park';

/** What every visitor reads: the park and the published lists. */
export function publishedRoutes({ db, park }: Context): Router {
  const cached = visitorCache(db);
  const router = Router();

  for (const resource of RESOURCES) {
    router.get(`/${resource}`, async (req, res, next) => {
      if (wantsDrafts(req)) {
        return next();
      }
      const list = await cached(resource, sql => listRecords(sql, resource));
      sendPrepared(req, res, list);
    });
  }
  return router.get('/park', async (req, res) =>
    sendPrepared(
      req,
      res,
      await cached('park', sql => describePark(sql, park)),
    ),
  );
}
