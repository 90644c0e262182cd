import type { HoursException } from '../entities';
import { dayNumberOf, type Day } from './day';
import { NO_MATCH, RANK, rankOn } from './match';
import { parseHours } from './parseHours';
import {
  cutSpan,
  DAY_MIN,
  mergeSpans,
  type Rule,
  type Schedule,
  type Span,
} from './schedule';

type Exception = Pick<HoursException, 'from' | 'to'> & Partial<HoursException>;

export interface HoursContext {
  /** As `YYYY-MM-DD`. */
  holidays?: readonly string[];
  exceptions?: readonly Exception[];
  /** Minutes before closing at which the doors shut. */
  lastEntryMin?: number | null;
}

export interface DayPlan {
  /** The openings that begin on the day, or null where its hours were not understood. */
  spans: readonly Span[] | null;
  reason: string;
  exception?: Exception;
}

const NONE: readonly never[] = [];

function apply(
  { effect, spans }: Rule,
  before: readonly Span[],
): readonly Span[] {
  switch (effect) {
    case 'set':
      return spans;
    case 'add':
      return mergeSpans([...before, ...spans]);
    case 'close':
      return spans.length ? spans.reduce(cutSpan, before) : spans;
    case 'until': {
      if (!before.length) {
        return before;
      }
      const [[, until]] = spans;
      const end = until > before[0][0] ? until : until + DAY_MIN;
      const kept = before.filter(([start]) => start < end);
      return [...kept.slice(0, -1), [kept[kept.length - 1][0], end]];
    }
  }
}

function regularPlan(
  schedule: Schedule | null,
  day: Day,
  holidays: readonly string[],
): DayPlan {
  if (!schedule) {
    return { spans: null, reason: '' };
  }
  let spans: readonly Span[] = NONE;
  let reason = '';
  let held = 0;
  for (const rule of schedule.rules) {
    const rank = rankOn(rule, day, holidays);
    const lateNight = rule.effect === 'until' && held < RANK.holiday;
    if (rank !== NO_MATCH && (rule.byOrder || rank >= held || lateNight)) {
      spans = apply(rule, spans);
      reason = rule.reason;
      // A lunch break takes nothing from the closed days that follow it.
      held = rule.effect === 'close' && rule.spans.length ? held : rank;
    }
  }
  return { spans, reason };
}

const lengthOf = ({ from, to }: Exception) =>
  dayNumberOf(to) - dayNumberOf(from);

/** Of exceptions that overlap the shortest wins, and of equals the last. */
function exceptionOn({ date }: Day, exceptions: readonly Exception[]) {
  let found: Exception | undefined;
  for (const exception of exceptions) {
    if (
      exception.from <= date &&
      date <= exception.to &&
      (!found || lengthOf(exception) <= lengthOf(found))
    ) {
      found = exception;
    }
  }
  return found;
}

export function planOf(
  schedule: Schedule | null,
  day: Day,
  { holidays = NONE, exceptions = NONE }: HoursContext,
): DayPlan {
  const exception = exceptionOn(day, exceptions);
  if (!exception) {
    return regularPlan(schedule, day, holidays);
  }
  const spans = exception.hours
    ? regularPlan(parseHours(exception.hours), day, holidays).spans
    : [];
  return { spans, reason: exception.reason ?? '', exception };
}
