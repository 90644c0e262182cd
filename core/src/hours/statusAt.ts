import { clockOf, MINUTE_MS } from '../time/calendar';
import { dayAt, dayNumberOf, pairAt } from './day';
import { planOf, type HoursContext } from './dayPlan';
import { DAY_MIN, type Schedule } from './schedule';

/** Times are park-local `YYYY-MM-DDTHH:mm`, and null when none is in sight. */
export type HoursStatus =
  | { state: 'open'; closesAt: string | null; lastEntryAt: string | null }
  | {
      state: 'closed';
      opensAt: string | null;
      /** Where the moment falls among today's openings. */
      phase: 'allDay' | 'before' | 'between' | 'after';
      reason: string;
    }
  /** Only with no schedule, or under special hours that were not understood. */
  | { state: 'unknown' };

const OPEN_HORIZON_DAYS = 8;
const CLOSED_HORIZON_DAYS = 400;

const LOCAL_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:[\d.]+)?$/;

const clocks = new Array<string | undefined>(DAY_MIN);

export function formatClock(minutes: number): string {
  const ofDay = (minutes + DAY_MIN) % DAY_MIN;
  return (clocks[ofDay] ??= clockOf(new Date(ofDay * MINUTE_MS).toISOString()));
}

const localTime = (today: number, minutes: number | null) =>
  minutes === null
    ? null
    : `${dayAt(today + Math.floor(minutes / DAY_MIN)).date}T${formatClock(minutes)}`;

interface Outlook {
  schedule: Schedule | null;
  context: HoursContext;
  today: number;
}

const spansAhead = ({ schedule, context, today }: Outlook, days: number) =>
  planOf(schedule, dayAt(today + days), context).spans;

/** Follows openings that touch, across midnights, from one that ends at `end`. */
function closingFrom(end: number, outlook: Outlook): number | null {
  let closes = end;
  for (let days = 0; days * DAY_MIN <= closes; days += 1) {
    if (days > OPEN_HORIZON_DAYS) {
      return null;
    }
    for (const span of spansAhead(outlook, days) ?? []) {
      if (span[0] + days * DAY_MIN <= closes) {
        closes = Math.max(closes, span[1] + days * DAY_MIN);
      }
    }
  }
  return closes;
}

function openingAfterToday(outlook: Outlook): number | null {
  for (let days = 1; days <= CLOSED_HORIZON_DAYS; days += 1) {
    const spans = spansAhead(outlook, days);
    if (!spans || spans.length) {
      return spans && spans[0][0] + days * DAY_MIN;
    }
  }
  return null;
}

/** Whether the venue is open when the park's clocks show `local`, and until when. */
export function statusAt(
  schedule: Schedule | null,
  local: string,
  context: HoursContext = {},
): HoursStatus {
  if (!LOCAL_TIME.test(local)) {
    throw new RangeError(
      `"${local}" is not a local time such as 2027-01-11T09:30`,
    );
  }
  const today = dayNumberOf(local);
  const now = pairAt(local, 11) * 60 + pairAt(local, 14);
  const { spans, reason } = planOf(schedule, dayAt(today), context);
  const outlook = { schedule, context, today };

  // A night runs to its end, whatever holds for the day on which it ends.
  const night = spansAhead(outlook, -1)?.find(span => span[1] - DAY_MIN > now);
  const coming = spans?.find(span => span[1] > now);
  const end = night
    ? night[1] - DAY_MIN
    : coming && coming[0] <= now && coming[1];
  if (end) {
    const closes = night || end >= DAY_MIN ? closingFrom(end, outlook) : end;
    const { lastEntryMin } = context;
    return {
      state: 'open',
      closesAt: localTime(today, closes),
      lastEntryAt:
        closes && lastEntryMin ? localTime(today, closes - lastEntryMin) : null,
    };
  }
  if (!spans) {
    return { state: 'unknown' };
  }
  if (coming) {
    const phase = coming === spans[0] ? 'before' : 'between';
    return {
      state: 'closed',
      opensAt: localTime(today, coming[0]),
      phase,
      reason,
    };
  }
  const opensAt = localTime(today, openingAfterToday(outlook));
  return {
    state: 'closed',
    opensAt,
    phase: spans.length ? 'after' : 'allDay',
    reason,
  };
}
