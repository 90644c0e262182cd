import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { packageRoot } from '../../paths';
import { readPark } from '../folder';
import { contentsOf, metresOnFoot, parkPerTest } from '../testing/folders';
import { LAKE_WALK } from '../testing/reference';
import { lakeTown } from '../testing/town';
import { readTileSet } from '../tiles/tileSet';
import { drawPark } from './drawPark';

const park = parkPerTest();
const SAMPLE = path.join(packageRoot, 'parks/sample');
const inSample = name => path.join(SAMPLE, name);

test('the sample\'s tiles and paths are what "park draw" makes of its drawing', async () => {
  for (const name of ['park.json', 'drawing.geojson']) {
    cpSync(inSample(name), park.file(name));
  }
  await drawPark(park.dir);
  expect((await readTileSet(park.dir)).checksum).toBe(
    (await readTileSet(SAMPLE)).checksum,
  );
});

test("the sample's way round the lake is within 5% of the real one", () => {
  const { from, to, metres } = LAKE_WALK;
  expect(Math.abs(metresOnFoot(SAMPLE, from, to) / metres - 1)).toBeLessThan(
    0.05,
  );
});

test('every place in the sample can be walked to', async () => {
  const sample = await readPark(SAMPLE);
  const places = ['posts', 'exhibitions', 'buildings']
    .flatMap(name =>
      JSON.parse(readFileSync(inSample(`content/${name}.json`), 'utf8')),
    )
    .concat(sample.facilities);
  expect(
    places.filter(place => !metresOnFoot(SAMPLE, sample.park.centre, place)),
  ).toEqual([]);
});

test('a drawing in a national grid is refused, and the old map stays', async () => {
  await park.import(lakeTown());
  const geometry = { type: 'Point', coordinates: [385_000, 6_672_000] };
  writeFileSync(
    park.file('drawing.geojson'),
    JSON.stringify({ features: [{ geometry }] }),
  );
  const before = contentsOf(park.dir);
  await expect(drawPark(park.dir)).rejects.toThrow(
    /drawing.geojson: .*must be in degrees/,
  );
  expect(contentsOf(park.dir)).toEqual(before);
});
