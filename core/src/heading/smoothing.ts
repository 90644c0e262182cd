import { mix, type Vector } from './rotation';

/** The weight of a new reading in an average over about `spanSec`. */
export const shareOf = (stepSec: number, spanSec: number) =>
  stepSec / (stepSec + spanSec);

/** A moving average that starts as a plain mean, so its first reading does not linger. */
export function createAverage(spanSec: number) {
  let average: Vector = [0, 0, 0];
  let count = 0;
  return (reading: Vector, stepSec: number) =>
    (average = mix(
      average,
      reading,
      Math.max(1 / ++count, shareOf(stepSec, spanSec)),
    ));
}
