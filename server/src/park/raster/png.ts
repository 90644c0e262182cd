import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';
import type { Palette } from './palettes';

const MOST_COLOURS = 255;
/** A soft edge's colour takes the nearest known one within this distance in RGB. */
const CLOSE_ENOUGH = 20;

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const INDEXED_8_BIT = Buffer.of(8, 3, 0, 0, 0);

function uint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...content: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...content]);
  return [uint32(body.length - type.length), body, uint32(crc32(body))];
}

/**
 * Encodes square RGBA images as indexed PNGs that share one growing palette.
 * sharp picks colours image by image, which shifts the flat ones and shows the
 * tiles as a chequerboard, and encoders written in JavaScript double the build's time.
 */
export function createPngEncoder(inks: Palette) {
  const palette = [...new Set(Object.values(inks))].map(hex => [
    ...Buffer.from(hex.slice(1), 'hex'),
  ]);
  const places = new Map<number, number>();

  function placeOf([red, green, blue]: Uint8ClampedArray) {
    const gaps = palette.map(
      ([r, g, b]) => (r - red) ** 2 + (g - green) ** 2 + (b - blue) ** 2,
    );
    const least = Math.min(...gaps);
    return least > CLOSE_ENOUGH ** 2 && palette.length < MOST_COLOURS
      ? palette.push([red, green, blue]) - 1
      : gaps.indexOf(least);
  }

  /** Each row starts with a zero, for "not filtered". */
  function toRows(rgba: Uint8ClampedArray, side: number) {
    const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, side * side);
    const rows = new Uint8Array((side + 1) * side);
    let colour = 0;
    let place = 0;
    for (let row = 0, at = 0; row < side; row++) {
      for (const end = at + side; at < end; at++) {
        if (pixels[at] !== colour) {
          colour = pixels[at];
          if (!places.has(colour)) {
            places.set(colour, placeOf(rgba.subarray(at * 4)));
          }
          place = places.get(colour)!;
        }
        rows[at + row + 1] = place;
      }
    }
    return rows;
  }

  return async (rgba: Uint8ClampedArray, side: number): Promise<Buffer> => {
    const rows = toRows(rgba, side);
    return Buffer.concat([
      SIGNATURE,
      ...chunk('IHDR', uint32(side), uint32(side), INDEXED_8_BIT),
      ...chunk('PLTE', Buffer.from(palette.flat())),
      ...chunk('IDAT', await promisify(deflate)(rows)),
      ...chunk('IEND'),
    ]);
  };
}
