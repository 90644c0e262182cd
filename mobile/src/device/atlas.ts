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

const read = (file: string, encoding: 'utf8' | 'base64') =>
  (Platform.OS === 'android' ? readFileAssets : readFile)(
    bundledPath(file),
    encoding,
  );

export const atlasFiles: AtlasFiles = {
  readManifest: async () => JSON.parse(await read('atlas.json', 'utf8')),
  readPaths: async () => JSON.parse(await read('paths.json', 'utf8')),
  // Handing over the bytes spares the web view any access to files.
  tileUrl: async (_atlas, scheme, tile) =>
    `data:image/png;base64,${await read(`${scheme}/${tile}.png`, 'base64')}`,
};
