import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { codeAt } from './codeInView';

// Left to itself, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
const detector = new BarcodeDetector({ formats: ['qr_code'] });

async function answer(frame: VideoFrame) {
  const found = await detector.detect(frame).finally(() => frame.close());
  postMessage(found.map(code => codeAt(code.rawValue, code.cornerPoints)));
}

let answered = Promise.resolve();
onmessage = ({ data }: MessageEvent<VideoFrame>) => {
  answered = answered.then(() => answer(data)).catch(reportError);
};
