import { travel, wrap360, type LatLng } from '@park-guide/core';
import { useSyncExternalStore } from 'react';
import { createStore } from '../lib/store';

/** What the browser's adapters report in place of real sensors and a real camera. */
export interface SimulatedVisit {
  position: LatLng;
  /** From true north. */
  bearingDeg: number;
  elevationDeg: number;
  /** Whether a screen is showing the camera. */
  filming: boolean;
  /** The marker held in front of the camera. */
  heldCode: string | null;
  /** How far up it has come, from 0 to 1. */
  raised: number;
}

/** With a mouse and a wide window, a simulated visit is likelier to be wanted than the camera. */
export const atDesk =
  matchMedia('(min-width: 600px)').matches &&
  !matchMedia('(pointer: coarse)').matches;

const RAISE_MS = 700;
const MAX_ELEVATION_DEG = 35;

const visit = createStore<SimulatedVisit | null>(null);

function change(changes: (current: SimulatedVisit) => Partial<SimulatedVisit>) {
  const current = visit.get();
  if (current) {
    visit.set({ ...current, ...changes(current) });
  }
}

function hold(heldCode: string | null) {
  change(() => ({ heldCode, raised: 0 }));
  const startMs = performance.now();
  requestAnimationFrame(function raise() {
    const raised = Math.min(1, (performance.now() - startMs) / RAISE_MS);
    change(() => ({ raised }));
    if (raised < 1) {
      requestAnimationFrame(raise);
    }
  });
}

/** Kept in memory only, so that a visit never starts without being asked for. */
export const simulation = {
  get: visit.get,
  subscribe: visit.subscribe,
  start: ({
    position,
    bearingDeg,
  }: Pick<SimulatedVisit, 'position' | 'bearingDeg'>) =>
    visit.set({
      position,
      bearingDeg,
      elevationDeg: 0,
      filming: false,
      heldCode: null,
      raised: 0,
    }),
  stop: () => visit.set(null),
  look: (rightDeg: number, upDeg = 0) =>
    change(({ bearingDeg, elevationDeg }) => ({
      bearingDeg: wrap360(bearingDeg + rightDeg),
      elevationDeg: Math.max(
        -MAX_ELEVATION_DEG,
        Math.min(MAX_ELEVATION_DEG, elevationDeg + upDeg),
      ),
    })),
  walk: (forwardM: number) =>
    change(({ position, bearingDeg }) => ({
      position: travel(position, bearingDeg, forwardM),
    })),
  /** A marker is put away when the camera stops, as it does once the marker has opened its post. */
  film: (filming: boolean) => change(() => ({ filming, heldCode: null })),
  hold,
};

/** One fact of the visit, so that a turn of the head renders nothing. */
export const useVisit = <T>(read: (visit: SimulatedVisit | null) => T) =>
  useSyncExternalStore(visit.subscribe, () => read(visit.get()));

export const useIsSimulated = () => useVisit(Boolean);
