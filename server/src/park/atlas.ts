import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { copyFile, cp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { AtlasManifest } from '@park-guide/core';
import { PALETTES, THEMES } from './raster/palettes';
import { replaceEntries, Unwritable, writeInto } from './replaceEntries';
import { keyOf, tilesOver } from './tiles/grid';
import { readTileSet } from './tiles/tileSet';

export type OnProgress = (line: string) => void;

/** Raise this when raster/ draws differently, so that built atlases are redone. */
const STYLE_REVISION = 4;

const entriesOf = (dir: string) =>
  existsSync(dir) ? readdirSync(dir).sort() : [];

const ownFonts = (parkDir: string) =>
  entriesOf(path.join(parkDir, 'fonts'))
    .filter(name => /^[^.].*\.(ttf|otf|woff2?)$/i.test(name))
    .map(name => path.join(parkDir, 'fonts', name));

function readManifest(atlasDir: string): AtlasManifest | null {
  try {
    return JSON.parse(readFileSync(path.join(atlasDir, 'atlas.json'), 'utf8'));
  } catch {
    return null;
  }
}

function holds(atlasDir: string, { version, tiles }: AtlasManifest) {
  const images = THEMES.flatMap(theme =>
    tiles.map(key => `${theme}/${key}.png`),
  );
  return (
    readManifest(atlasDir)?.version === version &&
    ['paths.json', ...images].every(name =>
      existsSync(path.join(atlasDir, name)),
    )
  );
}

/** The folder of map images and footpaths that the app ships, built if it is out of date. */
export async function ensureAtlas(
  parkDir: string,
  onProgress: OnProgress = () => {},
): Promise<string> {
  const tileSet = await readTileSet(parkDir);
  const paths = path.join(parkDir, 'paths.json');
  const fonts = ownFonts(parkDir);
  const { bounds, minZoom, maxZoom, checksum } = tileSet;

  const hash = createHash('sha256').update(
    JSON.stringify([STYLE_REVISION, PALETTES, bounds, checksum]),
  );
  fonts.forEach(file => hash.update(readFileSync(file)));
  const manifest: AtlasManifest = {
    version: hash.digest('hex').slice(0, 16),
    bounds,
    minZoom,
    maxZoom,
    tiles: tilesOver(bounds, minZoom, maxZoom).map(keyOf),
  };

  const atlasDir = path.join(parkDir, 'atlas');
  if (!holds(atlasDir, manifest)) {
    await replaceEntries(parkDir, async scratch => {
      // Loaded late: a start with a fresh atlas needs no drawing library.
      const { rasterise } = await import('./raster/rasterise');
      const fresh = path.join(scratch, 'atlas');
      await rasterise(tileSet, fonts, fresh, onProgress);
      await copyFile(paths, path.join(fresh, 'paths.json'));
      await writeInto(fresh, 'atlas.json', JSON.stringify(manifest));
      // Another server may have finished first, and be serving its copy.
      if (holds(atlasDir, manifest)) {
        await rm(fresh, { recursive: true });
      }
    }).catch(error => {
      throw error instanceof Unwritable
        ? new Error(
            `The map must be drawn, but ${error.message} Run "park-guide park build" once as a user who may write there, with the same PARK_DIR.`,
          )
        : error;
    });
  }
  return atlasDir;
}

/** Makes `target` an exact copy of an atlas. It must be new, empty or an atlas. */
export async function copyAtlas(atlasDir: string, target: string) {
  if (holds(target, readManifest(atlasDir)!)) {
    return;
  }
  const entries = entriesOf(target);
  if (entries.length > 0 && !entries.includes('atlas.json')) {
    throw new Error(
      `${target} holds other files, which the copy would replace. Name a new or empty folder.`,
    );
  }
  const { dir, base } = path.parse(path.resolve(target));
  await replaceEntries(dir, scratch =>
    cp(atlasDir, path.join(scratch, base), { recursive: true }),
  );
}
