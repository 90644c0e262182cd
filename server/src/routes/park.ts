import {
  parkPatch,
  readInput,
  type Park,
  type ParkFile,
} from '@park-guide/core';
import { Router } from 'express';
import type { Context } from '../context';
import type { Sql } from '../db/database';
import { requireEditor, roleOf } from '../middleware/auth';
import { jsonBody } from '../middleware/jsonBody';
import { zoneOffsets } from '../zoneOffsets';

export async function describePark(sql: Sql, park: ParkFile): Promise<Park> {
  const [edited] = await sql<{ holidays: string[] | null }>(
    'SELECT to_json(holidays) AS holidays FROM park_settings',
  );
  return {
    ...park,
    holidays: edited?.holidays ?? park.holidays,
    offsets: zoneOffsets(park.timeZone, new Date().getUTCFullYear()),
  };
}

export const parkRoutes = ({ db, park }: Context) =>
  Router().patch('/park', requireEditor, jsonBody, async (req, res) => {
    const { holidays } = readInput(parkPatch, req.body);
    const changed = await db.transaction(roleOf(req), async sql => {
      await sql(
        `INSERT INTO park_settings (holidays) VALUES ($1)
         ON CONFLICT (only_row) DO UPDATE SET holidays = excluded.holidays`,
        [holidays],
      );
      return describePark(sql, park);
    });
    res.json(changed);
  });
