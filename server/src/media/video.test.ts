import { MB } from '@park-guide/core';
import { MkvOutputFormat, MovOutputFormat, Mp4OutputFormat } from 'mediabunny';
import sharp from 'sharp';
import {
  CAMERA,
  makeClip,
  openClip,
  packetsOf,
  padClip,
  POSITION,
} from '../testing/mediaFiles';
import { mediaServer } from '../testing/uploads';

const { accept, refuse } = mediaServer();

const LAYOUTS = [
  ['a MOV', new MovOutputFormat({ fastStart: false })],
  [
    'an MP4 with its index first',
    new Mp4OutputFormat({ fastStart: 'in-memory' }),
  ],
  ['an MP4 with its index last', new Mp4OutputFormat({ fastStart: false })],
  ['a fragmented MP4', new Mp4OutputFormat({ fastStart: 'fragmented' })],
];

async function contentsOf(clip) {
  const contents = {};
  for (const track of await openClip(clip).getTracks()) {
    const packets = await packetsOf(track);
    contents[track.type] = Buffer.concat(
      packets.map(({ data }) => data),
    ).toString('base64');
  }
  return contents;
}

test.each(LAYOUTS)(
  '%s keeps its picture and sound, and loses its position',
  async (_, format) => {
    const clip = await makeClip({ format });
    const { served, thumb, ...media } = await accept(clip);

    expect(media).toMatchObject({
      kind: 'video',
      width: 960,
      height: 540,
      durationSec: 2,
    });
    expect(media.url).toMatch(/\.mp4$/);
    const contents = await contentsOf(served);
    expect(Object.keys(contents)).toEqual(['video', 'audio']);
    expect(contents).toEqual(await contentsOf(clip));
    for (const text of [POSITION, CAMERA]) {
      expect([clip.includes(text), served.includes(text)]).toEqual([
        true,
        false,
      ]);
    }
    expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
    expect(await sharp(thumb).metadata()).toMatchObject({
      format: 'jpeg',
      width: 720,
    });
  },
);

test.each(LAYOUTS)('%s is refused when cut', async (_, format) => {
  const clip = await makeClip({ format });
  expect(await refuse(clip.subarray(0, clip.length * 0.8))).toBe(
    '415 file is damaged or cut short',
  );
});

test("a phone's own trailer after the clip is dropped", async () => {
  const { served } = await accept(
    Buffer.concat([await makeClip(), Buffer.from(POSITION)]),
  );
  expect(served.includes(POSITION)).toBe(false);
});

test('a silent clip filmed upright stays upright', async () => {
  const media = await accept(await makeClip({ rotation: 90, sound: false }));
  expect(media).toMatchObject({ width: 540, height: 960 });
  const video = await openClip(media.served).getPrimaryVideoTrack();
  expect(await video.getRotation()).toBe(90);
});

test('ten minutes are allowed, and a second more is not', async () => {
  const lasting = seconds => makeClip({ seconds, fps: 1, sound: false });
  expect((await accept(await lasting(600))).durationSec).toBe(600);
  expect(await refuse(await lasting(601))).toBe(
    '413 file must be at most 10 minutes long',
  );
});

test('200 MB is allowed, and more is not', async () => {
  const clip = await makeClip();
  await accept(padClip(clip, 200 * MB));
  for (const excess of [1, 2 * MB]) {
    expect(await refuse(padClip(clip, 200 * MB + excess))).toMatch(
      /^413 file must be at most 200 MB for a video/,
    );
  }
});

test.each([
  ['10-bit H.264', 'avcC\x01\x4d', 'avcC\x01\x6e', 'video'],
  ['ProRes', 'avc1', 'apcn', 'video'],
  ['AMR sound', /mp4a|esds/g, 'samr', 'sound'],
])('%s is refused with what to export instead', async (_, from, to, part) => {
  const clip = (await makeClip()).toString('latin1').replace(from, to);
  expect(await refuse(Buffer.from(clip, 'latin1'))).toMatch(
    `415 file has ${part} that some phones cannot play. Export it as MP4`,
  );
});

test('a Matroska file is refused with the list of types', async () => {
  const clip = await makeClip({ format: new MkvOutputFormat() });
  expect(await refuse(clip)).toMatch(/^415 .* a video \(MP4, MOV\)/);
});
