import fc from 'fast-check';
import { wrap180 } from '../geo';
import { createHeadingFilter } from './filter';
import { invert, rotate } from './rotation';
import { idealReadings } from './testing/idealPhone';

const EARTH = { declinationDeg: 10, fieldUt: 48, dipDeg: 60 };
const STEP_SEC = 1 / 60;
// Each is added to the Earth's field. The first shows in strength and dip; the second only turns it, by 60°.
const RAILING = [30, 0, 15];
const SLY_IRON = [24 * Math.sin(Math.PI / 3), -12, 0];

const SENSOR_SETS = [
  ['accel', 'gyro', 'mag', 'attitude'],
  ['accel', 'gyro', 'mag'],
  ['accel', 'mag'],
  ['gyro', 'attitude'],
  ['attitude'],
];

const offBy = (heading, bearingDeg) =>
  Math.abs(wrap180(heading.bearingDeg - bearingDeg));

function phoneWith(sensors = SENSOR_SETS[1], earth = EARTH) {
  const filter = createHeadingFilter(earth);
  let timeSec = 1_800_000_000;
  let last;

  function step(
    pose,
    { iron = [0, 0, 0], stepSec = STEP_SEC, ...overrides } = {},
  ) {
    const readings = idealReadings(earth, pose, last, stepSec);
    const bend = rotate(invert(readings.attitude), iron);
    readings.mag = readings.mag.map((part, axis) => part + bend[axis]);
    last = pose;
    timeSec += stepSec;
    return filter.update({
      timeSec,
      ...Object.fromEntries(sensors.map(name => [name, readings[name]])),
      ...overrides,
    });
  }

  return {
    filter,
    step,
    hold: (bearingDeg, seconds, options?) =>
      Array.from({ length: seconds * 60 }, () =>
        step({ bearingDeg }, options),
      ).at(-1),
    skip(seconds) {
      timeSec += seconds;
      last = undefined;
    },
  };
}

describe.each(SENSOR_SETS.map(set => [set.join(', '), set]))(
  'with %s',
  (_, sensors) => {
    test('the first sample gives the bearing and elevation, anywhere on Earth', () => {
      const between = (min, max) => fc.integer({ min, max });
      fc.assert(
        fc.property(
          fc.record({
            declinationDeg: between(-40, 40),
            fieldUt: between(23, 66),
            dipDeg: between(-80, 80),
          }),
          fc.record({
            bearingDeg: between(0, 359),
            elevationDeg: between(-60, 60),
            rollDeg: between(-180, 180),
          }),
          (earth, pose) => {
            const heading = phoneWith(sensors, earth).step(pose);
            expect(offBy(heading, pose.bearingDeg)).toBeLessThan(0.01);
            expect(heading.elevationDeg).toBeCloseTo(pose.elevationDeg);
            expect(heading.accuracyDeg).toBeLessThan(15);
          },
        ),
        { seed: 1 },
      );
    });

    test('stays on north while the heading alternates between 359° and 1°', () => {
      const phone = phoneWith(sensors);
      for (let frame = 0; frame < 120; frame++) {
        expect(
          offBy(phone.step({ bearingDeg: frame % 2 ? 1 : 359 }), 0),
        ).toBeLessThan(1.1);
      }
    });

    test('holds its bearing through the horizon with 3° of roll', () => {
      const phone = phoneWith(sensors);
      for (let elevationDeg = -20; elevationDeg <= 20; elevationDeg += 0.25) {
        expect(
          offBy(phone.step({ bearingDeg: 0, elevationDeg, rollDeg: 3 }), 0),
        ).toBeLessThan(0.1);
      }
    });

    test.each([1, 30, 86_400, -3600])(
      'is right at once after an unseen turn and a leap of %d s',
      seconds => {
        const phone = phoneWith(sensors);
        phone.hold(0, 10);
        phone.skip(seconds);
        expect(offBy(phone.step({ bearingDeg: 90 }), 90)).toBeLessThan(0.1);
        expect(offBy(phone.hold(90, 3), 90)).toBeLessThan(0.1);
      },
    );

    test.each([
      { mag: [NaN, 0, 0], attitude: [NaN, 0, 0, 0] },
      { accel: [0, 0, 0], mag: [0, 0, 0], attitude: [0, 0, 0, 0] },
      { gyro: [Infinity, 0, 0] },
      { timeSec: NaN },
    ])('shrugs off %o', broken => {
      const phone = phoneWith(sensors);
      phone.step({ bearingDeg: 40 }, broken);
      phone.hold(40, 1);
      expect(offBy(phone.step({ bearingDeg: 40 }, broken), 40)).toBeLessThan(
        0.1,
      );
      expect(offBy(phone.hold(40, 1), 40)).toBeLessThan(0.1);
    });
  },
);

test('admits to knowing nothing before any sensor reports', () => {
  expect(createHeadingFilter(EARTH).update({ timeSec: 0 }).accuracyDeg).toBe(
    180,
  );
});

test('takes samples that share a timestamp', () => {
  const phone = phoneWith();
  expect(offBy(phone.hold(40, 1, { timeSec: 5 }), 40)).toBeLessThan(0.1);
});

test('follows a lone attitude with no lag', () => {
  const phone = phoneWith(['attitude']);
  phone.hold(0, 1);
  expect(offBy(phone.step({ bearingDeg: 90 }), 90)).toBeLessThan(0.01);
});

