import { createHeadingFilter, pointingOf, wrap180 } from '@park-guide/core';
import { idealReadings } from '@park-guide/core/src/heading/testing/idealPhone';
import {
  errorsDeg,
  LAB_FIELD,
  readRecordings,
  score,
} from '@park-guide/core/src/heading/testing/recordings';
import { bootPhone, nativeEvents, vectorEvent } from './testing/nativeSensors';

const EARTH = { declinationDeg: 0, fieldUt: 50, dipDeg: 53.13 };
const STILL = idealReadings(EARTH, { bearingDeg: 40 });

async function watch(phone, earth = EARTH) {
  const filter = createHeadingFilter(earth);
  const seen = { absent: false };
  seen.stop = phone.motion.watch({
    onSample: sample =>
      Object.assign(seen, { sample, heading: filter.update(sample) }),
    onAbsent: () => (seen.absent = true),
  });
  await Promise.resolve();
  return seen;
}

const offBy = ({ bearingDeg }, trueDeg) =>
  Math.abs(wrap180(bearingDeg - trueDeg));

// Written out from each platform's conventions, in a field of 30 µT north and 40 µT down.
describe.each([
  ['north', 0, [0, -40, -30], { qx: 0.5, qy: -0.5, qz: -0.5, qw: 0.5 }],
  ['east', 90, [-30, -40, 0], { qx: 0, qy: -0.7071, qz: -0.7071, qw: 0 }],
])('an upright phone facing %s', (_, bearingDeg, field, coreMotion) => {
  test('on Android, where up is +9.81 m/s²', async () => {
    const phone = bootPhone('android');
    const seen = await watch(phone);
    phone.send({
      Accelerometer: vectorEvent([0, 9.81, 0]),
      Magnetometer: vectorEvent(field),
      Gyroscope: vectorEvent([0, 0, 0]),
    });
    expect(offBy(seen.heading, bearingDeg)).toBeLessThan(0.01);
    expect(seen.heading.accuracyDeg).toBeLessThan(15);
  });

  test('on iOS, where up is −1 g and the world’s x points north', async () => {
    const phone = bootPhone('ios');
    const seen = await watch(phone);
    phone.send({
      Orientation: {
        ...coreMotion,
        acceleration: [0, -1, 0],
        rotationRate: [0, 0, 0],
        magneticField: field,
        accuracy: 2,
      },
    });
    expect(seen.sample.accel[1]).toBeCloseTo(9.81);
    expect(offBy(pointingOf(seen.sample.attitude), bearingDeg)).toBeLessThan(
      0.01,
    );
    expect(offBy(seen.heading, bearingDeg)).toBeLessThan(0.01);
    expect(seen.heading.accuracyDeg).toBeLessThan(15);
  });
});

describe.each(['android', 'ios'])('on %s', os => {
  test('a replayed look around, with pitch and roll, is followed throughout', async () => {
    const earth = { ...EARTH, declinationDeg: 10 };
    const phone = bootPhone(os);
    const seen = await watch(phone, earth);
    let last;
    for (let timeSec = 0; timeSec < 10; timeSec += 1 / 60) {
      const pose = {
        bearingDeg: 300 + 45 * timeSec,
        elevationDeg: 30 * Math.sin(timeSec),
        rollDeg: 15 * Math.sin(2 * timeSec),
      };
      phone.send(nativeEvents[os](idealReadings(earth, pose, last)), timeSec);
      expect(offBy(seen.heading, pose.bearingDeg)).toBeLessThan(1);
      expect(seen.heading.elevationDeg).toBeCloseTo(pose.elevationDeg, -0.3);
      last = pose;
    }
  });

  test('sensors start at a set pace, stop, and start again', async () => {
    const phone = bootPhone(os);
    for (let visit = 0; visit < 2; visit++) {
      const seen = await watch(phone);
      expect(Math.min(...Object.values(phone.running))).toBe(16);
      phone.send(nativeEvents[os](STILL));
      expect(offBy(seen.heading, 40)).toBeLessThan(0.01);
      seen.stop();
      expect(phone.running).toEqual({});
    }
  });

  test('leaving before the sensors have answered leaves none on', async () => {
    const phone = bootPhone(os);
    phone.motion.watch({})();
    await Promise.resolve();
    expect(phone.running).toEqual({});
  });

  test('a phone with no compass says so on every visit, and runs nothing', async () => {
    const phone = bootPhone(os, { without: ['Magnetometer', 'Orientation'] });
    for (let visit = 0; visit < 2; visit++) {
      expect((await watch(phone)).absent).toBe(true);
      expect(phone.running).toEqual({});
    }
  });
});

test('Android with no gyroscope gives a heading on every visit', async () => {
  const phone = bootPhone('android', { without: ['Gyroscope', 'Orientation'] });
  const { Magnetometer, Accelerometer } = nativeEvents.android(STILL);
  for (let visit = 0; visit < 2; visit++) {
    const seen = await watch(phone);
    phone.send({ Magnetometer, Accelerometer });
    expect(offBy(seen.heading, 40)).toBeLessThan(0.01);
    seen.stop();
    expect(phone.running).toEqual({});
  }
});

test('Android’s claim is its heading error in radians, or else its calibration level', async () => {
  const phone = bootPhone('android');
  const seen = await watch(phone);
  const events = nativeEvents.android(STILL);
  events.Magnetometer.accuracy = 1;
  phone.send(events);
  expect(seen.heading.accuracyDeg).toBeGreaterThan(30);
  events.Orientation.headingError = Math.PI / 3;
  phone.send(events);
  expect(seen.sample.claimedAccuracyDeg).toBeCloseTo(60);
});

test('an uncalibrated iPhone goes by its own attitude, and asks for a calibration', async () => {
  const phone = bootPhone('ios');
  const seen = await watch(phone);
  phone.send(nativeEvents.ios(STILL, 0));
  expect(offBy(seen.heading, 40)).toBeLessThan(0.01);
  expect(seen.heading.accuracyDeg).toBeGreaterThan(30);
});

const folder = process.env.REFERENCE_DATA;

(folder ? test : test.skip).each([
  ['android', 'nexus', claim => ({ headingError: (claim * Math.PI) / 180 })],
  ['ios', 'iphone', claim => ({ accuracy: claim })],
])(
  'real %s recordings, with the phone’s own claims, stay true',
  async (os, model, claimOf) => {
    for (const [field, limitDeg] of [
      ['clean', 6],
      ['disturbed', 11],
    ]) {
      const runs = [];
      const names = new RegExp(`^ar-${field}-${model}`);
      for (const recording of readRecordings(`${folder}/heading`, names)) {
        const phone = bootPhone(os);
        const seen = await watch(phone, LAB_FIELD);
        const bearings = recording.frames.map(({ sample, claim }) => {
          const events = nativeEvents[os](sample);
          Object.assign(events.Orientation, claimOf(claim));
          phone.send(events, sample.timeSec);
          return seen.heading.bearingDeg;
        });
        runs.push(errorsDeg(recording, bearings));
      }
      expect(score(runs).meanDeg).toBeLessThan(limitDeg);
    }
  },
);
