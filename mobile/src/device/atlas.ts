import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { AtlasFiles } from './atlas.types';

/** Relative to the assets on Android, absolute on iOS. */
export const bundledPath = (file: string) =>
  Platform.OS === 'android'
    ? `atlas/${file}`
    : `${MainBundlePath}/atlas/${file}`;

const readBase64 = (file: string) =>
  (Platform.OS === 'android' ? readFileAssets : readFile)(
    bundledPath(file),
    'base64',
  );

declare function atob(base64: string): string;

// The library decodes text in JavaScript, which stalls the screen for a large
// park. These files are ASCII, so Hermes's own decoder will do.
const readJson = async (file: string) =>
  JSON.parse(atob(await readBase64(file)));

export const atlasFiles: AtlasFiles = {
  readManifest: () => readJson('atlas.json'),
  readPaths: () => readJson('paths.json'),
  // Handing over the bytes spares the web view any access to files.
  tileUrl: async (_atlas, scheme, tile) =>
    `data:image/png;base64,${await readBase64(`${scheme}/${tile}.png`)}`,
};
