import { REFRESH_AFTER_MS } from '@park-guide/core';
import type { WatchLocation } from './location.types';
import { simulation } from './simulation.web';

const SIMULATED_ACCURACY_M = 5;

export const watchLocation: WatchLocation = (onFix, onTrouble) => {
  let watchId: number | null = null;
  let coords: GeolocationCoordinates | null = null;

  function report() {
    const visit = simulation.get();
    const timeMs = Date.now();
    if (visit) {
      onFix({ ...visit.position, accuracyM: SIMULATED_ACCURACY_M, timeMs });
    } else if (coords) {
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
      onFix({ lat, lng, accuracyM, timeMs });
    }
  }

  function stopWatching() {
    if (watchId !== null) {
      navigator.geolocation.clearWatch(watchId);
    }
    watchId = null;
    coords = null;
  }

  function chooseSource() {
    if (simulation.get()) {
      stopWatching();
      report();
      return;
    }
    watchId ??= navigator.geolocation.watchPosition(
      position => {
        coords = position.coords;
        report();
      },
      ({ code, PERMISSION_DENIED }) => {
        coords = null;
        onTrouble(code === PERMISSION_DENIED ? 'denied' : 'unavailable');
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  }

  // A browser reports only changes, so silence means that the visitor stands still.
  const standing = setInterval(report, REFRESH_AFTER_MS);
  const unsubscribe = simulation.subscribe(chooseSource);
  chooseSource();
  return () => {
    clearInterval(standing);
    unsubscribe();
    stopWatching();
  };
};
