import type { RefObject } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type CameraRef,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import { codeAt } from './codeInView';
import type { ViewfinderProps } from './types';

// A new array would set the camera up again on every render.
const TYPES: ScannedObjectType[] = ['qr'];

function inView(object: ScannedObject, camera: CameraRef | null) {
  try {
    return camera?.convertScannedObjectCoordinatesToViewCoordinates(object);
  } catch {
    // It throws until the preview is ready. The code comes again next frame.
    return undefined;
  }
}

/** iOS reads codes with AVFoundation. Android has a file of its own. */
export function useCodeOutput(
  { onCodes }: ViewfinderProps,
  camera: RefObject<CameraRef | null>,
): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      onCodes?.(
        objects.flatMap(object => {
          const code = inView(object, camera.current);
          return code && isScannedCode(code) && code.value
            ? [codeAt(code.value, code.cornerPoints)]
            : [];
        }),
      ),
  });
}
