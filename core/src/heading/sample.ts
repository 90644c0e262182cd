import { type Quaternion, separation, type Vector } from './rotation';

/** Device axes: x right, y top, z out of the screen. */
export interface MotionSample {
  timeSec: number;
  /** m/s², +9.8 along up at rest. */
  accel?: Vector;
  /** rad/s, bias removed. */
  gyro?: Vector;
  /** µT, calibrated. */
  mag?: Vector;
  /** The phone's own, w first: turns device vectors into east, magnetic north, up. */
  attitude?: Quaternion;
  /** What the phone says of its compass. */
  claimedAccuracyDeg?: number;
}

export interface Step extends Omit<
  MotionSample,
  'timeSec' | 'claimedAccuracyDeg'
> {
  stepSec: number;
  /** How long the phone went unwatched before this step; usually 0. */
  gapSec: number;
}

const LONGEST_STEP_SEC = 0.3;
const USUAL_STEP_SEC = 1 / 60;
// A field that reads this much the same after a leap in time shows that only the
// clock moved. A leap back can be little else, so it needs less proof.
const UNMOVED_UT = { forward: 2, back: 8 };

const finite = (v?: Vector) => (v?.every(Number.isFinite) ? v : undefined);
// Sensors read all zeros until they are ready.
const directed = (v?: Vector) => (v?.some(Boolean) ? finite(v) : undefined);

/** Stands a sensor's last reading in for it between its reports. */
function createHold() {
  let held: Vector | undefined;
  let heldSec = 0;
  return (reading: Vector | undefined, timeSec: number) => {
    if (reading) {
      held = reading;
      heldSec = timeSec;
    }
    return Math.abs(timeSec - heldSec) > LONGEST_STEP_SEC ? undefined : held;
  };
}

/** Turns samples, with their bad readings, gaps and clock changes, into sound steps. */
export function createStepper() {
  const holdAccel = createHold();
  const holdGyro = createHold();
  const holdMag = createHold();
  let lastSec = -Infinity;
  let lastMag: Vector | undefined;

  function next({ timeSec, accel, gyro, mag, attitude }: MotionSample): Step {
    const elapsedSec = timeSec - lastSec;
    const regular = elapsedSec >= 0 && elapsedSec <= LONGEST_STEP_SEC;
    const field = holdMag(directed(mag), timeSec);
    const unbroken =
      regular ||
      (field &&
        lastMag &&
        separation(field, lastMag) <
          UNMOVED_UT[elapsedSec > 0 ? 'forward' : 'back']);
    lastSec = timeSec;
    lastMag = field;
    return {
      accel: holdAccel(directed(accel), timeSec),
      gyro: holdGyro(finite(gyro), timeSec),
      mag: field,
      attitude: directed(attitude),
      stepSec: regular ? elapsedSec : USUAL_STEP_SEC,
      gapSec: unbroken ? 0 : Math.abs(elapsedSec) || Infinity,
    };
  }

  function pause() {
    lastMag = undefined;
  }

  return { next, pause };
}
