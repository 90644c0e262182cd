import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { wrap180 } from '../../geo';
import type { MotionSample } from '../sample';
import { azimuthDeg, pointingOf } from '../pointing';
import { type Quaternion, rotate } from '../rotation';

export const LAB_FIELD = {
  declinationDeg: 1.475,
  fieldUt: 47.06,
  dipDeg: 61.04,
};

export interface Frame {
  sample: Required<Omit<MotionSample, 'claimedAccuracyDeg'>>;
  /** Android: degrees. iOS: calibration level. */
  claim: number;
  /** By motion capture. Absent from the frames that are not scored. */
  trueDeg?: number;
}

export interface Recording {
  name: string;
  frames: Frame[];
  /** Of the camera or, where the phone lies flat, of its top edge. */
  bearingOf(attitude: Quaternion): number;
}

const WARM_UP_SEC = 5;
const STEEPEST_CAMERA_DEG = 60;

function readRecording(file: string): Recording {
  const name = path.basename(file, '.csv');
  const flat = name.startsWith('texting');
  const bearingOf = (attitude: Quaternion) =>
    azimuthDeg(rotate(attitude, flat ? [0, 1, 0] : [0, 0, -1]));
  const [header, ...rows] = readFileSync(file, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  const frames = rows.map(row => {
    const read = (...columns: string[]) =>
      columns.map(column => parseFloat(row[header.indexOf(column)]));
    const [timeSec, claim] = read('t', 'osacc');
    const truth = read('qw', 'qx', 'qy', 'qz');
    const scored =
      timeSec >= WARM_UP_SEC &&
      Math.abs(pointingOf(truth).elevationDeg) <=
        (flat ? 90 : STEEPEST_CAMERA_DEG);
    return {
      sample: {
        timeSec,
        accel: read('ax', 'ay', 'az'),
        gyro: read('gx', 'gy', 'gz'),
        mag: read('mx', 'my', 'mz'),
        attitude: read('osw', 'osx', 'osy', 'osz'),
      },
      claim,
      trueDeg: scored ? bearingOf(truth) : undefined,
    };
  });
  return { name, frames, bearingOf };
}

export const readRecordings = (folder: string, names = /./) =>
  readdirSync(folder)
    .filter(name => name.endsWith('.csv') && names.test(name))
    .map(name => readRecording(path.join(folder, name)));

/** The rest of a recording, with a warm-up of its own. */
export const startedAt = (whole: Recording, startSec: number): Recording => ({
  ...whole,
  frames: whole.frames
    .filter(({ sample }) => sample.timeSec >= startSec)
    .map(frame =>
      frame.sample.timeSec < startSec + WARM_UP_SEC
        ? { ...frame, trueDeg: undefined }
        : frame,
    ),
});

/** Each frame's signed error, or NaN where it is not scored. */
export const errorsDeg = ({ frames }: Recording, bearingsDeg: number[]) =>
  frames.map(({ trueDeg = NaN }, index) =>
    wrap180(bearingsDeg[index] - trueDeg),
  );

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Pools recordings' errors. Jitter is the RMS of the error's change from frame to frame. */
export function score(runs: number[][]) {
  const sizes = runs.flat().filter(Number.isFinite).map(Math.abs);
  const changes = runs
    .flatMap(errors =>
      errors.map((error, index) => wrap180(error - errors[index - 1])),
    )
    .filter(Number.isFinite);
  return {
    sizes,
    meanDeg: mean(sizes),
    jitterDeg: Math.sqrt(mean(changes.map(change => change ** 2))),
  };
}
