import { existsSync, openSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';
import { hasDatabase, onDemand } from '../db/open';
import { unlessGone } from '../files';
import { readManifest } from '../paths';
import {
  DATABASE,
  FORMAT,
  MANIFEST,
  type Manifest,
  type Tables,
} from './format';
import { dumpDatabase, filesOf, holdsData } from './tables';
import { writeArchive, type AddEntry } from './writeArchive';

const asJson = (value: unknown) => Buffer.from(JSON.stringify(value));

async function takeSnapshot(config: Config) {
  const dump =
    hasDatabase(config) &&
    (await onDemand(config).transaction(
      'owner',
      async sql => (await holdsData(sql)) && dumpDatabase(sql),
      { snapshot: true },
    ));
  if (!dump) {
    throw new Error(
      `There is no park ${config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`}. Use the server's DATA_DIR and DATABASE_URL.`,
    );
  }
  return dump;
}

function lostFiles({ mediaDir }: Config, tables: Tables, lost: Set<string>) {
  const parentIds = new Set(
    tables.media
      .filter(row => filesOf({ media: [row] }).some(name => lost.has(name)))
      .map(row => row.post_id ?? row.exhibition_id),
  );
  const parents = [...tables.posts, ...tables.exhibitions]
    .filter(row => parentIds.has(row.id))
    .map(row => `"${row.title ?? row.name}"`);
  const more = parents.length > 5 ? ` and ${parents.length - 5} more` : '';
  return new Error(
    `${mediaDir} lacks files of ${parents.slice(0, 5).join(', ')}${more}. Check DATA_DIR, or delete the broken media in the Editor Console.`,
  );
}

/**
 * Copies the files of a snapshot, and gives that snapshot. Nobody waits for the
 * copying, so an editor may delete a file first: then a newer snapshot is taken.
 */
async function copyFiles(config: Config, add: AddEntry) {
  const copied = new Set<string>();
  const missing = new Set<string>();
  for (;;) {
    const dump = await takeSnapshot(config);
    const wanted = filesOf(dump.tables).filter(name => !copied.has(name));
    const lost = wanted.filter(name => missing.has(name));
    if (lost.length > 0) {
      throw lostFiles(config, dump.tables, new Set(lost));
    }
    for (const name of wanted) {
      try {
        add(name, openSync(path.join(config.mediaDir, name), 'r'));
        copied.add(name);
      } catch (error) {
        await unlessGone(error);
        missing.add(name);
      }
    }
    if (wanted.every(name => copied.has(name))) {
      return dump;
    }
  }
}

/** Writes the database and its media, as they were at one moment, to a new file. */
export async function backUp(config: Config, file: string): Promise<Tables> {
  if (existsSync(file)) {
    throw new Error(`${file} already exists. Give the name of a new file.`);
  }
  await mkdir(path.dirname(file), { recursive: true });
  return writeArchive(file, async add => {
    const manifest: Manifest = {
      format: FORMAT,
      release: readManifest().version,
      createdAt: new Date().toISOString(),
    };
    add(MANIFEST, asJson(manifest));
    const dump = await copyFiles(config, add);
    add(DATABASE, asJson(dump));
    return dump.tables;
  });
}
