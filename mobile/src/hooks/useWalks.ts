import { useEffect, useMemo } from 'react';
import { usePosition } from '../context/PositionContext';
import { useWalkSearch } from '../lib/atlas';
import { createStore, useStore } from '../lib/store';
import type { Destination, Walks } from '../lib/walkSearch';

const noWalks = createStore<Walks>(new Map());

/** The walk from the visitor to each place, by id. A place with no estimate is absent. */
export function useWalks(places: readonly Destination[]): Walks {
  const { fix } = usePosition();
  const search = useWalkSearch();
  useEffect(
    () => (fix ? search?.want(places, fix) : undefined),
    [search, places, fix],
  );
  return useStore(fix && search ? search.walks : noWalks);
}

/** The walk to one place, and its line for the map. */
export function useWalkTo(place: Destination | undefined) {
  const walks = useWalks(useMemo(() => (place ? [place] : []), [place]));
  const walk = place && walks.get(place.id);
  return { walk, route: useMemo(() => walk?.route(), [walk]) };
}
