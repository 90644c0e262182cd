import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { openClip } from '../testing/mediaFiles';
import { mediaServer } from '../testing/uploads';

const folder = process.env.REFERENCE_DATA;
const ISO_6709 = /[+-]\d\d\.\d{3,}[+-]\d{3}\.\d{3,}/;

const read = name => readFileSync(path.join(folder, name));
const photos = () =>
  readdirSync(path.join(folder, 'media'))
    .filter(name => /\.(jpe?g|heic|webp)$/i.test(name))
    .map(name => `media/${name}`);

(folder ? describe : describe.skip)(
  'files from real phones and exporters',
  () => {
    const { accept, refuse } = mediaServer();

    test('every photo is upright, sized for phones and without metadata', async () => {
      const sizes = {};
      for (const name of photos()) {
        const upright = (await sharp(read(name)).metadata()).autoOrient;
        const { width, height, served, thumb } = await accept(read(name));
        sizes[name] = [width, height];
        expect(width / height).toBeCloseTo(upright.width / upright.height, 2);
        expect(Math.max(width, height)).toBeLessThanOrEqual(2048);
        for (const picture of [served, thumb]) {
          const { exif, xmp, iptc } = await sharp(picture).metadata();
          expect(exif ?? xmp ?? iptc).toBeUndefined();
        }
      }
      expect(sizes).toMatchObject({
        'media/IMG_1064.jpeg': [1536, 2048],
        'media/IMG_1853.HEIC': [1536, 2048],
        'media/IMG_3582.HEIC': [1536, 2048],
      });
    });

    test('a HEIC that lacks its last tiles is refused', async () => {
      const cut = read('media/IMG_1853.HEIC').subarray(0, 900_000);
      expect(await refuse(cut)).toBe('415 file is damaged or cut short');
    });

    test.each([
      ['Jellyfish.mov', 640, 360, 3, true],
      ['IMG_3582.mov', 1440, 1920, 2, true],
      ['flower.mp4', 960, 540, 5, false],
    ])(
      '%s keeps its shape and sound, and has no position',
      async (name, width, height, durationSec, hadPosition) => {
        const clip = read(`media/${name}`);
        const { served, ...media } = await accept(clip);
        expect(media).toMatchObject({
          kind: 'video',
          width,
          height,
          durationSec,
        });
        expect(
          [clip, served].map(bytes => ISO_6709.test(bytes.toString('latin1'))),
        ).toEqual([hadPosition, false]);
        const tracks = await openClip(served).getTracks();
        expect(tracks.map(track => track.type)).toEqual(['video', 'audio']);
        expect(Math.round(await tracks[1].computeDuration())).toBe(durationSec);
      },
    );

    test.each(['AnimatedMorphCube', 'BoxVertexColors', 'Fox'])(
      '%s.glb is served as it came',
      async name => {
        const model = read(`models/${name}.glb`);
        expect((await accept(model)).served.equals(model)).toBe(true);
      },
    );
  },
);
