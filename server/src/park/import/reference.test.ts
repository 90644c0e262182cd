import path from 'node:path';
import { readPark } from '../folder';
import { groundAt, metresOnFoot, parkPerTest } from '../testing/folders';
import { EXTRACTS, LAKE_WALK } from '../testing/reference';
import { runCli } from '../../testing/processes';

const folder = process.env.REFERENCE_DATA;
const park = parkPerTest();
const [helsinki, curitiba] = EXTRACTS;

async function countsAfterImport({ file, name, timeZone }) {
  const extract = path.resolve(folder, 'osm', file);
  await runCli({ DATA_DIR: park.scratch }, [
    'park',
    'import',
    extract,
    '--name',
    name,
    '--time-zone',
    timeZone,
    '--out',
    park.dir,
  ]);
  const { facilities } = await readPark(park.dir);
  return ['parking', 'ev_charging', 'toilet'].map(
    kind => facilities.filter(facility => facility.kind === kind).length,
  );
}

(folder ? describe : describe.skip)('real extracts', () => {
  test('Helsinki has its facilities, its lake and sea, and the way round the lake', async () => {
    expect(await countsAfterImport(helsinki)).toEqual(helsinki.counts);
    expect(
      await groundAt(
        park.dir,
        { lat: 60.18, lng: 24.9347 },
        { lat: 60.1767, lng: 24.947 },
      ),
    ).toEqual(['water', 'water']);
    const { from, to, metres } = LAKE_WALK;
    expect(
      Math.abs(metresOnFoot(park.dir, from, to) / metres - 1),
    ).toBeLessThan(0.05);
  });

  test('Curitiba has its facilities', async () => {
    expect(await countsAfterImport(curitiba)).toEqual(curitiba.counts);
  });
});