test('points with the top edge when lowered flat, with no jump on the way', () => {
  const phone = phoneWith(['attitude']);
  let last = phone.step({ bearingDeg: 120, rollDeg: 20 });
  for (let elevationDeg = 0; elevationDeg >= -90; elevationDeg -= 0.5) {
    const heading = phone.step({ bearingDeg: 120, elevationDeg, rollDeg: 20 });
    expect(offBy(heading, last.bearingDeg)).toBeLessThan(3);
    last = heading;
  }
  expect(last.bearingDeg).toBeCloseTo(100);
});

test('keeps up with a turn at an uneven rate, with a slower magnetometer', () => {
  const phone = phoneWith();
  phone.hold(0, 2);
  let bearingDeg = 0;
  for (let frame = 0; frame < 300; frame++) {
    const stepSec = [0.005, 0.05, 0.016, 0.03][frame % 4];
    bearingDeg += 40 * stepSec;
    const heading = phone.step(
      { bearingDeg },
      frame % 3 ? { stepSec, mag: undefined } : { stepSec },
    );
    expect(offBy(heading, bearingDeg)).toBeLessThan(2);
  }
});

test('learns the drift of a biased gyroscope, and coasts past iron with it', () => {
  const phone = phoneWith();
  const gyro = [0, 0.008, 0];
  expect(offBy(phone.hold(0, 120, { gyro }), 0)).toBeLessThan(1);
  expect(offBy(phone.hold(0, 30, { gyro, iron: RAILING }), 0)).toBeLessThan(4);
});

test('learns what calibration has left of a magnet in the case, and keeps it', () => {
  const phone = phoneWith();
  // Sideways in the phone, 4 µT bends the compass by 9° when it faces north.
  const step = bearingDeg => {
    const [x, y, z] = idealReadings(EARTH, { bearingDeg }).mag;
    return phone.step({ bearingDeg }, { mag: [x + 4, y, z] });
  };
  expect(offBy(step(0), 0)).toBeGreaterThan(9);
  for (let bearingDeg = 0; bearingDeg < 720; bearingDeg += 0.25) {
    step(bearingDeg);
  }
  const settled = Array.from({ length: 30 * 60 }, () => step(0)).at(-1);
  expect(offBy(settled, 0)).toBeLessThan(3);

  phone.filter.pause();
  phone.skip(20);
  expect(offBy(step(180), 180)).toBeLessThan(3);
});

describe('beside a railing', () => {
  function besideRailing() {
    const phone = phoneWith();
    phone.hold(0, 20);
    return { phone, heading: phone.hold(0, 10, { iron: RAILING }) };
  }

  test('the bearing holds and no calibration is asked for', () => {
    const { heading } = besideRailing();
    expect(offBy(heading, 0)).toBeLessThan(2);
    expect(heading.accuracyDeg).toBeLessThan(30);
  });

  test('a phone with no gyroscope is misled, and says so', () => {
    const heading = phoneWith(['accel', 'mag']).hold(0, 2, { iron: RAILING });
    expect(offBy(heading, 0)).toBeGreaterThan(45);
    expect(heading.accuracyDeg).toBeGreaterThan(45);
  });

  test.each([3600, -3600])(
    'a clock change of %d s changes nothing',
    seconds => {
      const { phone, heading } = besideRailing();
      phone.skip(seconds);
      expect(
        offBy(phone.hold(0, 1, { iron: RAILING }), heading.bearingDeg),
      ).toBeLessThan(0.2);
    },
  );

  test('the bend is remembered across a short pause and a turn', () => {
    const { phone } = besideRailing();
    phone.filter.pause();
    phone.skip(20);
    expect(offBy(phone.hold(90, 5, { iron: RAILING }), 90)).toBeLessThan(3);
  });

  test('the bend is forgotten once the visitor has walked on', () => {
    const { phone } = besideRailing();
    phone.skip(20);
    expect(offBy(phone.hold(90, 1), 90)).toBeLessThan(0.5);
  });

  test('a start there is flagged, and mended within seconds of leaving', () => {
    const phone = phoneWith();
    expect(phone.hold(0, 10, { iron: RAILING }).accuracyDeg).toBeGreaterThan(
      45,
    );
    const heading = phone.hold(0, 10);
    expect(offBy(heading, 0)).toBeLessThan(2);
    expect(heading.accuracyDeg).toBeLessThan(30);
  });
});

test('a start in a field that only looked clean is outvoted', () => {
  const phone = phoneWith();
  expect(offBy(phone.hold(0, 5, { iron: SLY_IRON }), 0)).toBeCloseTo(60);
  expect(phone.hold(0, 9).accuracyDeg).toBeGreaterThan(30);
  expect(offBy(phone.hold(0, 8), 0)).toBeLessThan(3);
});

test('believes a phone that asks for calibration, and takes the new north after it', () => {
  const phone = phoneWith();
  const before = phone.hold(0, 20, { iron: SLY_IRON, claimedAccuracyDeg: 40 });
  expect(before.accuracyDeg).toBeGreaterThanOrEqual(40);
  expect(offBy(phone.hold(0, 6, { claimedAccuracyDeg: 10 }), 0)).toBeLessThan(
    3,
  );
});

test('takes a new declination with no further sample', () => {
  const phone = phoneWith(['attitude']);
  phone.step({ bearingDeg: 50 });
  expect(
    phone.filter.moveTo({ ...EARTH, declinationDeg: -5 }).bearingDeg,
  ).toBeCloseTo(35);
});
