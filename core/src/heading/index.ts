export * from './calibrationHint';
export { type EarthField, earthFieldAt } from './earthField';
export * from './filter';
export { type Pointing, pointingOf } from './pointing';
export { attitudeOfAngles, turnAttitude } from './rotation';
export type { MotionSample } from './sample';
