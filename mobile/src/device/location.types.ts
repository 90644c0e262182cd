import type { Fix } from '@park-guide/core';

export type LocationTrouble = 'denied' | 'unavailable';

/** Starts the app's one watch, which outlives trouble. Returns the way to stop it. */
export type WatchLocation = (
  onFix: (fix: Fix) => void,
  onTrouble: (trouble: LocationTrouble) => void,
) => () => void;
