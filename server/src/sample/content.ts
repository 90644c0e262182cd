import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readInput } from '@park-guide/core';
import * as z from 'zod';
import { unlessGone } from '../files';

// Only what differs from the API is declared here: the other fields of a record
// are checked as an editor's would be. Days count from the day of loading.

const attachment = z.strictObject({ file: z.string(), altText: z.string() });
const gallery = z.array(attachment).default([]);
const anyFields = z.looseObject({});
const clock = z.iso.time({ precision: -1 });

const FILES = {
  posts: z.looseObject({
    gallery,
    photoFrame: attachment.optional(),
    game: z.looseObject({ model: attachment }).optional(),
  }),
  exhibitions: z.looseObject({
    gallery,
    exceptions: z
      .array(z.looseObject({ fromDay: z.int(), toDay: z.int() }))
      .default([]),
  }),
  buildings: z.looseObject({ shops: z.array(anyFields) }),
  performances: z.looseObject({ day: z.int(), starts: clock, ends: clock }),
  'smart-items': anyFields,
};

export type Attachment = z.output<typeof attachment>;
export type SampleContent = {
  [Name in keyof typeof FILES]: z.output<(typeof FILES)[Name]>[];
};

/** Puts the file's path in front of whatever goes wrong with it. */
export const blaming = (file: string) => (error: Error) =>
  Promise.reject(new Error(`${file}: ${error.message}`, { cause: error }));

/** Reads the lists of a park folder's `content/`. One that is left out is empty. */
export async function readContent(dir: string): Promise<SampleContent> {
  const lists = Object.entries(FILES).map(([name, record]) => {
    const file = path.join(dir, `${name}.json`);
    return readFile(file)
      .then(bytes => JSON.parse(new TextDecoder().decode(bytes)), unlessGone)
      .then(list => [name, readInput(z.array(record), list ?? [])])
      .catch(blaming(file));
  });
  return Object.fromEntries(await Promise.all(lists));
}
