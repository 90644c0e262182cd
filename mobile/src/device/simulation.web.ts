import { travel, wrap360, type LatLng } from '@park-guide/core';
import { useSyncExternalStore } from 'react';
import { createStore } from '../lib/store';

/** What the browser's adapters report in place of real sensors and a real camera. */
export interface SimulatedVisit {
  position: LatLng;
  /** From true north. */
  bearingDeg: number;
  elevationDeg: number;
  /** The marker held in front of the camera. */
  heldCode: string | null;
}

const MAX_ELEVATION_DEG = 35;

const visit = createStore<SimulatedVisit | null>(null);

function change(changes: (current: SimulatedVisit) => Partial<SimulatedVisit>) {
  const current = visit.get();
  if (current) {
    visit.set({ ...current, ...changes(current) });
  }
}

/** Kept in memory only, so that a visit never starts without being asked for. */
export const simulation = {
  get: visit.get,
  subscribe: visit.subscribe,
  start: (position: LatLng, bearingDeg: number) =>
    visit.set({ position, bearingDeg, elevationDeg: 0, heldCode: null }),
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
  hold: (heldCode: string | null) => change(() => ({ heldCode })),
};

export const useIsSimulated = () =>
  useSyncExternalStore(simulation.subscribe, () => visit.get() !== null);
