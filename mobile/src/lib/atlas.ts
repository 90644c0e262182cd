import { createWalker } from '@park-guide/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { atlasFiles } from '../device/atlas';
import type { MapScheme } from '../device/atlas.types';
import { createWalkSearch } from './walkSearch';

// Once a launch; only a failed attempt is repeated when the signal returns.
const ONCE = { staleTime: Infinity, refetchOnReconnect: true };

export const useAtlas = () =>
  useQuery({ queryKey: ['atlas'], queryFn: atlasFiles.readManifest, ...ONCE });

export function useWalkSearch() {
  const atlas = useAtlas().data;
  return useQuery({
    queryKey: ['atlas', atlas?.version, 'paths'],
    queryFn: atlas
      ? async () =>
          createWalkSearch(createWalker(await atlasFiles.readPaths(atlas)))
      : skipToken,
    structuralSharing: false,
    ...ONCE,
  }).data;
}

/** Where the map is not bundled, fetches it in the background for use without signal. */
export function useAtlasDownload(scheme: MapScheme): void {
  const atlas = useAtlas().data;
  const { download } = atlasFiles;
  useQuery({
    queryKey: ['atlas', atlas?.version, scheme],
    queryFn:
      atlas && download
        ? ({ signal }) => download(atlas, scheme, signal).then(() => true)
        : skipToken,
    ...ONCE,
  });
}
