import path from 'node:path';
import type { Bounds } from '@park-guide/core';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { writeInto } from '../replaceEntries';
import { BLEED_DP, TILE_DP, zoomsFor } from './grid';
import { LAYER_FIELDS, type Layers } from './layers';
import { checksumOf, OVERZOOM, vectorName, vectorTiles } from './tileSet';

const EXTENT = 8192;
const BUFFER = (EXTENT * BLEED_DP) / TILE_DP;

/** Cuts the layers into Mapbox Vector Tiles under `tiles/`, with a TileJSON file. */
export async function writeTiles(
  parkDir: string,
  layers: Layers,
  bounds: Bounds,
) {
  const dir = path.join(parkDir, 'tiles');
  const tileSet = { dir, bounds, ...zoomsFor(bounds) };
  const maxZoom = tileSet.maxZoom - OVERZOOM;
  const cutters = Object.entries(layers).map(([name, features]) => ({
    name,
    cutter: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom, extent: EXTENT, buffer: BUFFER, tolerance: 6 },
    ),
  }));

  for (const tile of vectorTiles(tileSet)) {
    const cut = cutters.flatMap(({ name, cutter }) => {
      const layer = cutter.getTile(tile.z, tile.x, tile.y);
      return layer?.features.length ? [[name, layer] as const] : [];
    });
    const bytes = vtPbf.fromGeojsonVt(Object.fromEntries(cut), {
      version: 2,
      extent: EXTENT,
    });
    await writeInto(dir, vectorName(tile), bytes);
  }

  const tileJson = {
    tilejson: '3.0.0',
    tiles: ['{z}/{x}/{y}.mvt'],
    attribution: '© OpenStreetMap contributors',
    bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
    minzoom: tileSet.minZoom,
    maxzoom: maxZoom,
    checksum: checksumOf(tileSet),
    vector_layers: Object.entries(LAYER_FIELDS).map(([id, fields]) => ({
      id,
      fields,
    })),
  };
  await writeInto(dir, 'tiles.json', `${JSON.stringify(tileJson, null, 2)}\n`);
}
