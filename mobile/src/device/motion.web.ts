import {
  attitudeOfAngles,
  type MotionSample,
  pointingOf,
  turnAttitude,
  wrap180,
} from '@park-guide/core';
import type { Motion, MotionListener } from './motion.types';
import { simulation } from './simulation.web';

interface OrientationEvent extends DeviceOrientationEvent {
  /** Safari: clockwise from magnetic north. */
  webkitCompassHeading?: number;
  /** Safari: degrees, or -1 when uncalibrated. */
  webkitCompassAccuracy?: number;
}

const EVENTS = ['deviceorientationabsolute', 'deviceorientation'] as const;
// A browser with no compass, or no leave to use it, may say nothing at all.
const SILENCE_MS = 1500;
// Safari sends sixty events a second, so north follows in about a second.
const SAFARI_NORTH_SHARE = 1 / 60;

/**
 * Safari's angles are steady but start from wherever the phone faced, and its
 * compass is coarse and late. So the angles move the view and the compass anchors it.
 */
function createReader() {
  let northDeg: number | undefined;

  return (event: OrientationEvent): MotionSample | null => {
    const {
      alpha,
      beta,
      gamma,
      webkitCompassHeading,
      webkitCompassAccuracy = 0,
    } = event;
    if (alpha === null || beta === null || gamma === null) {
      return null;
    }
    const timeSec = event.timeStamp / 1000;
    const attitude = attitudeOfAngles(alpha, beta, gamma);
    if (webkitCompassHeading === undefined) {
      const absolute =
        event.absolute || event.type === 'deviceorientationabsolute';
      return absolute ? { timeSec, attitude } : null;
    }
    const calibrated = webkitCompassAccuracy >= 0;
    const seenDeg = webkitCompassHeading - pointingOf(attitude).bearingDeg;
    const lastDeg = northDeg ?? seenDeg;
    const turnDeg = lastDeg + wrap180(seenDeg - lastDeg) * SAFARI_NORTH_SHARE;
    northDeg = calibrated ? turnDeg : undefined;
    return {
      timeSec,
      attitude: turnAttitude(attitude, turnDeg),
      claimedAccuracyDeg: calibrated ? webkitCompassAccuracy : 180,
    };
  };
}

function watchCompass({ onSample, onAbsent }: MotionListener) {
  const read = createReader();
  const silence = setTimeout(onAbsent, SILENCE_MS);
  const onEvent = (event: OrientationEvent) => {
    const sample = read(event);
    if (sample) {
      clearTimeout(silence);
      onSample(sample);
    }
  };
  EVENTS.forEach(name => window.addEventListener(name, onEvent));
  return () => {
    clearTimeout(silence);
    EVENTS.forEach(name => window.removeEventListener(name, onEvent));
  };
}

export const motion: Motion = {
  watch(listener) {
    let stopCompass: (() => void) | undefined;
    const follow = () => {
      const visit = simulation.get();
      if (visit) {
        stopCompass?.();
        stopCompass = undefined;
        listener.onPointing(visit);
      } else {
        stopCompass ??= watchCompass(listener);
      }
    };
    const unsubscribe = simulation.subscribe(follow);
    follow();
    return () => {
      unsubscribe();
      stopCompass?.();
    };
  },
  request() {
    const safari = window.DeviceOrientationEvent as
      { requestPermission?(): Promise<string> } | undefined;
    // Once granted, events reach the listeners already there. A refusal changes nothing.
    safari?.requestPermission?.().catch(() => {});
  },
};
