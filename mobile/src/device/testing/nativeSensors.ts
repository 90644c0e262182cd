import { compose } from '@park-guide/core/src/heading/rotation';
import { GRAVITY } from '@park-guide/core/src/heading/testing/idealPhone';

const SENSORS = ['Accelerometer', 'Gyroscope', 'Magnetometer', 'Orientation'];
const BOOT_MS = Date.UTC(2027, 0, 1);
// Core Motion's world is north, west, up: a quarter turn from east, north, up.
const TO_CORE_MOTION = [Math.SQRT1_2, 0, 0, -Math.SQRT1_2];

/**
 * Loads the adapter over the library's own patched JavaScript, with only the
 * native modules stood in for. The library remembers which sensors exist, so
 * each phone gets fresh modules.
 */
export function bootPhone(os, { without = [] } = {}) {
  jest.resetModules();
  jest.doMock('react-native-sensors', () =>
    jest.requireActual('react-native-sensors'),
  );
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;

  /** The interval in ms of each sensor that is on. */
  const running = {};
  for (const name of SENSORS) {
    let intervalMs = 0;
    NativeModules[`RNSensors${name}`] = {
      isAvailable: () =>
        without.includes(name)
          ? Promise.reject(new Error(`No ${name} found`))
          : Promise.resolve(),
      setUpdateInterval: ms => (intervalMs = ms),
      startUpdates: () => (running[name] = intervalMs),
      stopUpdates: () => delete running[name],
      addListener() {},
      removeListeners() {},
    };
  }

  return {
    motion: require('../motion').motion,
    running,
    /** Events by sensor name, as the native side sends them. */
    send(events, timeSec = 0) {
      const timestamp = Math.floor(BOOT_MS + timeSec * 1000);
      for (const [name, body] of Object.entries(events)) {
        DeviceEventEmitter.emit(`RNSensors${name}`, { ...body, timestamp });
      }
    },
  };
}

export const vectorEvent = ([x, y, z], accuracy = 3) => ({ x, y, z, accuracy });

/**
 * What each platform sends for readings given in the heading filter's units and
 * frames, at a calibration level from 0, none, to 3, high.
 */
export const nativeEvents = {
  android: ({ accel, gyro, mag, attitude: [qw, qx, qy, qz] }, level = 3) => ({
    Orientation: { qw, qx, qy, qz, accuracy: level },
    Magnetometer: vectorEvent(mag, level),
    Accelerometer: vectorEvent(accel),
    Gyroscope: vectorEvent(gyro),
  }),
  ios({ accel, gyro, mag, attitude }, level = 3) {
    const [qw, qx, qy, qz] = compose(TO_CORE_MOTION, attitude);
    return {
      Orientation: {
        ...{ qw, qx, qy, qz },
        acceleration: accel.map(part => -part / GRAVITY),
        rotationRate: gyro,
        magneticField: level === 0 ? [0, 0, 0] : mag,
        accuracy: level - 1,
      },
    };
  },
};
