import type { SeenCode, Size } from '@park-guide/core';
import { codeInView } from './codeInView';
import type { Picture } from './picture.web';

let worker: Worker | undefined;
/** In the order that the worker answers. */
const waiting: {
  resolve(codes: SeenCode[]): void;
  reject(error: Error): void;
}[] = [];

function startWorker() {
  const started = new Worker(new URL('./codeWorker.web.ts', import.meta.url), {
    type: 'module',
  });
  started.onmessage = ({ data }) => waiting.shift()?.resolve(data);
  started.onerror = () => {
    started.terminate();
    worker = undefined;
    for (const { reject } of waiting.splice(0)) {
      reject(new Error('The marker reader could not be loaded'));
    }
  };
  return started;
}

/** Decodes in a worker, loaded on first use, so that labels never wait for it. */
export async function readCodes(
  picture: Picture,
  view: Size,
): Promise<SeenCode[]> {
  // Unlike a bitmap, a VideoFrame is made without converting any pixel on this thread.
  const frame = new VideoFrame(picture, { timestamp: 0 });
  const size = { width: frame.displayWidth, height: frame.displayHeight };
  const codes = await new Promise<SeenCode[]>((resolve, reject) => {
    (worker ??= startWorker()).postMessage(frame, [frame]);
    waiting.push({ resolve, reject });
  });
  return codes.map(code => codeInView(code, size, view));
}
