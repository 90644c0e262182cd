import {
  existsSync,
  mkdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { gzipSync } from 'node:zlib';
import { jest } from '@jest/globals';
import { distanceM } from '@park-guide/core';
import { readPark } from '../folder';
import {
  contentsOf,
  groundAt,
  metresOnFoot,
  parkPerTest,
} from '../testing/folders';
import { toPbf, toPbfBlocks, toXml } from '../testing/formats';
import { at, boxOf, lakeTown } from '../testing/town';
import { LIMITS } from './limits';

const park = parkPerTest();
const xml = toXml(lakeTown());
const pbf = toPbf(lakeTown());

afterEach(() => jest.restoreAllMocks());

test('an extract becomes a folder with the park, its facilities, tiles and paths', async () => {
  await park.import(lakeTown());
  expect(await readPark(park.dir)).toMatchObject({
    park: {
      name: 'Test Park',
      timeZone: 'America/Sao_Paulo',
      bounds: lakeTown().bounds,
    },
    facilities: [
      {
        id: 'osm-n1',
        kind: 'toilet',
        ...at(60, 200),
        source: 'osm',
        capacity: null,
      },
      { id: 'osm-w1', kind: 'parking', capacity: 40 },
      { id: 'osm-r1', kind: 'ev_charging', name: '북문 <충전소> & "Co"' },
    ],
  });
  expect(
    await groundAt(park.dir, at(200, 200), at(70, 70), at(20, 200)),
  ).toEqual(['water', 'park', 'land']);
  expect(metresOnFoot(park.dir, at(100, 100), at(300, 100))).toBeCloseTo(
    600,
    0,
  );
});

test.each([
  ['map.osm.gz', gzipSync(xml)],
  ['map.osm.pbf', pbf],
  ['pbf with no extension', pbf],
  ['unpacked by the browser.osm.gz', xml],
  ['saved by Notepad.osm', `\ufeff${xml.replaceAll('\n', '\r\n')}`],
  [
    'with a node deleted in JOSM.osm',
    xml.replace(
      '</osm>',
      `<node id="99" action="delete" lat="${at(9, 9).lat}" lon="${at(9, 9).lng}"><tag k="amenity" v="toilets"/></node></osm>`,
    ),
  ],
  [
    'with a node repeated by Overpass.osm',
    xml.replace(
      '</osm>',
      `<node id="1" lat="${at(60, 200).lat}" lon="${at(60, 200).lng}"/></osm>`,
    ),
  ],
])('"%s" gives the same folder as plain XML', async (name, content) => {
  const out = `${park.dir}-again`;
  await park.import(lakeTown());
  await park.importFile(park.save(content, name), { out });
  expect(contentsOf(out)).toEqual(contentsOf(park.dir));
});

test('a bounding box limits the map, the facilities and the paths', async () => {
  const bbox = boxOf(0, 80, 200, 400);
  const imported = await park.import(lakeTown(), { bbox });
  expect(imported).toMatchObject({
    park: { bounds: bbox },
    facilities: [{ id: 'osm-n1' }],
  });
  expect(metresOnFoot(park.dir, at(100, 100), at(190, 300))).toBeCloseTo(
    290,
    0,
  );
  expect(metresOnFoot(park.dir, at(100, 100), at(300, 100))).toBeUndefined();
});

test('a file that states no area is mapped as far as its data goes', async () => {
  const imported = await park.import({ ...lakeTown(), bounds: undefined });
  expect(imported.park.bounds).toEqual(boxOf(0, 10, 400, 380));
});

test.each([
  ['the park of that name', { name: 'parque sao joao' }, at(200, 200)],
  ['the middle of the map', { name: 'Elsewhere' }, at(400, 400)],
  ['the place that was given', { centre: at(30, 40) }, at(30, 40)],
])('the centre is %s', async (_, options, expected) => {
  const imported = await park.import(lakeTown(), {
    bbox: boxOf(0, 0, 800, 800),
    ...options,
  });
  expect(distanceM(imported.park.centre, expected)).toBeLessThan(2);
});

test("a newer import keeps the holidays and the folder's other files, and leaves no old tile", async () => {
  const first = await park.import(lakeTown(), {
    bbox: boxOf(0, 0, 3000, 3000),
  });
  writeFileSync(
    park.file('park.json'),
    JSON.stringify({ ...first.park, holidays: ['2027-09-07'] }),
  );
  writeFileSync(park.file('notes.txt'), 'Ours');
  expect(existsSync(park.file('tiles/14'))).toBe(true);

  await park.import(lakeTown());
  expect((await readPark(park.dir)).park.holidays).toEqual(['2027-09-07']);
  expect(readFileSync(park.file('notes.txt'), 'utf8')).toBe('Ours');
  expect(existsSync(park.file('tiles/14'))).toBe(false);
});

test('a folder of something else is not overwritten', async () => {
  mkdirSync(park.file('tiles/bathroom'), { recursive: true });
  await expect(park.import(lakeTown())).rejects.toThrow('is not a park folder');
  expect(existsSync(park.file('tiles/bathroom'))).toBe(true);
});

describe('the old park stays whole, and the error says why, for', () => {
  async function expectRefusal(attempt, message) {
    await park.import(lakeTown(), { name: 'Old Park' });
    const before = contentsOf(park.dir);
    await expect(attempt()).rejects.toThrow(message);
    expect(contentsOf(park.dir)).toEqual(before);
  }

  test.each([
    ['an empty file', '', 'map.osm is empty'],
    [
      'an extract with nothing in it',
      '<osm version="0.6"/>',
      'holds no map data',
    ],
    ['cut XML', xml.slice(0, -300), 'is cut short'],
    ['XML cut between elements', xml.replace('</osm>', ''), 'is cut short'],
    ['a cut gzip', gzipSync(xml).subarray(0, -4), 'is cut short'],
    ['a cut PBF', pbf.subarray(0, -10), 'is cut short'],
    [
      'a PBF cut after its nodes',
      Buffer.concat(toPbfBlocks(lakeTown()).slice(0, 2)),
      'is cut short',
    ],
    [
      'a PBF with spoilt bytes',
      Buffer.from(pbf).fill(0xff, 200, 220),
      'damaged',
    ],
    [
      'a download that Overpass gave up on',
      xml.replace(
        '</osm>',
        '<remark>runtime error: Query timed out</remark></osm>',
      ),
      'Query timed out',
    ],
    [
      'a web page',
      '<!DOCTYPE html><html><body>Too many requests</body></html>',
      'starts with <html>',
    ],
    [
      'GeoJSON',
      '{"type":"FeatureCollection","features":[]}',
      'is not an OpenStreetMap extract',
    ],
    ['a zip file', 'PK\x03\x04', 'is not an OpenStreetMap extract'],
    ['Latin-1 text', Buffer.from(xml, 'latin1'), 'is not UTF-8'],
    [
      'a decimal comma',
      xml.replace(' lat="-25.', ' lat="-25,'),
      'no usable lat on line 3',
    ],
  ])('%s', (_, content, message) =>
    expectRefusal(() => park.importFile(park.save(content)), message),
  );

  test('a file that is not there', () =>
    expectRefusal(
      () => park.importFile('nowhere.osm'),
      'nowhere.osm does not exist',
    ));

  test.each([
    ['PBF', pbf, LIMITS.pbfMb],
    ['XML', xml, LIMITS.xmlMb],
  ])('%s past the limit', (format, content, mb) =>
    expectRefusal(() => {
      const file = park.save(content);
      truncateSync(file, mb * 2 ** 20 + 1);
      return park.importFile(file);
    }, `the limit is ${mb} MB of ${format}`),
  );

  test.each([
    ['a small gzip that unpacks past the limit', 'xmlMb', 1],
    ['too many elements', 'elements', 10],
  ])('%s', (_, limit, value) =>
    expectRefusal(() => {
      jest.replaceProperty(LIMITS, limit, value);
      return park.importFile(park.save(gzipSync(xml + ' '.repeat(2 ** 20))));
    }, `is too large: the limit is ${value} `),
  );

  test.each([
    [
      'too wide an area',
      { bbox: boxOf(0, 0, 7000, 400) },
      'is 7.0 km by 400 m',
    ],
    [
      'a box outside the extract',
      { bbox: boxOf(900, 900, 1400, 1400) },
      'has nothing to map',
    ],
    [
      'a centre outside the map',
      { centre: at(900, 0) },
      'The centre is outside',
    ],
  ])('%s', (_, options, message) =>
    expectRefusal(() => park.import(lakeTown(), options), message),
  );
});
