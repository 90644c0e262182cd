import { useCallback, useEffect, useMemo } from 'react';
import { createStore, useStore } from '../lib/store';
import {
  checkFile,
  entryOf,
  fetchFile,
  isSigned,
  lacking,
  readyAt,
  remoteUri,
} from './fileCache';

/** A media file on the device, fetched if `download` is set. A draft's comes straight from the server. */
export function useCachedFile(
  url: string | undefined,
  { download }: { download: boolean },
) {
  const storable = url && !isSigned(url) ? url : undefined;
  const entry = useMemo(
    () =>
      storable
        ? entryOf(storable)
        : createStore(url ? readyAt(remoteUri(url)) : lacking('absent')),
    [storable, url],
  );
  const file = useStore(entry);

  const retry = useCallback(() => {
    if (storable) {
      void fetchFile(storable);
    }
  }, [storable]);

  useEffect(() => {
    if (storable) {
      void checkFile(storable);
    }
  }, [storable]);

  useEffect(() => {
    if (download && file.state === 'absent') {
      retry();
    }
  }, [download, file, retry]);

  return { ...file, retry };
}
