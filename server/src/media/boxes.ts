import { open } from 'node:fs/promises';
import { damaged } from './prepared';

const HOLDS_CONTENT = /^(mdat|meta|moof|moov)$/;
/** Above two for each frame of the longest video. */
const MAX_BOXES = 100_000;

/**
 * MP4, MOV, HEIC and AVIF are rows of boxes, each led by its length and type.
 * Their readers take a cut file for a shorter video or a partly green picture.
 */
export async function checkBoxesWhole(file: string) {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    const head = Buffer.alloc(16);
    for (let at = 0, count = 0; at + 8 <= size; count++) {
      await handle.read(head, 0, head.length, at);
      const short = head.readUInt32BE(0);
      const length = short === 1 ? Number(head.readBigUInt64BE(8)) : short;
      // A length of 0 means "to the end".
      at = length === 0 ? size : at + length;
      // Some phones append a trailer of their own, which is no box.
      const cut =
        at > size && HOLDS_CONTENT.test(head.toString('latin1', 4, 8));
      if (cut || count > MAX_BOXES) {
        throw damaged();
      }
    }
  } finally {
    await handle.close();
  }
}
