import type { AtlasManifest } from '@park-guide/core';

export { PageMap as MapSurface } from './mapPage';

export const deepestZoom = (atlas: AtlasManifest) => atlas.maxZoom;
