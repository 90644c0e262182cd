import {
  chmodSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { createWalker, runToEnd } from '@park-guide/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PbfReader } from 'pbf';
import { importPark } from '../import/importPark';
import { tilesOver } from '../tiles/grid';
import { OVERZOOM, readTileSet, vectorName } from '../tiles/tileSet';
import { toXml } from './formats';

/** For each test, an empty folder in which to make the park folder `dir`. */
export function parkPerTest() {
  const park = {
    scratch: '',
    dir: '',
    file: (name: string) => path.join(park.dir, name),
    importFile: (file: string, options = {}) =>
      importPark(file, {
        name: 'Test Park',
        timeZone: 'America/Sao_Paulo',
        out: park.dir,
        ...options,
      }),
    save(content, name = 'map.osm') {
      writeFileSync(path.join(park.scratch, name), content);
      return path.join(park.scratch, name);
    },
    import: (town, options = {}) =>
      park.importFile(park.save(toXml(town)), options),
  };
  beforeEach(() => {
    park.scratch = mkdtempSync(path.join(tmpdir(), 'park-test-'));
    park.dir = path.join(park.scratch, 'park');
  });
  afterEach(() => rmSync(park.scratch, { recursive: true }));
  return park;
}

/** Every entry under a folder, with a file's content. */
export const contentsOf = (dir: string) =>
  Object.fromEntries(
    readdirSync(dir, { recursive: true }).map(name => {
      const file = path.join(dir, name);
      return [name, statSync(file).isFile() && readFileSync(file, 'latin1')];
    }),
  );

/** Root may write anywhere, so it becomes "nobody" meanwhile. */
export async function whileReadOnly(dir: string, work) {
  const isRoot = process.geteuid() === 0;
  chmodSync(path.dirname(dir), 0o755);
  chmodSync(dir, 0o555);
  try {
    isRoot && process.seteuid(65534);
    return await work();
  } finally {
    isRoot && process.seteuid(0);
    chmodSync(dir, 0o755);
  }
}

export function metresOnFoot(dir: string, from, to) {
  const paths = JSON.parse(readFileSync(path.join(dir, 'paths.json'), 'utf8'));
  return runToEnd(
    createWalker(paths).walksFrom(from, [{ ...to, id: 'to' }]),
  ).get('to')?.metres;
}

/** One layer of the deepest vector tiles, as GeoJSON. */
export async function layerOf(dir: string, name: string) {
  const tileSet = await readTileSet(dir);
  return tilesOver(tileSet.bounds, tileSet.maxZoom - OVERZOOM).flatMap(tile => {
    const bytes = readFileSync(path.join(tileSet.dir, vectorName(tile)));
    const layer = new VectorTile(new PbfReader(bytes)).layers[name];
    return Array.from({ length: layer?.length }, (_, n) =>
      layer.feature(n).toGeoJSON(tile.x, tile.y, tile.z),
    );
  });
}

/** What the vector tiles show at each place. */
export async function groundAt(dir: string, ...places) {
  const areas = await layerOf(dir, 'areas');
  return places.map(
    ({ lat, lng }) =>
      areas.findLast(area => booleanPointInPolygon([lng, lat], area))
        ?.properties.kind ?? 'land',
  );
}
