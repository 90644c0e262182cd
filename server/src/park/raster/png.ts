import { encode } from 'fast-png';
import type { Palette } from './palettes';

const MOST_COLOURS = 255;
/** A soft edge's colour takes the nearest known one within this distance in RGB. */
const CLOSE_ENOUGH = 20;

/**
 * Encodes square RGBA images as indexed PNGs that share one growing palette. A
 * general quantiser picks colours image by image, which shifts the flat ones
 * and shows the tiles as a chequerboard.
 */
export function createPngEncoder(inks: Palette) {
  const palette = [...new Set(Object.values(inks))].map(hex => [
    ...Buffer.from(hex.slice(1), 'hex'),
  ]);
  /** For each RGB value met so far, one more than its place in the palette. */
  const known = new Uint8Array(2 ** 24);

  function placeOf(red: number, green: number, blue: number) {
    const gaps = palette.map(
      ([r, g, b]) => (r - red) ** 2 + (g - green) ** 2 + (b - blue) ** 2,
    );
    const least = Math.min(...gaps);
    return least > CLOSE_ENOUGH ** 2 && palette.length < MOST_COLOURS
      ? palette.push([red, green, blue]) - 1
      : gaps.indexOf(least);
  }

  return (rgba: Uint8ClampedArray, side: number): Uint8Array => {
    const data = new Uint8Array(side * side);
    for (let pixel = 0, at = 0; pixel < data.length; pixel++, at += 4) {
      const rgb = rgba[at] * 65536 + rgba[at + 1] * 256 + rgba[at + 2];
      known[rgb] ||= placeOf(rgba[at], rgba[at + 1], rgba[at + 2]) + 1;
      data[pixel] = known[rgb] - 1;
    }
    return encode(
      { width: side, height: side, channels: 1, data, palette },
      { zlib: { level: 6 } },
    );
  };
}
