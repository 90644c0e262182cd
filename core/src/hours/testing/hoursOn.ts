import { daysAhead } from '../daysAhead';
import type { HoursContext } from '../dayPlan';
import { readHours } from '../parseHours';

/** A Monday, in a week with no holiday. */
export const MONDAY = '2027-01-11';

/** Hours in short, a day at a time: "- 10-18 9:30-12,13-17". */
export function hoursOn(
  hours: string,
  closedDays = '',
  from = MONDAY,
  count = 7,
  context: HoursContext = {},
): string {
  const { schedule, problem } = readHours(hours, closedDays);
  if (problem) {
    return `not read: “${problem.text}” ${problem.advice}`;
  }
  return daysAhead(schedule, from, count, context)
    .map(
      ({ times }) =>
        times
          .join(',')
          .replace('Open 24 hours', '0-24')
          .replace(/:00|\b0(?=\d:)/g, '')
          .replace(/–/g, '-') || '-',
    )
    .join(' ');
}
