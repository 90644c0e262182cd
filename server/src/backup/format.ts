import * as z from 'zod';

// A backup is a tar of one folder, which holds these three files and the media files.
export const FOLDER = 'park-guide-backup';
export const MANIFEST = 'manifest.json';
export const DATABASE = 'database.json';
/** Written last, as `sha256sum` writes it, so it also shows that nothing is cut off. */
export const CHECKSUMS = 'SHA256SUMS';

/** Rises when the layout changes. A change to the tables needs only its migration. */
export const FORMAT = 1;

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  createdAt: z.iso.datetime(),
});

export const dumpSchema = z.object({
  migrations: z.array(z.string()),
  tables: z.record(z.string(), z.array(z.looseObject({}))),
});

export type Manifest = z.output<typeof manifestSchema>;
export type Dump = z.output<typeof dumpSchema>;
export type Tables = Dump['tables'];
