import { encodePaths, type Bounds } from '@park-guide/core';
import type { OnProgress } from '../atlas';
import type { MapFeature } from '../features';
import { writeInto } from '../replaceEntries';
import { sortIntoLayers } from '../tiles/layers';
import { writeTiles } from '../tiles/writeTiles';
import { findFootpaths } from './footpaths';
import { findSea } from './sea';

/** Writes a park folder's `paths.json` and `tiles/`, whether from an extract or a drawing. */
export async function writeMap(
  dir: string,
  features: MapFeature[],
  bounds: Bounds,
  onProgress: OnProgress,
) {
  onProgress('Tracing footpaths');
  const paths = encodePaths(findFootpaths(features, bounds));
  if (paths.linkCount === 0) {
    onProgress('Found no public paths, so the app will show no walking times');
  }
  // No line end, which Git on Windows would change under the checksum.
  await writeInto(dir, 'paths.json', JSON.stringify(paths));

  onProgress('Cutting vector tiles');
  await writeTiles(
    dir,
    sortIntoLayers(findSea(features, bounds).concat(features)),
    bounds,
  );
}
