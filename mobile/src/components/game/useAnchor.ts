import { useCallback, useEffect, useState } from 'react';
import type { SeenCode } from '../../device/camera';
import { createStore } from '../../lib/store';
import type { Anchor } from './messages';

// Long enough to ride out a blurred frame or a thumb's jolt.
const LOST_AFTER_MS = 1200;

/** Follows one marker through the camera's frames, outside React, as it moves with each. */
export function useAnchor(markerCode: string) {
  const [anchor] = useState(() => createStore<Anchor | null>(null));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = anchor.subscribe(() => {
      clearTimeout(timer);
      if (anchor.get()) {
        timer = setTimeout(() => anchor.set(null), LOST_AFTER_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [anchor]);

  const onCodes = useCallback(
    (codes: SeenCode[]) => {
      const own = codes.find(({ value }) => value === markerCode);
      if (own) {
        anchor.set(own);
      }
    },
    [anchor, markerCode],
  );
  return { anchor, onCodes };
}
