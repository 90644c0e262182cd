import type { LatLng } from '@park-guide/core';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import { act } from '@testing-library/react-native';

interface Watch {
  onFix(position: GeolocationResponse): void;
  onError?(error: GeolocationError): void;
}

/** Steers the geolocation double. Each test starts with no fix. */
export const deviceLocation = {
  watches: new Map<number, Watch>(),
  last: null as (() => GeolocationResponse) | null,

  /** Works before a render as well as after it. */
  moveTo(
    { lat, lng }: LatLng,
    { accuracyM = 5, ageMs = 0, altitude = null as number | null } = {},
  ) {
    const position = () => ({
      coords: {
        latitude: lat,
        longitude: lng,
        accuracy: accuracyM,
        altitude,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
      timestamp: Date.now() - ageMs,
    });
    this.last = position;
    act(() => this.watches.forEach(watch => watch.onFix(position())));
  },

  /** 1 is a denial, 2 no position, 3 a timeout. */
  fail(code: 1 | 2 | 3) {
    const error = {
      code,
      message: 'No location provided',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    };
    this.last = null;
    act(() => this.watches.forEach(watch => watch.onError?.(error)));
  },
};

afterEach(() => {
  deviceLocation.last = null;
});
