import type { Bounds } from '../geo';

/** `atlas.json`, which lists the map images that ship beside `paths.json`. */
export interface AtlasManifest {
  /** Changes whenever any file of the atlas does. */
  version: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  /** Each is `z/x/y`, and exists under both `light/` and `dark/`. */
  tiles: string[];
}
