import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';
import type { Palette } from './palettes';

const MOST_COLOURS = 256;
/** A soft edge's colour takes the nearest known one within this distance. */
const CLOSE_ENOUGH = 10;
const HUE_WEIGHT = 3;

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

/** A shift of hue counts for more than one of lightness: on a thin line it shows as a fringe. */
function gapBetween(red: number, green: number, blue: number) {
  const grey = (red + green + blue) / 3;
  return (
    grey ** 2 +
    HUE_WEIGHT * ((red - grey) ** 2 + (green - grey) ** 2 + (blue - grey) ** 2)
  );
}

/** The place of a colour in a palette of RGB triples, which grows if it has nothing close. */
function placeIn(palette: number[], [red, green, blue]: Uint8ClampedArray) {
  let nearest = 0;
  let least = Infinity;
  for (let at = 0; at < palette.length; at += 3) {
    const gap = gapBetween(
      palette[at] - red,
      palette[at + 1] - green,
      palette[at + 2] - blue,
    );
    if (gap < least) {
      least = gap;
      nearest = at;
    }
  }
  return least > CLOSE_ENOUGH ** 2 && palette.length < MOST_COLOURS * 3
    ? palette.push(red, green, blue) / 3 - 1
    : nearest / 3;
}

/**
 * Encodes a square RGBA image as an indexed PNG in which the inks stay exact. sharp picks
 * its own colours image by image, which shifts the flat ones and shows the tiles as a chequerboard.
 */
export async function toPng(
  rgba: Uint8ClampedArray,
  side: number,
  inks: Palette,
): Promise<Buffer> {
  const palette = Object.values(inks).flatMap(hex => [
    ...Buffer.from(hex.slice(1), 'hex'),
  ]);
  const places = new Map<number, number>();
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, side * side);
  // Each row starts with a zero, for "not filtered".
  const rows = new Uint8Array((side + 1) * side);
  let colour = 0;
  let place = 0;
  for (let row = 0, at = 0; row < side; row++) {
    for (const end = at + side; at < end; at++) {
      if (pixels[at] !== colour) {
        colour = pixels[at];
        if (!places.has(colour)) {
          places.set(colour, placeIn(palette, rgba.subarray(at * 4)));
        }
        place = places.get(colour)!;
      }
      rows[at + row + 1] = place;
    }
  }
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', uint32(side), uint32(side), INDEXED_8_BIT),
    ...chunk('PLTE', Buffer.from(palette)),
    ...chunk('IDAT', await promisify(deflate)(rows)),
    ...chunk('IEND'),
  ]);
}
