import { type MotionSample, RAD_PER_DEG, turnAttitude } from '@park-guide/core';
import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  magnetometer,
  orientation,
  type SensorData,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import {
  catchError,
  EMPTY,
  map,
  type Observable,
  startWith,
  withLatestFrom,
} from 'rxjs';
import type { Motion } from './motion.types';

const INTERVAL_MS = 16;
const CLAIM_INTERVAL_MS = 200;
const GRAVITY = 9.80665;

// Neither platform puts degrees to its calibration levels: none, low, medium, high.
const LEVEL_ACCURACY_DEG = [90, 40, 20, 10];

const axes = ({ x, y, z }: SensorData) => [x, y, z];

/** The raw iOS streams keep the phone's own biases, so only the fused one is read. */
function iosSamples(): Observable<MotionSample> {
  setUpdateIntervalForType('orientation', INTERVAL_MS);
  return orientation.pipe(
    map(data => ({
      timeSec: data.timestamp / 1000,
      accel: data.acceleration?.map(g => -g * GRAVITY),
      gyro: data.rotationRate,
      mag: data.accuracy < 0 ? undefined : data.magneticField,
      // Core Motion's x points north, where ours points east.
      attitude: turnAttitude([data.qw, data.qx, data.qy, data.qz], -90),
      claimedAccuracyDeg: LEVEL_ACCURACY_DEG[data.accuracy + 1],
    })),
  );
}

/** Android's sensors report apart. The gyroscope sets the pace, if there is one. */
function androidSamples(): Observable<MotionSample> {
  setUpdateIntervalForType('accelerometer', INTERVAL_MS);
  setUpdateIntervalForType('gyroscope', INTERVAL_MS);
  setUpdateIntervalForType('magnetometer', INTERVAL_MS);
  setUpdateIntervalForType('orientation', CLAIM_INTERVAL_MS);
  const headingErrorDeg = orientation.pipe(
    map(({ headingError = 0 }) => headingError / RAD_PER_DEG),
    catchError(() => EMPTY),
    startWith(0),
  );
  return gyroscope.pipe(
    map(data => ({ timestamp: data.timestamp, gyro: axes(data) })),
    catchError(() =>
      accelerometer.pipe(
        map(({ timestamp }) => ({ timestamp, gyro: undefined })),
      ),
    ),
    withLatestFrom(accelerometer, magnetometer, headingErrorDeg),
    map(([{ timestamp, gyro }, accel, mag, errorDeg]) => ({
      timeSec: timestamp / 1000,
      accel: axes(accel),
      gyro,
      mag: axes(mag),
      claimedAccuracyDeg: errorDeg || LEVEL_ACCURACY_DEG[mag.accuracy ?? 0],
    })),
  );
}

export const motion: Motion = {
  watch({ onSample, onAbsent }) {
    const samples = Platform.OS === 'ios' ? iosSamples() : androidSamples();
    const subscription = samples.subscribe({ next: onSample, error: onAbsent });
    return () => subscription.unsubscribe();
  },
  // Phones give these sensors without asking.
  request() {},
};
