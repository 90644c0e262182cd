import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { codeAt, codeInView } from './codeInView';
import type { ViewfinderProps } from './types';

// A new array would set the camera up again on every render.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads codes with the ML Kit model that is bundled in the app. */
export function useCodeOutput({
  onCodes,
  view,
}: ViewfinderProps): CameraOutput {
  const output: CameraOutput = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      const sensor = output.currentResolution;
      if (!sensor) {
        return;
      }
      // Corners are upright but the size is the sensor's, and the app is portrait.
      const frame = {
        width: Math.min(sensor.width, sensor.height),
        height: Math.max(sensor.width, sensor.height),
      };
      onCodes?.(
        barcodes.flatMap(({ rawValue, cornerPoints }) =>
          rawValue && cornerPoints.length > 0
            ? [codeInView(codeAt(rawValue, cornerPoints), frame, view)]
            : [],
        ),
      );
    },
    // This is one frame that could not be read, not a broken camera.
    onError: () => onCodes?.([]),
  });
  return output;
}
