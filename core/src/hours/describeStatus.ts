import { clockOf, dateOf, formatDay, MINUTE_MS } from '../time/calendar';
import { fromParkTime, toParkTime, type ZoneOffset } from '../time/parkTime';
import { dayNumberOf } from './day';
import type { HoursContext } from './dayPlan';
import { DAY_MIN, type Schedule } from './schedule';
import { statusAt, type HoursStatus } from './statusAt';

export interface LiveContext extends HoursContext {
  offsets: readonly ZoneOffset[];
}

export interface StatusLine {
  text: string;
  /** `soon` is within an hour of a change. */
  tone: 'open' | 'soon' | 'closed';
  /** Open, and not past last entry. */
  canEnter: boolean;
}

const SOON_MIN = 60;

/** Real minutes, rounded up, until the park's clocks reach or skip `local`. */
function minutesUntil(
  local: string,
  nowMs: number,
  offsets: readonly ZoneOffset[],
) {
  const changes = offsets.map(({ from }) => Date.parse(from));
  const instant = [...fromParkTime(local, offsets), ...changes].find(
    ms => ms > nowMs,
  );
  return Math.ceil(((instant ?? Infinity) - nowMs) / MINUTE_MS);
}

/** "10:00" today, "Wed 10:00" within the week, and then "27 Feb". */
function formatWhen(local: string, now: string): string {
  const days = dayNumberOf(local) - dayNumberOf(now);
  const [weekday, ...date] = formatDay(dateOf(local)).split(' ');
  if (days > 6) {
    return [...date, ...(days > 300 ? [local.slice(0, 4)] : [])].join(' ');
  }
  return days ? `${weekday} ${clockOf(local)}` : clockOf(local);
}

const closingClock = (local: string) =>
  clockOf(local).replace('00:00', 'midnight');

function because(reason: string): string {
  const cause = reason.replace(/^closed\b( today\b)?[\s:,]*/i, '');
  if (/^(for|due to|because|during|until) /i.test(cause)) {
    return ` ${cause[0].toLowerCase()}${cause.slice(1)}`;
  }
  return cause && ` for ${cause}`;
}

const admits = (status: HoursStatus, local: string) =>
  status.state === 'open' &&
  !(status.lastEntryAt && status.lastEntryAt <= local);

/** The line on a venue's card, or null when its hours are not known. */
export function describeStatus(
  schedule: Schedule | null,
  nowMs: number,
  context: LiveContext,
): StatusLine | null {
  const now = toParkTime(nowMs, context.offsets);
  const status = statusAt(schedule, now, context);
  const canEnter = admits(status, now);
  const line = (tone: StatusLine['tone'], text: string) => ({
    text,
    tone,
    canEnter,
  });
  const minutesTo = (local: string) =>
    minutesUntil(local, nowMs, context.offsets);

  if (status.state === 'unknown') {
    return null;
  }
  if (status.state === 'closed') {
    const { opensAt, phase, reason } = status;
    if (opensAt && phase === 'between') {
      return line('soon', `Reopens ${clockOf(opensAt)}`);
    }
    if (opensAt && minutesTo(opensAt) < SOON_MIN) {
      return line('soon', `Opens in ${minutesTo(opensAt)} min`);
    }
    const closed =
      phase === 'allDay' ? `Closed today${because(reason)}` : 'Closed';
    return line(
      'closed',
      opensAt ? `${closed} · opens ${formatWhen(opensAt, now)}` : closed,
    );
  }
  const { closesAt, lastEntryAt } = status;
  if (!closesAt) {
    return line('open', 'Open 24 hours');
  }
  if (!canEnter) {
    return line('closed', `No more entry · closes ${closingClock(closesAt)}`);
  }
  const left = minutesTo(lastEntryAt ?? closesAt);
  if (left < SOON_MIN) {
    return line(
      'soon',
      `${lastEntryAt ? 'Last entry' : 'Closes'} in ${left} min`,
    );
  }
  return line(
    'open',
    `Open until ${left <= DAY_MIN ? closingClock(closesAt) : formatWhen(closesAt, now)}`,
  );
}

/** A warning for a visitor who could get in now, but not after walking there. */
export function arrivalWarning(
  schedule: Schedule | null,
  nowMs: number,
  walkMin: number,
  context: LiveContext,
): string | null {
  const [now, arrival] = [0, walkMin].map(minutes =>
    toParkTime(nowMs + minutes * MINUTE_MS, context.offsets),
  );
  const status = statusAt(schedule, now, context);
  if (
    status.state !== 'open' ||
    !status.closesAt ||
    !admits(status, now) ||
    admits(statusAt(schedule, arrival, context), arrival)
  ) {
    return null;
  }
  const limit = status.lastEntryAt
    ? `too late for last entry at ${closingClock(status.lastEntryAt)}`
    : `and it closes at ${closingClock(status.closesAt)}`;
  return `You would arrive at ${clockOf(arrival)}, ${limit}.`;
}
