import { stat } from 'node:fs/promises';
import {
  MAX_MEDIA_BYTES,
  MB,
  MEDIA_KINDS,
  type MediaKind,
} from '@park-guide/core';
import { fileTypeFromFile } from 'file-type';
import { flush } from '../files';
import { prepareImage } from './image';
import { prepareModel } from './model';
import { damaged, isParserError, tooLarge, unusable } from './prepared';
import { prepareVideo } from './video';

const KINDS = {
  image: {
    noun: 'an image',
    prepare: prepareImage,
    types: ['jpg', 'png', 'apng', 'webp', 'heic', 'avif', 'gif', 'tif'],
  },
  video: {
    noun: 'a video',
    prepare: prepareVideo,
    types: ['mp4', 'mov', 'm4v', '3gp'],
  },
  model: { noun: 'a 3D model', prepare: prepareModel, types: ['glb'] },
};

/** By the bytes alone: an iPhone labels its HEIC photos as JPEG. */
async function identify(file: string): Promise<MediaKind> {
  const type = (await fileTypeFromFile(file))?.ext ?? '';
  const kind = MEDIA_KINDS.find(each => KINDS[each].types.includes(type));
  if (!kind) {
    throw unusable(
      'must be an image (JPEG, PNG, HEIC, WebP, AVIF, GIF, TIFF), a video (MP4, MOV) or a glTF binary model (GLB)',
    );
  }
  return kind;
}

/**
 * Checks a file, and writes what will be served for it into `dir`. Give
 * `knownKind` only for a park folder's own files: it lets an SVG through.
 */
export async function prepareMedia(
  file: string,
  dir: string,
  knownKind?: MediaKind,
) {
  try {
    const kind = knownKind ?? (await identify(file));
    const { noun, prepare } = KINDS[kind];
    if ((await stat(file)).size > MAX_MEDIA_BYTES[kind]) {
      throw tooLarge(
        `must be at most ${MAX_MEDIA_BYTES[kind] / MB} MB for ${noun}`,
      );
    }
    const prepared = await prepare(file, dir);
    await flush(dir, [prepared.name, prepared.thumbName]);
    return { kind, ...prepared };
  } catch (error) {
    throw isParserError(error)
      ? Object.assign(damaged(), { cause: error })
      : error;
  }
}

export type PreparedMedia = Awaited<ReturnType<typeof prepareMedia>>;
