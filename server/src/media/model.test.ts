import { NodeIO } from '@gltf-transform/core';
import { MB } from '@park-guide/core';
import sharp from 'sharp';
import { CAMERA, makeModel, withPosition } from '../testing/mediaFiles';
import { mediaServer } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';
import { joinGlb, splitGlb } from './glb';

const { accept, refuse } = mediaServer();

async function modelWith(changes) {
  const { gltf, binary } = splitGlb(await makeModel());
  return joinGlb({ ...gltf, ...changes }, binary);
}

test('a valid model is served as it came, with a drawn thumbnail', async () => {
  const model = await makeModel({ textures: [await anyPicture()] });
  const { kind, url, served, thumb } = await accept(model);
  expect([kind, url.slice(-4)]).toEqual(['model', '.glb']);
  expect(served.equals(model)).toBe(true);
  expect((await sharp(thumb).metadata()).width).toBe(720);
});

test('photos used as textures lose their position, and the model stays valid', async () => {
  const photo = withPosition(sharp(await anyPicture()));
  const textures = [
    // Encoded anew, the first is larger than it was and the second smaller.
    await photo.clone().resize(400, 300).jpeg({ quality: 20 }).toBuffer(),
    await photo.clone().jpeg({ quality: 100 }).toBuffer(),
    await photo.clone().png().toBuffer(),
  ];
  const { served } = await accept(await makeModel({ textures }));

  expect(served.includes(CAMERA)).toBe(false);
  const model = await new NodeIO().readBinary(new Uint8Array(served));
  const pictures = model
    .getRoot()
    .listTextures()
    .map(texture => sharp(texture.getImage()));
  const headers = await Promise.all(
    pictures.map(picture => picture.metadata()),
  );
  expect(
    headers.map(({ format, width, exif, xmp }) => [format, width, exif ?? xmp]),
  ).toEqual([
    ['jpeg', 400, undefined],
    ['jpeg', 64, undefined],
    ['png', 64, undefined],
  ]);
  expect(await pictures[2].raw().toBuffer()).toEqual(
    await sharp(textures[2]).raw().toBuffer(),
  );
  expect((await accept(served)).served.equals(served)).toBe(true);
});

test.each([
  [{ images: [{ uri: 'bark.png' }] }, 'refers to data outside'],
  [
    { buffers: [{ uri: 'mesh.bin', byteLength: 36 }] },
    'refers to data outside',
  ],
  [
    { extensionsUsed: ['KHR_draco_mesh_compression'] },
    'uses Draco compression',
  ],
  [{ extensionsUsed: ['KHR_texture_basisu'] }, 'uses KTX2 compression'],
  [{ extensionsUsed: ['EXT_meshopt_compression'] }, 'uses meshopt compression'],
  [{ nodes: [{}] }, 'has nothing to show'],
  [
    { nodes: [{ mesh: 7 }] },
    'is not a valid glTF model: Unresolved reference: 7. /nodes/0/mesh',
  ],
  [{ nodes: 'many' }, 'is damaged'],
])('a model with %j is refused', async (changes, reason) => {
  expect(await refuse(await modelWith(changes))).toMatch(`415 file ${reason}`);
});

test.each([16, 40, -8])('a model cut at byte %i is refused', async end => {
  expect(await refuse((await makeModel()).subarray(0, end))).toMatch(
    /^415 file is (damaged|not a valid)/,
  );
});

test('20 MB is allowed, and more is not', async () => {
  const room = 20 * MB - (await modelWith({ extras: { note: '' } })).length;
  const withNote = length =>
    modelWith({ extras: { note: 'x'.repeat(length) } });
  expect((await accept(await withNote(room))).served.length).toBe(20 * MB);
  expect(await refuse(await withNote(room + 4))).toBe(
    '413 file must be at most 20 MB for a 3D model',
  );
});
