/** The parts of a glTF document that the server reads. */
export interface Gltf {
  extensionsUsed?: string[];
  buffers?: { uri?: string; byteLength: number }[];
  bufferViews: { byteOffset?: number; byteLength: number }[];
  images?: { uri?: string; bufferView?: number }[];
  nodes?: { mesh?: number }[];
  scenes?: unknown[];
}

/** A GLB is a 12-byte header and two chunks, each led by its length and type. */
export function splitGlb(glb: Buffer) {
  const jsonEnd = 20 + glb.readUInt32LE(12);
  const gltf: Gltf = JSON.parse(glb.toString('utf8', 20, jsonEnd));
  return { gltf, binary: glb.subarray(jsonEnd + 8) };
}

function chunk(type: string, content: Buffer, padding: string) {
  const length = Math.ceil(content.length / 4) * 4;
  const bytes = Buffer.alloc(8 + length, padding);
  bytes.writeUInt32LE(length);
  bytes.write(type, 4);
  content.copy(bytes, 8);
  return bytes;
}

export function joinGlb(gltf: Gltf, binary: Buffer) {
  const glb = Buffer.concat([
    Buffer.from('glTF\x02\0\0\0\0\0\0\0'),
    chunk('JSON', Buffer.from(JSON.stringify(gltf)), ' '),
    chunk('BIN\0', binary, '\0'),
  ]);
  glb.writeUInt32LE(glb.length, 8);
  return glb;
}
