import * as z from 'zod';
import { date, instant, listOf, position, requiredText } from './fields';

const { lat, lng } = position;

/** A park folder's `park.json`. */
export const parkFile = z.object({
  name: requiredText(200),
  centre: z.object(position),
  bounds: z.object({ west: lng, south: lat, east: lng, north: lat }),
  timeZone: requiredText(80),
  holidays: listOf(date, 1000).overwrite(dates => [...new Set(dates)].sort()),
});

export const parkPatch = parkFile.pick({ holidays: true });

/** `GET /park`. The offsets let a phone tell park time with no zone database. */
export const parkRecord = parkFile.extend({
  offsets: z.array(z.object({ from: instant, offsetMin: z.int() })).min(1),
});

export type ParkFile = z.output<typeof parkFile>;
export type Park = z.output<typeof parkRecord>;
