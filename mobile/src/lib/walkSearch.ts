import {
  hasMoved,
  type LatLng,
  type Walk,
  type Walker,
} from '@park-guide/core';
import { createStore } from './store';

export interface Destination extends LatLng {
  id: string;
}

export type Walks = ReadonlyMap<string, Walk>;

// Leaves most of a 16 ms frame to the screen.
const SLICE_MS = 4;

/** Runs one search at a time, between frames, for every place that anyone wants. */
export function createWalkSearch(walker: Walker) {
  const wanted = new Set<{ places: readonly Destination[] }>();
  const walks = createStore<Walks>(new Map());
  let origin: LatLng | null = null;
  let searched: { from: LatLng; byId: Map<string, Destination> } | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function isAnswered({ id, lat, lng }: Destination) {
    const place = searched?.byId.get(id);
    return place?.lat === lat && place.lng === lng;
  }

  function searchIfOutdated() {
    timer = null;
    const lists = [...wanted].map(entry => entry.places);
    if (!origin || lists.every(places => places.length === 0)) {
      return;
    }
    if (
      searched &&
      !hasMoved(searched.from, origin) &&
      lists.every(places => places.every(isAnswered))
    ) {
      return;
    }

    const byId = new Map<string, Destination>();
    lists.forEach(places => places.forEach(place => byId.set(place.id, place)));
    const started = { from: origin, byId };
    const search = walker.walksFrom(origin, [...byId.values()]);
    // A search is not dropped for a newer fix, or a cyclist would never get an answer.
    (function runSlice() {
      const deadline = Date.now() + SLICE_MS;
      let step = search.next();
      while (!step.done && Date.now() < deadline) {
        step = search.next();
      }
      timer = setTimeout(step.done ? searchIfOutdated : runSlice, 0);
      if (step.done) {
        searched = started;
        walks.set(step.value);
      }
    })();
  }

  return {
    walks,
    /** Returns the way to withdraw the places. */
    want(places: readonly Destination[], from: LatLng) {
      const entry = { places };
      wanted.add(entry);
      origin = from;
      timer ??= setTimeout(searchIfOutdated, 0);
      return () => {
        wanted.delete(entry);
      };
    },
  };
}
