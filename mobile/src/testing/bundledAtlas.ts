import { MainBundlePath, writeFile } from '@dr.pogodin/react-native-fs';
import { encodePaths, travel } from '@park-guide/core';
import { CENTRE, testPark } from './fakeApi/fixtures';

export const testAtlas = {
  version: 'test',
  bounds: testPark.bounds,
  minZoom: 14,
  maxZoom: 18,
  tiles: ['14/1/2'],
};

/** 350 m east of the centre, and 1,050 m by the only path. */
export const FAR_SHORE = travel(CENTRE, 90, 350);
const roundTheLake = [
  CENTRE,
  travel(CENTRE, 0, 350),
  travel(FAR_SHORE, 0, 350),
  FAR_SHORE,
];

/** Gives the app a map with that path on it. */
export async function bundleAtlas() {
  const bundle = (file, text) =>
    writeFile(`${MainBundlePath}/atlas/${file}`, text);
  await bundle('atlas.json', JSON.stringify(testAtlas));
  await bundle('paths.json', JSON.stringify(encodePaths([roundTheLake])));
  await bundle('light/14/1/2.png', 'PNG');
}
