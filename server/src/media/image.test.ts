import { readFileSync } from 'node:fs';
import { MB } from '@park-guide/core';
import sharp from 'sharp';
import {
  BLUE,
  CAMERA,
  fixture,
  POSITION,
  RED,
  twoHalves,
  withPosition,
} from '../testing/mediaFiles';
import { mediaServer } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';

const { accept, refuse } = mediaServer();
const heic = readFileSync(fixture('sideways.heic'));

/** `across` and `down` are shares of the picture. */
async function expectColour(picture, [across, down], colour) {
  const { data, info } = await sharp(picture)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at =
    (Math.floor(down * info.height) * info.width +
      Math.floor(across * info.width)) *
    info.channels;
  const errors = colour.map((value, channel) =>
    Math.abs(data[at + channel] - value),
  );
  expect(Math.max(...errors)).toBeLessThan(8);
}

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'])(
  'a %s is known by its bytes, and served as a JPEG',
  async format => {
    const media = await accept(
      await twoHalves().toFormat(format).toBuffer(),
      'clip.mp4',
    );
    expect(media).toMatchObject({
      kind: 'image',
      width: 192,
      height: 128,
      durationSec: null,
    });
    expect(media.url).toMatch(/\.jpg$/);
    await expectColour(media.served, [0.25, 0.5], RED);
  },
);

test('a large photo is sized for phones, with a smaller thumbnail', async () => {
  const media = await accept(await twoHalves(4000, 3000).jpeg().toBuffer());
  expect(media).toMatchObject({ width: 2048, height: 1536 });
  expect(await sharp(media.served).metadata()).toMatchObject({
    width: 2048,
    height: 1536,
  });
  expect(await sharp(media.thumb).metadata()).toMatchObject({
    width: 720,
    height: 540,
  });
});

const [LEFT, RIGHT, TOP, BOTTOM] = [
  [0.25, 0.5],
  [0.75, 0.5],
  [0.5, 0.25],
  [0.5, 0.75],
];

test.each(
  [LEFT, RIGHT, RIGHT, LEFT, TOP, TOP, BOTTOM, BOTTOM].map((side, n) => [
    n + 1,
    side,
  ]),
)(
  'a photo with orientation %i is turned upright',
  async (orientation, redSide) => {
    const media = await accept(
      await twoHalves().withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect([media.width, media.height]).toEqual(
      orientation > 4 ? [128, 192] : [192, 128],
    );
    await expectColour(media.served, redSide, RED);
    await expectColour(media.thumb, redSide, RED);
  },
);

test('HEIC bytes named .jpg are converted, turned once, and keep their Display P3 colours', async () => {
  const media = await accept(heic, 'IMG_0001.jpg');
  expect(media).toMatchObject({ width: 128, height: 192 });
  await expectColour(media.served, TOP, RED);
  await expectColour(media.served, BOTTOM, BLUE);
});

test.each([
  ['a Display P3 JPEG', picture => picture.withIccProfile('p3').jpeg()],
  ['a 16-bit PNG', picture => picture.toColourspace('rgb16').png()],
  [
    'an opaque PNG with an alpha channel',
    picture => picture.ensureAlpha().png(),
  ],
])('%s keeps its colours, as a JPEG', async (_, save) => {
  const media = await accept(await save(twoHalves()).toBuffer());
  expect(media.url).toMatch(/\.jpg$/);
  await expectColour(media.served, LEFT, RED);
});

test.each(['png', 'webp', 'avif', 'gif'])(
  'a %s keeps its transparency',
  async format => {
    const frame = twoHalves().extend({ top: 128, background: '#0000' });
    const media = await accept(await frame.toFormat(format).toBuffer());
    expect(media.url).toMatch(/\.png$/);
    for (const picture of [media.served, media.thumb]) {
      const alpha = await sharp(picture)
        .extractChannel('alpha')
        .raw()
        .toBuffer();
      expect([alpha.at(0), alpha.at(-1)]).toEqual([0, 255]);
    }
  },
);

test('no position is served, from EXIF, XMP or a clip behind the picture', async () => {
  const saved = await Promise.all(
    ['jpeg', 'png', 'webp', 'avif'].map(format =>
      withPosition(twoHalves()).toFormat(format).toBuffer(),
    ),
  );
  const motionPhoto = Buffer.concat([saved[0], Buffer.from(POSITION)]);
  for (const photo of [...saved, heic, motionPhoto]) {
    expect(photo.includes(CAMERA)).toBe(true);
    const { served, thumb } = await accept(photo);
    for (const picture of [served, thumb]) {
      const { exif, xmp, iptc } = await sharp(picture).metadata();
      expect(exif ?? xmp ?? iptc).toBeUndefined();
      expect(picture.includes(CAMERA) || picture.includes(POSITION)).toBe(
        false,
      );
    }
  }
});

test('10 MB is allowed, and a byte more is not', async () => {
  const photo = await anyPicture();
  await accept(Buffer.concat([photo], 10 * MB));
  expect(await refuse(Buffer.concat([photo], 10 * MB + 1))).toBe(
    '413 file must be at most 10 MB for an image',
  );
});

test('a small file that claims a vast picture is refused unread', async () => {
  const photo = await twoHalves().jpeg().toBuffer();
  const size = photo.indexOf('ffc0', 0, 'hex') + 5;
  expect(await refuse(photo.fill(0x70, size, size + 4))).toBe(
    '413 file must be at most 210 megapixels',
  );
});

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'])(
  'a cut %s is refused',
  async format => {
    const whole = await sharp(await anyPicture())
      .toFormat(format)
      .toBuffer();
    expect(await refuse(whole.subarray(0, whole.length * 0.8))).toMatch(
      /^415 file (is damaged|must be an image)/,
    );
  },
);

test('a cut HEIC is refused, though what is left of it decodes', async () => {
  expect(await refuse(heic.subarray(0, -20))).toBe(
    '415 file is damaged or cut short',
  );
});

test.each([
  ['an empty file', ''],
  ['a web page', '<!doctype html><p>Lake</p>'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a PDF', '%PDF-1.7\n'],
])('%s named .jpg is refused with the list of types', async (_, text) => {
  expect(await refuse(Buffer.from(text))).toMatch(
    /^415 file must be an image \(JPEG/,
  );
});
