import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parkFile, readInput, resources } from '@park-guide/core';
import * as z from 'zod';
import { codeOf } from '../errors';

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const parkSchema = parkFile
  .refine(({ timeZone }) => isTimeZone(timeZone), {
    path: ['timeZone'],
    error: 'must be a zone name such as Asia/Seoul',
  })
  .refine(
    ({ bounds }) => bounds.west < bounds.east && bounds.south < bounds.north,
    {
      path: ['bounds'],
      error: 'must have west below east and south below north',
    },
  );

const { kind, name, lat, lng, capacity, source } =
  resources.facilities.record.shape;

const facilitySchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, 'must be an id such as osm-n123'),
  kind,
  name,
  lat,
  lng,
  source: source.default('osm'),
  capacity: capacity.default(null),
});

const facilitiesSchema = z
  .array(facilitySchema, 'must be a list of facilities')
  .superRefine((facilities, context) => {
    const seen = new Set<string>();
    facilities.forEach(({ id }, at) => {
      if (seen.has(id)) {
        const message = `repeats ${id}`;
        context.addIssue({ code: 'custom', path: [at, 'id'], message });
      }
      seen.add(id);
    });
  });

export type ParkFacility = z.output<typeof facilitySchema>;

const FAULTS: Record<string, string | undefined> = {
  ENOENT:
    'no such file. docs/your-own-park.md tells how to make a park folder.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'it is not UTF-8 text. Save it again as UTF-8.',
};

/** A JSON file's checked content. The error names the file and the fault. */
export async function readJsonFile<T>(file: string, schema: z.ZodType<T>) {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(
      await readFile(file),
    );
    return readInput(schema, JSON.parse(text));
  } catch (cause) {
    const fault =
      FAULTS[codeOf(cause) ?? ''] ??
      (cause as Error).message.replace(/\s+/g, ' ');
    throw new Error(`${file}: ${fault}`, { cause });
  }
}

export const readParkFile = (dir: string) =>
  readJsonFile(path.join(dir, 'park.json'), parkSchema);

export const readPark = async (dir: string) => ({
  park: await readParkFile(dir),
  facilities: await readJsonFile(
    path.join(dir, 'facilities.json'),
    facilitiesSchema,
  ),
});
