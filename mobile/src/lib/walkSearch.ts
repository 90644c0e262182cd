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
const SLICE_MS = 5;
const keyOf = ({ id, lat, lng }: Destination) => `${id} ${lat} ${lng}`;

/** Runs one search at a time, between frames, for every place that anyone wants. */
export function createWalkSearch(walker: Walker) {
  const wanted = new Set<{ places: readonly Destination[] }>();
  const walks = createStore<Walks>(new Map());
  let origin: LatLng | null = null;
  let searched: { from: LatLng; keys: Set<string> } | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function searchIfOutdated() {
    timer = null;
    const places = [...wanted].flatMap(entry => entry.places);
    const last = searched;
    if (!origin || places.length === 0) {
      return;
    }
    if (
      last &&
      !hasMoved(last.from, origin) &&
      places.every(place => last.keys.has(keyOf(place)))
    ) {
      return;
    }

    const started = { from: origin, keys: new Set(places.map(keyOf)) };
    const distinct = new Map(places.map(place => [place.id, place]));
    const search = walker.walksFrom(origin, [...distinct.values()]);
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
