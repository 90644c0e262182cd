import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS } from 'react-native-permissions';
import type { WatchLocation } from './location.types';

const PERMISSION_DENIED = 1;
const RESTART_AFTER_MS = 15_000;

// Android's own provider refuses high accuracy under an approximate permission.
const mayBePrecise = async () =>
  Platform.OS !== 'android' ||
  (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';

export const watchLocation: WatchLocation = (onFix, onTrouble) => {
  let stopped = false;
  let watchId: number | undefined;
  let restart: ReturnType<typeof setTimeout> | undefined;

  function receive({ coords, timestamp }: GeolocationResponse) {
    clearTimeout(restart);
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timeMs: timestamp,
    });
  }

  // A watch begun with location switched off stays dead when it is switched on.
  function fail({ code }: GeolocationError) {
    clearTimeout(restart);
    restart = setTimeout(start, RESTART_AFTER_MS);
    onTrouble(code === PERMISSION_DENIED ? 'denied' : 'unavailable');
  }

  function clear() {
    clearTimeout(restart);
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
    }
  }

  async function start() {
    const enableHighAccuracy = await mayBePrecise();
    if (stopped) {
      return;
    }
    clear();
    watchId = Geolocation.watchPosition(receive, fail, {
      enableHighAccuracy,
      distanceFilter: 0,
      maximumAge: 10_000,
      timeout: 30_000,
      interval: 1000,
      fastestInterval: 1000,
    });
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  void start();
  return () => {
    stopped = true;
    clear();
  };
};
