import type { SeenCode, Size } from '@park-guide/core';
import { codeInView } from './codeInView';
import type { Picture } from './picture.web';

let worker: Worker | undefined;

/** Decodes in a worker, loaded on first use, so that labels never wait for it. */
export async function readCodes(
  picture: Picture,
  view: Size,
): Promise<SeenCode[]> {
  // Unlike a bitmap, a VideoFrame is made without converting any pixel on this thread.
  const frame = new VideoFrame(picture, { timestamp: 0 });
  const size = { width: frame.displayWidth, height: frame.displayHeight };
  const codes = await new Promise<SeenCode[]>((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      resolve(data);
    };
    worker ??= new Worker(new URL('./codeWorker.web.ts', import.meta.url), {
      type: 'module',
    });
    worker.onerror = () => {
      worker?.terminate();
      worker = undefined;
      reject(new Error('The marker reader could not be loaded'));
    };
    worker.postMessage(frame, [frame, port2]);
  });
  return codes.map(code => codeInView(code, size, view));
}
