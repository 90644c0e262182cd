import { DAY_MIN, spansOverlap, type Span } from '../schedule';
import type { Reader } from './Reader';

const NOON = 720;
const HOUR = 60;
const WHICH_HALF = 'Add am and pm, or use the 24-hour clock: 09:00–17:00.';
const NO_SUCH_TIME = 'There is no such time of day.';

interface Clock {
  minutes: number;
  /** `said` has am or pm, `plain` can only be 24-hour time, and `either` is "5" or "10:30". */
  half: 'said' | 'plain' | 'either';
}

const seesClock = (reader: Reader, ahead = 0) =>
  reader.sees('clock', ahead) || reader.sees('number', ahead);

function readClock(reader: Reader): Clock {
  const from = reader.at;
  const { kind, value, text } = reader.next();
  let minutes = value;
  if (kind === 'number') {
    const [hour, minute] =
      text.length > 2 ? [Math.floor(value / 100), value % 100] : [value, 0];
    minutes = minute < HOUR ? hour * HOUR + minute : Infinity;
  }
  const meridiem = reader.take('meridiem');
  const fitsDial = minutes >= HOUR && minutes < NOON + HOUR;
  if (meridiem && fitsDial) {
    return { minutes: (minutes % NOON) + meridiem.value, half: 'said' };
  }
  const contradicts = meridiem && minutes >= NOON !== meridiem.value > 0;
  if (contradicts || minutes > 2 * DAY_MIN) {
    reader.fail(NO_SUCH_TIME, from);
  }
  if (/[a-z]{4}/i.test(text)) {
    return { minutes, half: minutes ? 'said' : 'plain' };
  }
  return { minutes, half: fitsDial && text[0] !== '0' ? 'either' : 'plain' };
}

/** Settles which half of the day each end is in, or gives null if people would differ. */
function settle(opens: Clock, closes: Clock): Span | null {
  const [start, end] = [opens.minutes, closes.minutes];
  if (opens.half === 'either' && closes.half === 'said') {
    const morning = start % NOON;
    if (end < NOON) {
      return morning < end && start < NOON ? [start, end] : null;
    }
    if (morning + NOON >= end) {
      return [morning, end];
    }
    // "1–5pm" starts after noon, but "9–10pm" may well start in the morning.
    return morning < 8 * HOUR ? [morning + NOON, end] : null;
  }
  if (closes.half !== 'either') {
    return [start, end];
  }
  if (opens.half === 'said') {
    const afternoon = (end % NOON) + NOON;
    const onlyAfternoon = end <= start || end >= NOON;
    return onlyAfternoon && afternoon > start ? [start, afternoon] : null;
  }
  const mayEndAfterNoon = end <= start && start < NOON + HOUR;
  const mayStartAfterNoon = opens.half === 'either' && start < 7 * HOUR;
  return mayEndAfterNoon || mayStartAfterNoon ? null : [start, end];
}

export function seesSpan(reader: Reader): boolean {
  const dash = reader.sees('meridiem', 1) ? 2 : 1;
  return (
    reader.sees('allDay') ||
    (seesClock(reader) && reader.sees('-', dash) && seesClock(reader, dash + 1))
  );
}

function readSpan(reader: Reader): Span {
  if (reader.take('allDay')) {
    return [0, DAY_MIN];
  }
  const from = reader.at;
  const opens = readClock(reader);
  reader.next();
  const [start, end] =
    settle(opens, readClock(reader)) ?? reader.fail(WHICH_HALF, from);
  if (start >= DAY_MIN || end - start > DAY_MIN) {
    reader.fail(NO_SUCH_TIME, from);
  }
  return [start, end > start ? end : end + DAY_MIN];
}

/** "24–26 Dec" begins like a span. */
const seesDates = (reader: Reader) =>
  reader.sees('number') && reader.sees('number', 2) && reader.sees('month', 3);

/** "09:00–12:00, 13:00–17:00". Reads nothing unless a span comes next. */
export function readSpans(reader: Reader): Span[] {
  const from = reader.at;
  const spans: Span[] = [];
  let after = from;
  while (seesSpan(reader) && !seesDates(reader)) {
    const span = readSpan(reader);
    if (!reader.isOsm && spansOverlap(spans, [span])) {
      reader.fail('These times overlap.', from);
    }
    spans.push(span);
    after = reader.at;
    reader.skip(',', 'line');
  }
  reader.at = after;
  return spans;
}

/** The closing time of "Thursdays until 8pm". */
export function readUntil(reader: Reader): number | undefined {
  if (!/^(until|till)$/i.test(reader.peek().text) || !seesClock(reader, 1)) {
    return undefined;
  }
  const from = reader.at;
  reader.next();
  const { minutes, half } = readClock(reader);
  return half === 'either' ? reader.fail(WHICH_HALF, from) : minutes % DAY_MIN;
}
