export * from './calibrationHint';
export * from './earthField';
export * from './filter';
export { type Pointing, pointingOf } from './pointing';
export { attitudeOfAngles, turnAttitude } from './rotation';
