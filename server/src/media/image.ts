import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { checkBoxesWhole } from './boxes';
import { inWorker } from './inWorker';
import { saveAs, tooLarge, type Prepared } from './prepared';

/** The longest sides, in pixels. */
const FULL_SIZE = 2048;
export const THUMB_SIZE = 720;

// A small file can unpack to gigabytes. HEIC is decoded whole, the rest in strips.
const MAX_MEGAPIXELS = { heic: 64, other: 210 };

/** What one JPEG segment holds. */
const MAX_PROFILE_BYTES = 65_519;

// No picture is read twice, so the cache would only hold on to memory.
sharp.cache(false);

const within = (size: number) =>
  ({
    width: size,
    height: size,
    fit: 'inside',
    withoutEnlargement: true,
  }) as const;

/** sharp takes a colour profile only from inside a file: here, a JPEG's APP2 segment. */
function withProfile(jpeg: Buffer, icc: Buffer) {
  const head = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  head.writeUInt16BE(head.length - 2 + icc.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), head, icc, jpeg.subarray(2)]);
}

/** The decoder turns the picture upright, but leaves an iPhone's Display P3 looking dull. */
async function openHeic(buffer: Buffer, icc?: Buffer) {
  const { data, width, height } = await inWorker<{
    data: Uint8ClampedArray;
    width: number;
    height: number;
  }>('heic-decode', null, { buffer });
  const picture = sharp(Buffer.from(data.buffer), {
    raw: { width, height, channels: 4 },
  });
  if (!icc || icc.length > MAX_PROFILE_BYTES || hasTransparency(data)) {
    return picture;
  }
  const jpeg = await picture
    .resize(within(FULL_SIZE))
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return sharp(withProfile(jpeg, icc));
}

async function openUpright(file: string) {
  const buffer = await readFile(file);
  const header = await sharp(buffer, { limitInputPixels: false }).metadata();
  const isHeic = header.compression === 'hevc';
  const limit = MAX_MEGAPIXELS[isHeic ? 'heic' : 'other'];
  if (header.width * header.height > limit * 1e6) {
    throw tooLarge(`must be at most ${limit} megapixels`);
  }
  if (header.format === 'heif') {
    await checkBoxesWhole(file);
  }
  // Some phones write JPEGs that are sound but make the decoder warn.
  return isHeic
    ? openHeic(buffer, header.icc)
    : sharp(buffer, { autoOrient: true, failOn: 'error' });
}

function hasTransparency(rgba: ArrayLike<number>) {
  for (let alpha = 3; alpha < rgba.length; alpha += 4) {
    if (rgba[alpha] < 255) {
      return true;
    }
  }
  return false;
}

/** Only the pixels are carried over, so no position or other metadata is. */
export async function prepareImage(
  file: string,
  dir: string,
): Promise<Prepared> {
  const { data, info } = await (
    await openUpright(file)
  )
    .resize(within(FULL_SIZE))
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const transparent = hasTransparency(data);

  const [name, thumbName] = await Promise.all(
    [FULL_SIZE, THUMB_SIZE].map(async size => {
      const sized = sharp(data, { raw: { width, height, channels } }).resize(
        within(size),
      );
      return transparent
        ? saveAs(dir, 'png', await sized.png().toBuffer())
        : saveAs(dir, 'jpg', await sized.jpeg({ quality: 85 }).toBuffer());
    }),
  );
  return { name, thumbName, width, height, durationSec: null };
}
