import { RESOURCES } from '@park-guide/core';
import { Router } from 'express';
import { sendPrepared } from '../cache/prepared';
import { visitorCache } from '../cache/visitorCache';
import type { Context } from '../context';
import { listRecords } from '../db/records';
import { wantsDrafts } from './content';
import { describePark } from './park';

const NAMES = ['park', ...RESOURCES] as const;

/** What every visitor reads: the park, the published lists, and all their tags at once. */
export function publishedRoutes({ db, park }: Context): Router {
  const cached = visitorCache(db);
  const answerFor = (name: (typeof NAMES)[number]) =>
    cached(name, sql =>
      name === 'park' ? describePark(sql, park) : listRecords(sql, name),
    );
  const router = Router();

  for (const name of NAMES) {
    router.get(`/${name}`, async (req, res, next) =>
      name !== 'park' && wantsDrafts(req)
        ? next()
        : sendPrepared(req, res, await answerFor(name)),
    );
  }
  return router.get('/etags', async (_req, res) => {
    const etags = await Promise.all(
      NAMES.map(async name => [name, `W/${(await answerFor(name)).tag}`]),
    );
    res.set('Cache-Control', 'no-store').json(Object.fromEntries(etags));
  });
}
