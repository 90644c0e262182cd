export type { HoursContext } from './dayPlan';
export * from './daysAhead';
export * from './describeStatus';
export * from './parseHours';
export type { Schedule } from './schedule';
export { statusAt, type HoursStatus } from './statusAt';
