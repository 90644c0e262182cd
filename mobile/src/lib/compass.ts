import {
  createCalibrationHint,
  createHeadingFilter,
  earthFieldAt,
  type LatLng,
  type Pointing,
  wrap360,
} from '@park-guide/core';
import { makeMutable } from 'react-native-reanimated';
import { motion } from '../device/motion';

export interface CompassState {
  status: 'waiting' | 'ready' | 'none';
  needsCalibration: boolean;
}

const angles = { bearingDeg: makeMutable(0), elevationDeg: makeMutable(0) };
const listeners = new Set<() => void>();
let state: CompassState = { status: 'waiting', needsCalibration: false };

// Outlives every screen, so that what it has learned does too.
let filter: ReturnType<typeof createHeadingFilter> | undefined;
let declinationDeg = 0;
let sensed: Pointing | undefined;
let holders = 0;
let stopSensors: () => void;

function announce(status: CompassState['status'], needsCalibration = false) {
  if (status !== state.status || needsCalibration !== state.needsCalibration) {
    state = { status, needsCalibration };
    listeners.forEach(listener => listener());
  }
}

function point({ bearingDeg, elevationDeg }: Pointing) {
  angles.bearingDeg.set(bearingDeg);
  angles.elevationDeg.set(elevationDeg);
}

function startSensors() {
  const needsCalibration = createCalibrationHint();
  return motion.watch({
    onSample(sample) {
      const heading = filter?.update(sample);
      if (heading) {
        point((sensed = heading));
        announce(
          'ready',
          needsCalibration(heading.accuracyDeg, sample.timeSec),
        );
      }
    },
    onPointing(pointing) {
      sensed = undefined;
      point(pointing);
      announce('ready');
    },
    onAbsent: () => announce('none'),
  });
}

/** The app's one compass. Screens reach it through `useHeading`. */
export const compass = {
  angles,
  getState: () => state,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** Says where on Earth the phone is. There is no heading until then. */
  moveTo(place: LatLng) {
    const earth = earthFieldAt(place, Date.now());
    filter ??= createHeadingFilter(earth);
    filter.moveTo(earth);
    // A browser sends nothing while it is held still.
    if (sensed) {
      const turnDeg = earth.declinationDeg - declinationDeg;
      point(
        (sensed = {
          ...sensed,
          bearingDeg: wrap360(sensed.bearingDeg + turnDeg),
        }),
      );
    }
    declinationDeg = earth.declinationDeg;
  },
  /** Keeps the sensors running until the returned function is called. */
  hold() {
    if (holders++ === 0) {
      stopSensors = startSensors();
    }
    return () => {
      if (--holders === 0) {
        stopSensors();
        announce(state.status === 'none' ? 'none' : 'waiting');
      }
    };
  },
};
