import { travel, wrap360, type LatLng } from '@park-guide/core';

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

let visit: SimulatedVisit | null = null;
const listeners = new Set<() => void>();

function publish(next: SimulatedVisit | null) {
  visit = next;
  listeners.forEach(listener => listener());
}

function change(changes: (current: SimulatedVisit) => Partial<SimulatedVisit>) {
  if (visit) {
    publish({ ...visit, ...changes(visit) });
  }
}

/** Kept in memory only, so that a visit never starts without being asked for. */
export const simulation = {
  get: () => visit,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
  start: (position: LatLng, bearingDeg: number) =>
    publish({ position, bearingDeg, elevationDeg: 0, heldCode: null }),
  stop: () => publish(null),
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
