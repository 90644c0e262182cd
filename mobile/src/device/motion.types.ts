import type { MotionSample, Pointing } from '@park-guide/core';

export interface MotionListener {
  /** Sensor readings, in the heading filter's units and frames. */
  onSample(sample: MotionSample): void;
  /** A direction that needs no filter, from true north. */
  onPointing(pointing: Pointing): void;
  /** There is no compass to be had, for now. */
  onAbsent(): void;
}

export interface Motion {
  /** Runs the sensors until the returned function is called. */
  watch(listener: MotionListener): () => void;
  /** Asks for the sensors where that takes a tap. Call it from one. */
  request(): void;
}
