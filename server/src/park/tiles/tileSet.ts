import path from 'node:path';
import type { Bounds } from '@park-guide/core';
import * as z from 'zod';
import { readJsonFile } from '../folder';
import { keyOf, tilesOver, type Tile } from './grid';

/** The deepest vector tiles are fine enough to draw this many more zooms from. */
export const OVERZOOM = 2;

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
});

export async function readTileSet(parkDir: string): Promise<TileSet> {
  const dir = path.join(parkDir, 'tiles');
  const found = await readJsonFile(path.join(dir, 'tiles.json'), tileJson);
  const [west, south, east, north] = found.bounds;
  return {
    dir,
    bounds: { west, south, east, north },
    minZoom: found.minzoom,
    maxZoom: found.maxzoom + OVERZOOM,
  };
}

export const vectorName = (tile: Tile) => `${keyOf(tile)}.mvt`;

export const vectorTiles = ({ bounds, minZoom, maxZoom }: TileSet) =>
  tilesOver(bounds, minZoom, maxZoom - OVERZOOM);

export const vectorFiles = (tileSet: TileSet) =>
  vectorTiles(tileSet).map(tile => path.join(tileSet.dir, vectorName(tile)));
