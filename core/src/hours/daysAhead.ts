import { dayAt, dayNumberOf } from './day';
import { planOf, type HoursContext } from './dayPlan';
import { DAY_MIN, type Schedule, type Span } from './schedule';
import { formatClock } from './statusAt';

export interface DayHours {
  date: string;
  state: 'open' | 'closed' | 'unknown';
  /** "10:00–18:00" for each opening; special hours that were not understood, as typed. */
  times: string[];
  /** Why the day differs, if it is known. */
  note: string;
}

function formatSpan([start, end]: Span): string {
  if (end !== DAY_MIN) {
    return `${formatClock(start)}–${formatClock(end)}`;
  }
  return start ? `${formatClock(start)}–24:00` : 'Open 24 hours';
}

/** The real hours of `count` days from the date `from`, holidays and exceptions applied. */
export function daysAhead(
  schedule: Schedule | null,
  from: string,
  count: number,
  context: HoursContext = {},
): DayHours[] {
  return Array.from({ length: count }, (_, offset) => {
    const day = dayAt(dayNumberOf(from) + offset);
    const { date } = day;
    const { spans, reason, exception } = planOf(schedule, day, context);
    const special = exception?.hours ? [exception.hours] : [];
    const note =
      reason ||
      (special.length ? 'Special hours' : '') ||
      (context.holidays?.includes(date) ? 'Holiday' : '');
    if (!spans) {
      return { date, state: 'unknown', times: special, note };
    }
    return {
      date,
      state: spans.length ? 'open' : 'closed',
      times: spans.map(formatSpan),
      note,
    };
  });
}
