import {
  createCalibrationHint,
  createHeadingFilter,
  earthFieldAt,
  type HeadingFilter,
  type LatLng,
  type Pointing,
} from '@park-guide/core';
import { makeMutable } from 'react-native-reanimated';
import { motion } from '../device/motion';
import { createStore } from './store';

interface CompassState {
  status: 'waiting' | 'ready' | 'none';
  needsCalibration: boolean;
}

const angles = { bearingDeg: makeMutable(0), elevationDeg: makeMutable(0) };
const state = createStore<CompassState>({
  status: 'waiting',
  needsCalibration: false,
});

// Outlives every screen, so that what it has learned does too.
let filter: HeadingFilter;
let showsFilter = false;
let holders = 0;
let stopSensors: () => void;

function announce(status: CompassState['status'], needsCalibration = false) {
  const last = state.get();
  if (status !== last.status || needsCalibration !== last.needsCalibration) {
    state.set({ status, needsCalibration });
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
      const heading = filter.update(sample);
      showsFilter = true;
      point(heading);
      announce('ready', needsCalibration(heading.accuracyDeg, sample.timeSec));
    },
    onPointing(pointing) {
      showsFilter = false;
      point(pointing);
      announce('ready');
    },
    onAbsent: () => announce('none'),
  });
}

/** The app's one compass. Screens reach it through `useHeading`. */
export const compass = {
  angles,
  state,
  /** Says where on Earth the phone is. Comes before `hold`. */
  moveTo(place: LatLng) {
    const earth = earthFieldAt(place, Date.now());
    filter ??= createHeadingFilter(earth);
    const heading = filter.moveTo(earth);
    // A browser sends nothing while it is held still.
    if (showsFilter) {
      point(heading);
    }
  },
  /** Keeps the sensors running until the returned function is called. */
  hold() {
    if (holders++ === 0) {
      stopSensors = startSensors();
    }
    return () => {
      if (--holders === 0) {
        stopSensors();
        filter.pause();
        announce(state.get().status === 'none' ? 'none' : 'waiting');
      }
    };
  },
};
