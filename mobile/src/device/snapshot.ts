import { TemporaryDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import {
  IMAGE_TYPES,
  JPEG_QUALITY,
  type Capture,
  type KeepBriefly,
  type Snapshot,
} from './snapshot.types';

export const capture: Capture = (view, format) =>
  captureRef(view, { format, quality: JPEG_QUALITY, result: 'base64' });

export const keepBriefly: KeepBriefly = async (base64, { name }) => {
  // Only iOS ends the folder's path with a slash.
  const path = `${TemporaryDirectoryPath.replace(/\/$/, '')}/${name}`;
  await writeFile(path, base64, 'base64');
  return `file://${path}`;
};

export const snapshot: Snapshot = async (view, { format, name }) =>
  keepBriefly(await capture(view, format), { name, type: IMAGE_TYPES[format] });
