import {
  inHeldOrder,
  rankByDistance,
  type LatLng,
  type Ranking,
} from '@park-guide/core';
import { useEffect, useMemo, useRef, useState } from 'react';

/** Nearest first, or as given without a position. While `held`, the order stands. */
export function useNearestFirst<Place extends LatLng & { id: string }>(
  byName: readonly Place[],
  from: LatLng | null,
  held: boolean,
) {
  const previous = useRef<Ranking<Place> | null>(null);
  const ranking = useMemo(
    () => from && rankByDistance(byName, from, previous.current),
    [byName, from],
  );
  useEffect(() => {
    previous.current = ranking;
  }, [ranking]);
  const latest = ranking?.nearestFirst ?? byName;

  const [kept, keep] = useState<readonly Place[] | null>(null);
  const keeping = held && latest.length > 0;
  if (keeping !== (kept !== null)) {
    keep(keeping ? latest : null);
  }
  const ordered = useMemo(
    () => (kept ? inHeldOrder(byName, kept) : latest),
    [byName, kept, latest],
  );

  return {
    ordered,
    outdated:
      ordered !== latest &&
      ordered.some((post, index) => post !== latest[index]),
    sortAgain: () => keep(latest),
  };
}
