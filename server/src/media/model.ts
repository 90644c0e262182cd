import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { drawThumb } from './drawnThumb';
import { joinGlb, splitGlb, type Gltf } from './glb';
import { inWorker } from './inWorker';
import { saveAs, unusable, type Prepared } from './prepared';

interface ValidatorReport {
  issues: {
    messages: { severity: number; message: string; pointer?: string }[];
  };
}

/** The game carries no decoder for these. */
const COMPRESSIONS = new Map([
  ['KHR_draco_mesh_compression', 'Draco'],
  ['KHR_texture_basisu', 'KTX2'],
  ['EXT_meshopt_compression', 'meshopt'],
  ['KHR_meshopt_compression', 'meshopt'],
]);

/** Rounding slips that common exporters make and that no renderer minds. */
const HARMLESS = [
  'ACCESSOR_MIN_MISMATCH',
  'ACCESSOR_MAX_MISMATCH',
  'ACCESSOR_ELEMENT_OUT_OF_MIN_BOUND',
  'ACCESSOR_ELEMENT_OUT_OF_MAX_BOUND',
  'ACCESSOR_VECTOR3_NON_UNIT',
  'ACCESSOR_WEIGHTS_NON_NORMALIZED',
];

function checkPlayable({
  extensionsUsed = [],
  buffers = [],
  images = [],
  nodes = [],
  scenes = [],
}: Gltf) {
  const compression = extensionsUsed.find(name => COMPRESSIONS.has(name));
  if (compression) {
    throw unusable(
      `uses ${COMPRESSIONS.get(compression)} compression, which the game cannot open. Export it without compression`,
    );
  }
  if ([...buffers, ...images].some(({ uri }) => uri !== undefined)) {
    throw unusable(
      'refers to data outside its binary part. Export it as one .glb with the textures inside',
    );
  }
  if (scenes.length === 0 || nodes.every(({ mesh }) => mesh === undefined)) {
    throw unusable('has nothing to show: it holds no scene with a mesh');
  }
}

async function checkValid(glb: Buffer) {
  const { issues } = await inWorker<ValidatorReport>(
    'gltf-validator',
    'validateBytes',
    glb,
    { format: 'glb', ignoredIssues: HARMLESS, maxIssues: 100_000 },
  );
  const fault = issues.messages.find(({ severity }) => severity === 0);
  if (fault) {
    throw unusable(
      `is not a valid glTF model: ${fault.message} ${fault.pointer ?? ''}`
        .slice(0, 300)
        .trim(),
    );
  }
}

/** Exporters embed a photo as it is, position and all. Such a texture is encoded anew. */
async function withoutTextureMetadata(glb: Buffer) {
  const { gltf, binary } = splitGlb(glb);
  const parts = [binary];
  let end = binary.length;
  let changed = false;

  for (const index of new Set(gltf.images?.map(image => image.bufferView!))) {
    const view = gltf.bufferViews[index];
    const bytes = binary.subarray(view.byteOffset).subarray(0, view.byteLength);
    // glTF takes a texture's values as they are, whatever its colour profile.
    const texture = sharp(bytes, { ignoreIcc: true, failOn: 'error' });
    const { exif, xmp, iptc, comments } = await texture.metadata();
    if (!(exif || xmp || iptc || comments)) {
      continue;
    }
    const sameFormat = { quality: 90, force: false };
    const clean = await texture.jpeg(sameFormat).webp(sameFormat).toBuffer();
    changed = true;
    bytes.fill(0);
    view.byteLength = clean.length;
    if (clean.length <= bytes.length) {
      clean.copy(bytes);
    } else {
      view.byteOffset = end;
      parts.push(clean);
      gltf.buffers![0].byteLength = end += clean.length;
    }
  }
  return changed ? joinGlb(gltf, Buffer.concat(parts)) : glb;
}

export async function prepareModel(
  file: string,
  dir: string,
): Promise<Prepared> {
  const glb = await readFile(file);
  checkPlayable(splitGlb(glb).gltf);
  await checkValid(glb);
  return {
    name: await saveAs(dir, 'glb', await withoutTextureMetadata(glb)),
    thumbName: await drawThumb('model', dir),
    width: 0,
    height: 0,
    durationSec: null,
  };
}
