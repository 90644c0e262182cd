import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { drawThumb } from './drawnThumb';
import { inWorker } from './inWorker';
import { saveAs, unusable, type Prepared } from './prepared';

interface Gltf {
  extensionsUsed?: string[];
  buffers?: { uri?: string }[];
  bufferViews: { byteOffset?: number; byteLength: number }[];
  images?: { uri?: string; bufferView?: number }[];
  nodes?: { mesh?: number }[];
  scenes?: unknown[];
}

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

/** A GLB is a 12-byte header and two chunks, each led by its length and type. */
function splitGlb(glb: Buffer) {
  const jsonEnd = 20 + glb.readUInt32LE(12);
  const gltf: Gltf = JSON.parse(glb.toString('utf8', 20, jsonEnd));
  return { gltf, binary: glb.subarray(jsonEnd + 8) };
}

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

/** Exporters embed a photo as it is, position and all. Blanking keeps every offset. */
async function blankTextureMetadata(
  { images = [], bufferViews }: Gltf,
  binary: Buffer,
) {
  for (const { bufferView } of images) {
    const { byteOffset = 0, byteLength } = bufferViews[bufferView!];
    const texture = binary.subarray(byteOffset, byteOffset + byteLength);
    const { exif, xmp } = await sharp(texture).metadata();
    // sharp starts EXIF with a six-byte label that only JPEG stores.
    for (const block of [exif?.subarray(6), xmp]) {
      const start = block ? texture.indexOf(block) : -1;
      if (block && start >= 0) {
        texture.fill(0, start, start + block.length);
      }
    }
  }
}

export async function prepareModel(
  file: string,
  dir: string,
): Promise<Prepared> {
  const glb = await readFile(file);
  const { gltf, binary } = splitGlb(glb);
  checkPlayable(gltf);
  await checkValid(glb);
  await blankTextureMetadata(gltf, binary);
  return {
    name: await saveAs(dir, 'glb', glb),
    thumbName: await drawThumb('model', dir),
    width: 0,
    height: 0,
    durationSec: null,
  };
}
