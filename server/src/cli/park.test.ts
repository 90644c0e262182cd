import { existsSync, readdirSync } from 'node:fs';
import { parkPerTest } from '../park/testing/folders';
import { toPbf } from '../park/testing/formats';
import { boxOf, lakeTown } from '../park/testing/town';
import { sitePerTest } from '../testing/site';

const park = parkPerTest();
const sites = [sitePerTest(), sitePerTest()];

const importWith = (...options) =>
  sites[0].cli([
    'park',
    'import',
    park.save(toPbf(lakeTown()), 'town.osm.pbf'),
    '--name',
    'Lagoa',
    '--time-zone',
    'America/Sao_Paulo',
    '--out',
    park.dir,
    ...options,
  ]);

test('an imported park is served by two servers that start on it at once', async () => {
  const bounds = boxOf(40, 150, 160, 250);
  const pasted = `(${Object.values(bounds).join(', ').replaceAll('-', '−')})`;
  expect(await importWith('--bbox', pasted)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(
      /^Reading .*0 car parks, 0 chargers and 1 toilet\./s,
    ),
  });

  await Promise.all(
    sites.map(async site => {
      site.env.PARK_DIR = park.dir;
      const { visitor } = await site.serve([]);
      expect((await visitor.get('/park')).body).toMatchObject({
        name: 'Lagoa',
        bounds,
      });
      expect((await visitor.get('/facilities')).body).toMatchObject([
        { id: 'osm-n1' },
      ]);
      await visitor.get('/posts').expect(200, []);
      const { body } = await visitor.get('/app/atlas/atlas.json');
      await visitor
        .get(`/app/atlas/dark/${body.tiles.at(-1)}.png`)
        .expect('Content-Type', 'image/png');
    }),
  );
  expect(readdirSync(park.dir).sort()).toEqual([
    'atlas',
    'facilities.json',
    'park.json',
    'paths.json',
    'tiles',
  ]);
});

test('a mistyped option is explained before anything is written', async () => {
  const mistakes = [
    ['--time-zone', 'Brasilia', 'such as Asia/Seoul'],
    ['--bbox', '-49,27 -25,43 -49,26 -25,42', 'with decimal points'],
    ['--bbox', '-49.26,-25.43,-49.27,-25.42', 'west, south, east, north'],
  ];
  for (const [option, value, advice] of mistakes) {
    expect(await importWith(option, value)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(advice),
    });
  }
  expect(existsSync(park.dir)).toBe(false);
});
