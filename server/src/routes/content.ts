import {
  readNew,
  readPatch,
  type Media,
  type RecordOf,
  type Resource,
} from '@park-guide/core';
import { Router, type Request } from 'express';
import * as z from 'zod';
import type { Context } from '../context';
import type { Sql } from '../db/database';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  listRecords,
  updateRecord,
} from '../db/records';
import { Refusal } from '../errors';
import { signDrafts } from '../media/signatures';
import { sweepFiles } from '../media/sweep';
import { requireEditor, roleOf } from '../middleware/auth';
import { writeOnce } from '../middleware/idempotency';
import { jsonBody } from '../middleware/jsonBody';

const FACILITY_ID = /^[\w.:-]{1,100}$/;

export function wantsDrafts({ query: { include } }: Request): boolean {
  if (include !== undefined && include !== 'drafts') {
    throw Refusal.about(400, 'include', 'must be "drafts" or left out');
  }
  return include === 'drafts';
}

export function idOf(req: Request, resource: Resource): string {
  const id = String(req.params.id);
  const [pattern, kind] =
    resource === 'facilities'
      ? [FACILITY_ID, "a facility's id"]
      : [z.regexes.guid, 'a UUID'];
  if (!pattern.test(id)) {
    throw Refusal.about(400, 'id', `must be ${kind}`);
  }
  return id;
}

export const noSuchRecord = () =>
  new Refusal(404, 'There is no such record. It may have been deleted.');

/** An editor's list, create, edit and delete, the same for every resource. */
export function contentRoutes(context: Context, resource: Resource): Router {
  const { db } = context;
  const router = Router();
  const all = router.route(`/${resource}`);
  const one = router.route(`/${resource}/:id`);

  const present = async (sql: Sql, records: RecordOf<Resource>[]) =>
    resource === 'media'
      ? signDrafts(context, sql, records as Media[])
      : records;

  all.get(requireEditor, async (req, res) => {
    const records = await db.transaction(roleOf(req), async sql =>
      present(sql, await listRecords(sql, resource)),
    );
    res.json(records);
  });

  // Media is created by uploading a file.
  if (resource !== 'media') {
    all.post(requireEditor, jsonBody, async (req, res) => {
      const fields = readNew(resource, req.body);
      const { body } = await writeOnce(db, req, sql =>
        insertRecord(sql, resource, fields),
      );
      res.status(201).json(body);
    });
  }

  one.patch(requireEditor, jsonBody, async (req, res) => {
    const id = idOf(req, resource);
    const patch = readPatch(resource, req.body);
    const [changed] = await db.transaction(roleOf(req), async sql => {
      const record = await updateRecord(sql, resource, id, patch);
      if (record) {
        return present(sql, [record]);
      }
      throw (await findRecord(sql, resource, id))
        ? Refusal.about(
            409,
            'updatedAt',
            'is out of date: someone else has changed this record',
          )
        : noSuchRecord();
    });
    res.json(changed);
  });

  one.delete(requireEditor, async (req, res) => {
    const id = idOf(req, resource);
    const deleted = await db.transaction(roleOf(req), sql =>
      deleteRecord(sql, resource, id),
    );
    if (!deleted) {
      throw noSuchRecord();
    }
    await sweepFiles(context);
    res.status(204).end();
  });

  return router;
}
