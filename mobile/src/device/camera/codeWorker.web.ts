import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { codeAt } from './codeInView';

// Left to itself, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
const detector = new BarcodeDetector({ formats: ['qr_code'] });

onmessage = async ({ data: frame, ports }: MessageEvent<VideoFrame>) => {
  try {
    const found = await detector.detect(frame);
    ports[0].postMessage(
      found.map(code => codeAt(code.rawValue, code.cornerPoints)),
    );
  } catch (error) {
    reportError(error);
  } finally {
    frame.close();
  }
};
