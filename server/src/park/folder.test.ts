import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { ensureAtlas } from './atlas';
import { readPark } from './folder';
import { contentsOf, parkPerTest } from './testing/folders';
import { lakeTown } from './testing/town';

const park = parkPerTest();
beforeEach(() => park.import(lakeTown()));

const start = () => readPark(park.dir).then(() => ensureAtlas(park.dir));
const fileLike = ending =>
  park.file(
    Object.keys(contentsOf(park.dir)).find(name => name.endsWith(ending)),
  );

function change(ending, alter) {
  const file = fileLike(ending);
  writeFileSync(file, alter(readFileSync(file, 'latin1')), 'latin1');
}

test.each(['park.json', 'facilities.json', 'paths.json', 'tiles.json', '.mvt'])(
  'a missing %s is named',
  async ending => {
    const file = fileLike(ending);
    rmSync(file);
    await expect(start()).rejects.toThrow(file);
  },
);

test.each([
  ['park.json', /.{20}$/s, '', /park.json: .*JSON/],
  [
    'park.json',
    'America/Sao_Paulo',
    'Brasilia',
    'timeZone must be a zone name',
  ],
  ['park.json', '"west": -', '"west": ', 'bounds must have west below east'],
  ['park.json', 'Test', 'T\xe4st', 'park.json: it is not UTF-8 text'],
  ['facilities.json', 'osm-w1', 'osm-n1', 'repeats osm-n1'],
  ['facilities.json', '"toilet"', '"kiosk"', /facilities.json: 0.kind/],
  ['tiles.json', /"maxzoom": \d+/, '"maxzoom": 99', 'tiles.json: maxzoom'],
  ['paths.json', /.{20}$/s, '', /are damaged. Run "park import"/],
  ['.mvt', /.*/s, '', /are damaged. Run "park import"/],
])(
  '%s with %s made "%s" stops the start with its cause',
  async (ending, from, to, message) => {
    change(ending, text => text.replace(from, to));
    await expect(start()).rejects.toThrow(message);
  },
);

test('files saved by Notepad read the same', async () => {
  const before = await readPark(park.dir);
  for (const name of ['park.json', 'facilities.json']) {
    change(name, text => `\xef\xbb\xbf${text.replaceAll('\n', '\r\n')}`);
  }
  expect(await readPark(park.dir)).toEqual(before);
});
