import type { MediaKind } from './choices';

export const MB = 2 ** 20;
export const MAX_MEDIA_BYTES: Record<MediaKind, number> = {
  image: 10 * MB,
  video: 200 * MB,
  model: 20 * MB,
};
export const MAX_VIDEO_SEC = 600;
