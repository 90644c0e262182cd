import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Bounds } from '@park-guide/core';
import * as z from 'zod';
import { readJsonFile } from '../folder';
import { checkArea } from '../import/limits';
import { keyOf, tilesOver, type Tile } from './grid';

/** The deepest vector tiles are fine enough to draw this many more zooms from. */
export const OVERZOOM = 2;

const REMAKE = 'Run "park import" or "park draw" again.';

/** A park's vector tiles, and the zooms at which they are drawn. */
export interface TileSet {
  dir: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

const zoom = z.int().min(0).max(20);
const tileJson = z.object({
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  minzoom: zoom,
  maxzoom: zoom,
  checksum: z.string(),
});

export const vectorName = (tile: Tile) => `${keyOf(tile)}.mvt`;

export const vectorTiles = ({ bounds, minZoom, maxZoom }: TileSet) =>
  tilesOver(bounds, minZoom, maxZoom - OVERZOOM);

/** Covers the tiles and the `paths.json` beside them. A tile that is cut short would otherwise just draw as bare land. */
export function checksumOf(tileSet: TileSet): string {
  const hash = createHash('sha256');
  for (const name of [
    '../paths.json',
    ...vectorTiles(tileSet).map(vectorName),
  ]) {
    const file = path.join(tileSet.dir, name);
    if (!existsSync(file)) {
      throw new Error(`${file} is missing. ${REMAKE}`);
    }
    hash.update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function readTileSet(parkDir: string) {
  const dir = path.join(parkDir, 'tiles');
  const found = await readJsonFile(path.join(dir, 'tiles.json'), tileJson);
  const [west, south, east, north] = found.bounds;
  const tileSet = {
    dir,
    bounds: { west, south, east, north },
    minZoom: found.minzoom,
    maxZoom: found.maxzoom + OVERZOOM,
    checksum: found.checksum,
  };
  checkArea(tileSet.bounds, REMAKE);
  if (checksumOf(tileSet) !== found.checksum) {
    throw new Error(
      `The tiles or paths.json in ${parkDir} are damaged. ${REMAKE}`,
    );
  }
  return tileSet;
}
