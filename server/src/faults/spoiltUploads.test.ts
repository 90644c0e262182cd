import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { Mp4OutputFormat } from 'mediabunny';
import {
  fixture,
  makeClip,
  makeModel,
  twoHalves,
  withPosition,
} from '../testing/mediaFiles';
import { filesFor, filesIn, mediaServer, upload } from '../testing/uploads';

const { server } = mediaServer();
const effort = Number(process.env.FUZZ_EFFORT ?? 1);

/** Overwrites a few of the first bytes, where a file's structure is, or cuts it. */
function spoilt(whole) {
  const place = fc.nat(Math.min(whole.length, 1800) - 1);
  const byte = fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(255));
  const overwritten = fc
    .array(fc.tuple(place, byte), { minLength: 1, maxLength: 4 })
    .map(edits => Object.assign(Buffer.from(whole), Object.fromEntries(edits)));
  const cut = fc.nat(whole.length).map(end => whole.subarray(0, end));
  return fc.noBias(fc.oneof(overwritten, overwritten, overwritten, cut));
}

async function expectAcceptedOrExplained(whole, send, runs) {
  await fc.assert(
    fc.asyncProperty(spoilt(whole), async bytes => {
      const { status, body } = await send(bytes);
      expect(`${status} ${body.errors?.[0].message ?? ''}`).toMatch(
        /^(201 |4\d\d .)/,
      );
    }),
    { seed: 1, numRuns: runs * effort, endOnFailure: true },
  );
  const { body: media } = await server.visitor.get('/media').expect(200);
  expect(filesIn(server.env)).toEqual(filesFor(media));
}

const photo = format => withPosition(twoHalves()).toFormat(format).toBuffer();
const clip = fastStart =>
  makeClip({ seconds: 0.2, format: new Mp4OutputFormat({ fastStart }) });

test.each([
  ['JPEG', 15, () => photo('jpeg')],
  ['PNG', 15, () => photo('png')],
  ['WebP', 15, () => photo('webp')],
  ['HEIC', 8, () => readFileSync(fixture('sideways.heic'))],
  ['MP4', 30, () => clip('in-memory')],
  ['fragmented MP4', 30, () => clip('fragmented')],
  ['GLB', 8, async () => makeModel({ textures: [await photo('jpeg')] })],
])(
  'a spoilt %s is accepted or explained, and leaves no stray file',
  async (_, runs, make) => {
    const postId = (await server.create('posts')).id;
    await expectAcceptedOrExplained(
      await make(),
      file => upload(server.editor, file, { postId }),
      runs,
    );
  },
);

test('so is a spoilt form', async () => {
  const part = (name, value) =>
    `--x\r\nContent-Disposition: form-data; name=${name}\r\n\r\n${value}\r\n`;
  const form = `${part('postId', (await server.create('posts')).id)}${part('file; filename=a', 'GIF89a')}--x--\r\n`;
  await expectAcceptedOrExplained(
    Buffer.from(form),
    body =>
      server.editor
        .post('/media')
        .type('multipart/form-data; boundary=x')
        .send(body),
    40,
  );
});
