import { rename, writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

/** What the camera sees when it sees nothing else. */
export const LAWN = { r: 96, g: 148, b: 92 };

export const qrPicture = (text, width = 300) =>
  QRCode.toBuffer(text, { width, margin: 4 });

/** One camera frame: the pictures (`{input, left?, top?}`, centred by default) on a lawn. */
export const frameOf = (...pictures) =>
  sharp({ create: { width: 720, height: 1280, channels: 3, background: LAWN } })
    .composite(pictures)
    .jpeg()
    .toBuffer();

/** Chromium plays these frames at 30 a second, in a loop, from the next time that the camera opens. */
export async function writeFilm(file, frames) {
  // A running camera has the old file mapped, and would crash if it shrank.
  await writeFile(`${file}.next`, Buffer.concat(frames));
  await rename(`${file}.next`, file);
}
