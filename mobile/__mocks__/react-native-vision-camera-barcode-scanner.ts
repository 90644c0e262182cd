import type { BarcodeScannerOutputOptions } from 'react-native-vision-camera-barcode-scanner';

const {
  cornersOf,
  useReader,
}: typeof import('./react-native-vision-camera') = require('react-native-vision-camera');

/** ML Kit answers in the pixels of the upright frame, so here `fakeCamera.show` takes those. */
export const useBarcodeScannerOutput = ({
  barcodeFormats,
  onBarcodeScanned,
}: BarcodeScannerOutputOptions) =>
  useReader(barcodeFormats, codes =>
    onBarcodeScanned(
      (barcodeFormats.includes('qr-code') ? codes : []).map(
        ({ value, ...place }) => ({
          rawValue: value,
          cornerPoints: cornersOf(place),
        }),
      ) as never,
    ),
  );
