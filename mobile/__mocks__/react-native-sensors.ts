import {
  type EarthField,
  earthFieldAt,
  type LatLng,
  wrap180,
} from '@park-guide/core';
import {
  idealReadings,
  type Pose,
} from '@park-guide/core/src/heading/testing/idealPhone';
import { Platform } from 'react-native';
import type { OrientationData, SensorData } from 'react-native-sensors';
import { Observable, share, type Subscriber } from 'rxjs';
import { nativeEvents } from '../src/device/testing/nativeSensors';

type Sensor = 'accelerometer' | 'gyroscope' | 'magnetometer' | 'orientation';
type Readings = ReturnType<typeof idealReadings>;

const LEVELS = ['none', 'low', 'medium', 'high'] as const;
const FRAME_SEC = 1 / 60;
const TURN_FRAMES = 30;

const running = new Map<Sensor, Subscriber<unknown>>();
const paced = new Set<Sensor>();
const missing = new Set<Sensor>();
let level = 3;
let clockMs = Date.UTC(2027, 0, 1);
let earth: EarthField;
let pose: Required<Pose> | undefined;

const stream = <Data>(sensor: Sensor) =>
  new Observable<Data>(subscriber => {
    if (!paced.has(sensor)) {
      throw new Error(`Set the ${sensor}'s interval before subscribing`);
    }
    if (missing.has(sensor)) {
      Promise.resolve().then(() =>
        subscriber.error(`Sensor ${sensor} is not available`),
      );
      return;
    }
    running.set(sensor, subscriber);
    return () => {
      running.delete(sensor);
      // Time passes, and the phone may turn, while the sensors are off.
      clockMs += 5000;
      pose = undefined;
    };
  }).pipe(share());

export const accelerometer = stream<SensorData>('accelerometer');
export const gyroscope = stream<SensorData>('gyroscope');
export const magnetometer = stream<SensorData>('magnetometer');
export const orientation = stream<OrientationData>('orientation');
export const setUpdateIntervalForType = (sensor: Sensor) => paced.add(sensor);

function emit(readings: Readings) {
  clockMs += FRAME_SEC * 1000;
  const events = nativeEvents[Platform.OS](readings, level);
  for (const [name, body] of Object.entries(events)) {
    running
      .get(name.toLowerCase())
      ?.next({ ...body, timestamp: Math.floor(clockMs) });
  }
}

/** Drives the patched library's streams, in the conventions of `Platform.OS`. */
export const fakeSensors = {
  /** Turns, over half a second, until the camera faces this TRUE bearing at this place. */
  face(bearingDeg: number, at: LatLng, { elevationDeg = 0, rollDeg = 0 } = {}) {
    earth = earthFieldAt(at, Date.now());
    const from = pose ?? { bearingDeg, elevationDeg, rollDeg };
    for (let frame = 1; frame <= TURN_FRAMES; frame++) {
      const done = frame / TURN_FRAMES;
      const next = {
        bearingDeg:
          from.bearingDeg + wrap180(bearingDeg - from.bearingDeg) * done,
        elevationDeg:
          from.elevationDeg + (elevationDeg - from.elevationDeg) * done,
        rollDeg: from.rollDeg + (rollDeg - from.rollDeg) * done,
      };
      emit(idealReadings(earth, next, pose));
      pose = next;
    }
  },
  /** Holds still after `face`, for this long by the sensors' clock. */
  hold(seconds: number) {
    for (let frame = 0; pose && frame < seconds / FRAME_SEC; frame++) {
      emit(idealReadings(earth, pose));
    }
  },
  /** What the phone says of its compass from now on. */
  setCalibration(name: (typeof LEVELS)[number]) {
    level = LEVELS.indexOf(name);
  },
  /** The fused orientation needs every sensor, and goes too. */
  remove(sensor: 'gyroscope' | 'magnetometer') {
    missing.add(sensor).add('orientation');
  },
  running: () => [...running.keys()],
  reset() {
    missing.clear();
    level = 3;
    clockMs += 3_600_000;
  },
};
