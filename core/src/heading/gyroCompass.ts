import type { EarthField } from './earthField';
import {
  createFieldReader,
  type FieldReading,
  LEAST_DOUBT_DEG,
} from './fieldReader';
import { createLeveller } from './level';
import { createNorthTracker } from './north';
import {
  invert,
  magnitude,
  rotate,
  turnAttitude,
  type Vector,
} from './rotation';

const MEMORY_SEC = 120;
// About how long the leveller needs to find its feet.
const SETTLING_SEC = 2;
const SAME_PLACE = { strengthUt: 3, dipDeg: 10 };

const isSamePlace = (a: FieldReading, b: FieldReading) =>
  Math.abs(a.strengthUt - b.strengthUt) < SAME_PLACE.strengthUt &&
  Math.abs(a.dipDeg - b.dipDeg) < SAME_PLACE.dipDeg;

interface Readings {
  gyro: Vector;
  accel: Vector;
  mag?: Vector;
  claimedDoubtDeg: number;
}

/** The attitude of a phone with a gyroscope, which the magnetometer only steers. */
export function createGyroCompass() {
  const north = createNorthTracker();
  let level = createLeveller();
  let readField = createFieldReader({ steadyFrame: true });
  let last: { reading: FieldReading; east: Vector } | undefined;
  let awaySec = Infinity;
  let uncalibrated = false;
  let recalled = { bendDeg: 0, doubtDeg: 0, forSec: 0 };

  /**
   * The phone may have turned unseen, so north is taken from the field again.
   * Where that is the field it left, it is known to be bent by as much as before.
   */
  function resume(reading: FieldReading, doubtDeg: number) {
    if (last && awaySec < MEMORY_SEC && isSamePlace(last.reading, reading)) {
      recalled = {
        bendDeg: north.surpriseAt(last.reading.offsetDeg, last.east),
        doubtDeg: Math.max(LEAST_DOUBT_DEG, north.doubtDeg()),
        forSec: SETTLING_SEC,
      };
    } else {
      recalled = { bendDeg: 0, doubtDeg, forSec: 0 };
      north.forgetPlace();
    }
    if (awaySec >= MEMORY_SEC) {
      north.forgetDeviation();
    }
    north.restart(reading.offsetDeg - recalled.bendDeg, recalled.doubtDeg);
    awaySec = 0;
  }

  return {
    interrupt(gapSec: number) {
      level = createLeveller();
      readField = createFieldReader({ steadyFrame: true });
      awaySec += gapSec;
    },

    /** Null until the field has been seen. */
    update(
      { gyro, accel, mag, claimedDoubtDeg }: Readings,
      earth: EarthField,
      stepSec: number,
    ) {
      const levelled = level(gyro, accel, stepSec);
      north.coast(stepSec, magnitude(gyro));
      if (mag) {
        const reading = readField(rotate(levelled, mag), earth, stepSec);
        const doubtDeg = Math.max(reading.doubtDeg, claimedDoubtDeg);
        if (awaySec > 0) {
          resume(reading, doubtDeg);
        } else if (
          uncalibrated &&
          !claimedDoubtDeg &&
          doubtDeg < north.doubtDeg()
        ) {
          // Someone who has just waved a figure of eight expects to see it work.
          north.restart(reading.offsetDeg, doubtDeg);
          north.forgetPlace();
          north.forgetDeviation();
        }
        uncalibrated =
          claimedDoubtDeg > 0 || (uncalibrated && doubtDeg > north.doubtDeg());
        const east = rotate(
          invert(turnAttitude(levelled, north.offsetDeg())),
          [1, 0, 0],
        );
        recalled.forSec -= stepSec;
        if (recalled.forSec > 0) {
          north.observe(
            reading.offsetDeg - recalled.bendDeg,
            recalled.doubtDeg,
            east,
            stepSec,
          );
        } else {
          north.observe(reading.offsetDeg, doubtDeg, east, stepSec);
        }
        last = { reading, east };
      }
      return awaySec > 0
        ? null
        : {
            attitude: turnAttitude(levelled, north.offsetDeg()),
            accuracyDeg: north.accuracyDeg(),
          };
    },
  };
}
