import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Document, NodeIO } from '@gltf-transform/core';
import * as bunny from 'mediabunny';
import sharp from 'sharp';
import { packageRoot } from '../paths';

export const fixture = (name: string) =>
  path.join(packageRoot, 'server/src/testing/fixtures', name);

export const [RED, BLUE] = [
  [0xe0, 0x20, 0x20],
  [0x20, 0x40, 0xc0],
];
export const CAMERA = 'Lakeside Phone';
export const POSITION = '+60.1767+024.9364/';

/** Red on the left and blue on the right. sideways.heic is the same, in Display P3. */
export const twoHalves = (width = 192, height = 128) =>
  sharp(Buffer.from([...RED, ...BLUE]), {
    raw: { width: 2, height: 1, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });

export const withPosition = picture =>
  picture
    .withExifMerge({
      IFD0: { Make: CAMERA },
      IFD3: { GPSLatitude: '60/1 10/1 36/1', GPSLongitude: '24/1 56/1 11/1' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${POSITION}</x:xmpmeta>`);

export const openClip = (bytes: Buffer) =>
  new bunny.Input({
    formats: bunny.ALL_FORMATS,
    source: new bunny.BufferSource(bytes),
  });

export async function packetsOf(track) {
  const packets = [];
  for await (const packet of new bunny.EncodedPacketSink(track).packets()) {
    packets.push(packet);
  }
  return packets;
}

/** An H.264 unit that decoders skip. */
function filler(bytes: number) {
  const unit = Buffer.alloc(bytes, 0xff);
  unit.writeUInt32BE(bytes - 4);
  return unit.fill(12, 4, 5).fill(0x80, bytes - 1);
}

/** The sample's clip as a camera would save it. Its frames repeat to fill `seconds`. */
export async function makeClip({
  seconds = 2,
  fps = 24,
  frameBytes = 0,
  rotation = 0,
  sound = true,
  format = new bunny.MovOutputFormat(),
} = {}) {
  const source = openClip(
    readFileSync(
      path.join(packageRoot, 'parks/sample/content/clips/under-the-jetty.mp4'),
    ),
  );
  const output = new bunny.Output({ format, target: new bunny.BufferTarget() });
  const frames = new bunny.EncodedVideoPacketSource('avc');
  const sounds = new bunny.EncodedAudioPacketSource('aac');
  output.addVideoTrack(frames, { rotation });
  const tracks = [
    [frames, await source.getPrimaryVideoTrack(), fps, frameBytes],
  ];
  if (sound) {
    output.addAudioTrack(sounds);
    tracks.push([
      sounds,
      await source.getPrimaryAudioTrack(),
      44_100 / 1024,
      0,
    ]);
  }
  output.setMetadataTags({ comment: CAMERA, raw: { '©xyz': POSITION } });
  await output.start();

  const writes = [];
  for (const [target, track, rate, bytes] of tracks) {
    const meta = { decoderConfig: await track.getDecoderConfig() };
    const packets = await packetsOf(track);
    for (let n = 0; n < seconds * rate; n++) {
      const packet = packets[n % packets.length];
      const room = bytes - packet.data.length;
      const timing = { timestamp: n / rate, duration: 1 / rate };
      const data = () =>
        room > 5 ? Buffer.concat([packet.data, filler(room)]) : packet.data;
      writes.push([
        n / rate,
        () => target.add(packet.clone({ ...timing, data: data() }), meta),
      ]);
    }
  }
  for (const [, write] of writes.sort(([a], [b]) => a - b)) {
    await write();
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** A clip, brought to an exact size with an empty box. */
export function padClip(clip: Buffer, bytes: number) {
  const padded = Buffer.concat([clip, Buffer.from('\0\0\0\0free')], bytes);
  padded.writeUInt32BE(bytes - clip.length, clip.length);
  return padded;
}

/** A GLB of triangles, with the given pictures as textures. */
export async function makeModel({ textures = [], triangles = 1 } = {}) {
  const gltf = new Document();
  const corners = Float32Array.from({ length: 9 * triangles }, (_, n) =>
    Math.sin(n * n),
  );
  const position = gltf
    .createAccessor('', gltf.createBuffer())
    .setType('VEC3')
    .setArray(corners);
  const mesh = gltf
    .createMesh()
    .addPrimitive(gltf.createPrimitive().setAttribute('POSITION', position));
  gltf.createScene().addChild(gltf.createNode().setMesh(mesh));
  for (const picture of textures) {
    const { format } = await sharp(picture).metadata();
    gltf.createTexture().setMimeType(`image/${format}`).setImage(picture);
  }
  return Buffer.from(await new NodeIO().writeBinary(gltf));
}
