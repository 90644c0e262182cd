import type { AtlasManifest, PathsFile } from '@park-guide/core';

export type MapScheme = 'light' | 'dark';

/** The park's tiles and footpaths. A tile is named `z/x/y`. */
export interface AtlasFiles {
  readManifest(): Promise<AtlasManifest>;
  readPaths(atlas: AtlasManifest): Promise<PathsFile>;
  /** An address that the map page may show. */
  tileUrl(
    atlas: AtlasManifest,
    scheme: MapScheme,
    tile: string,
  ): Promise<string>;
  /** Absent where the files come with the app. */
  download?(
    atlas: AtlasManifest,
    scheme: MapScheme,
    signal: AbortSignal,
  ): Promise<void>;
}
