import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { copyAtlas, ensureAtlas } from './atlas';
import { PALETTES, THEMES } from './raster/palettes';
import { contentsOf, parkPerTest, whileReadOnly } from './testing/folders';
import { at, boxOf, lakeTown } from './testing/town';
import { project } from './tiles/grid';

const park = parkPerTest();
const SMALL = { bbox: boxOf(60, 100, 160, 200) };
beforeEach(() => park.import(lakeTown(), SMALL));

const manifest = () =>
  JSON.parse(readFileSync(park.file('atlas/atlas.json'), 'utf8'));

async function colourAt(place, theme, zoom) {
  const { x, y } = project(place, zoom + 1);
  const tile = `${zoom}/${Math.floor(x / 512)}/${Math.floor(y / 512)}`;
  const pixel = await sharp(park.file(`atlas/${theme}/${tile}.png`))
    .extract({
      left: Math.floor(x % 512),
      top: Math.floor(y % 512),
      width: 1,
      height: 1,
    })
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

test('water and park are where they belong, in their exact colours, at every zoom of both themes', async () => {
  await ensureAtlas(park.dir);
  expect(manifest()).toMatchObject({
    bounds: SMALL.bbox,
    minZoom: 16,
    maxZoom: 19,
  });
  for (const theme of THEMES) {
    for (const zoom of [16, 17, 18, 19]) {
      expect(await colourAt(at(120, 120), theme, zoom)).toBe(
        PALETTES[theme].water,
      );
      expect(await colourAt(at(80, 120), theme, zoom)).toBe(
        PALETTES[theme].park,
      );
    }
  }
});

test('a fresh atlas is never written again', async () => {
  const stamps = () =>
    ['.', 'atlas', 'atlas/atlas.json'].map(
      name => statSync(park.file(name)).ctimeMs,
    );
  const onProgress = jest.fn();
  await ensureAtlas(park.dir);
  const before = stamps();
  await ensureAtlas(park.dir, onProgress);
  expect(stamps()).toEqual(before);
  expect(onProgress).not.toHaveBeenCalled();
});

test('a newer import gives the atlas a new version', async () => {
  await ensureAtlas(park.dir);
  const { version } = manifest();
  const town = lakeTown();
  town.node('70,150', { natural: 'tree' });
  await park.import(town, SMALL);
  await ensureAtlas(park.dir);
  expect(manifest().version).not.toBe(version);
});

test.each([
  [
    'a lost image',
    () => rmSync(park.file(`atlas/dark/${manifest().tiles[0]}.png`)),
  ],
  ['a cut atlas.json', () => writeFileSync(park.file('atlas/atlas.json'), '{')],
])('%s is made good', async (_, damage) => {
  const whole = contentsOf(await ensureAtlas(park.dir));
  damage();
  expect(contentsOf(await ensureAtlas(park.dir))).toEqual(whole);
});

test('a font that cannot be read is named, and the old atlas stays', async () => {
  await ensureAtlas(park.dir);
  mkdirSync(park.file('fonts'));
  writeFileSync(park.file('fonts/ours.ttf'), 'Not found');
  const before = contentsOf(park.dir);
  await expect(ensureAtlas(park.dir)).rejects.toThrow('ours.ttf is not a font');
  expect(contentsOf(park.dir)).toEqual(before);
});

(process.geteuid ? describe : describe.skip)('in a read-only folder', () => {
  const start = () => whileReadOnly(park.dir, () => ensureAtlas(park.dir));

  test('a map that is already drawn is served', async () => {
    await ensureAtlas(park.dir);
    expect(await start()).toBe(park.file('atlas'));
  });

  test('one that is not gets a message with the remedy', () =>
    expect(start()).rejects.toThrow(
      `${park.dir} cannot be written to (EACCES). Run "park-guide park build"`,
    ));
});

test('a copy for a phone build replaces an older atlas, but nothing else', async () => {
  const atlas = await ensureAtlas(park.dir);
  const target = path.join(park.scratch, 'bundled');
  mkdirSync(path.join(target, 'old'), { recursive: true });
  await expect(copyAtlas(atlas, target)).rejects.toThrow('holds other files');
  expect(readdirSync(target)).toEqual(['old']);

  writeFileSync(path.join(target, 'atlas.json'), '{}');
  await copyAtlas(atlas, target);
  expect(contentsOf(target)).toEqual(contentsOf(atlas));
});
