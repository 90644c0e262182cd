import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, PickFiles } from './pickers.types';

const fromLibrary: PickFiles = async (kind, { several }) => {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: kind === 'video' ? 'video' : 'photo',
    selectionLimit: several ? 0 : 1,
    // Otherwise iOS hands over HEIC labelled as JPEG, and video that not every phone plays.
    assetRepresentationMode: 'compatible',
    quality: 0.9,
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets.flatMap(
    ({
      uri,
      fileName: name = kind,
      type = 'application/octet-stream',
      fileSize,
      duration,
    }) =>
      uri
        ? {
            kind,
            name,
            bytes: fileSize,
            durationSec: duration,
            part: { uri, name, type },
          }
        : [],
  );
};

async function fromDocuments(): Promise<PickedFile[]> {
  // Neither system has a dependable file type for .glb.
  const [picked] = await pick({ type: types.allFiles });
  const name = picked.name ?? 'model.glb';
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'model.glb' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const part = { uri: copy.localUri, name, type: 'model/gltf-binary' };
  return [{ kind: 'model', name, bytes: picked.size ?? undefined, part }];
}

function noneIfCancelled(error: unknown): PickedFile[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const pickFiles: PickFiles = (kind, options) =>
  kind === 'model'
    ? fromDocuments().catch(noneIfCancelled)
    : fromLibrary(kind, options);
