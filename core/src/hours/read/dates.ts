import { hasYear } from '../match';
import type { DatePoint, Selector } from '../schedule';
import type { Reader } from './Reader';

const MONTH_DAYS = [0, 31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const YEAR = 10_000;
const BOTH_ENDS = 'Give both ends in full, such as 7 Jan–26 Feb.';

/** A date as far as it was written: the "24" of "24–26 Dec" has no month yet. */
interface Written {
  year?: number;
  month?: number;
  day?: number;
  afterEaster?: number;
}

function seesDay(reader: Reader, ahead = 0): boolean {
  const { kind, value, text } = reader.peek(ahead);
  return (
    (kind === 'ordinal' ? value > 0 : kind === 'number' && text.length < 3) &&
    !reader.sees('meridiem', ahead + 1) &&
    !(kind === 'ordinal' && reader.sees('weekday', ahead + 1))
  );
}

const seesYear = (reader: Reader, ahead = 0) =>
  reader.sees('number', ahead) && /^20\d\d$/.test(reader.peek(ahead).text);

/** How far ahead the month of "24, 25 & 31 December" is, or 0. */
function monthAhead(reader: Reader, listAllowed: boolean): number {
  let ahead = 0;
  while (seesDay(reader, ahead)) {
    ahead += 1;
    if (reader.sees('month', ahead)) {
      return ahead;
    }
    const joinedFrom = ahead;
    while (
      reader.sees('-', ahead) ||
      (listAllowed && reader.sees(',', ahead))
    ) {
      ahead += 1;
    }
    if (ahead === joinedFrom) {
      break;
    }
  }
  return 0;
}

/** OpenStreetMap's "+1 day" or "-2 days". */
export function readShift(reader: Reader): number {
  const signed = reader.sees('+') || reader.sees('-');
  if (!signed || !reader.sees('number', 1) || !reader.sees('dayUnit', 2)) {
    return 0;
  }
  const [sign, { value }] = [reader.next(), reader.next(), reader.next()];
  if (value > 70) {
    reader.fail('Give the date instead.', reader.at - 3);
  }
  return sign.kind === '+' ? value : -value;
}

function readWritten(
  reader: Reader,
  listAllowed: boolean,
  dayAllowed = true,
): Written | undefined {
  if (reader.sees('easter')) {
    if (reader.listsClosed && /^easter$/i.test(reader.peek().text)) {
      reader.fail('Name the days, such as Good Friday–Easter Monday.');
    }
    return { afterEaster: reader.next().value + readShift(reader) };
  }
  if (reader.sees('fixedDate')) {
    const { value } = reader.next();
    const year = Math.floor(value / YEAR) || undefined;
    return { year, month: Math.floor(value / 100) % 100, day: value % 100 };
  }
  const ahead = monthAhead(reader, listAllowed);
  if (ahead) {
    const dated = seesYear(reader, ahead + 1);
    const written = {
      day: reader.peek().value,
      month: reader.peek(ahead).value,
      year: dated ? reader.peek(ahead + 1).value : undefined,
    };
    reader.at += ahead > 1 ? 1 : 2 + Number(dated);
    return written;
  }
  const yearFirst = seesYear(reader) && reader.sees('month', 1);
  if (!yearFirst && !reader.sees('month')) {
    return undefined;
  }
  let year = yearFirst ? reader.next().value : undefined;
  const month = reader.next().value;
  const day = dayAllowed && seesDay(reader) ? reader.next().value : undefined;
  const gap = day && reader.sees(',') ? 1 : 0;
  if (!year && seesYear(reader, gap) && !reader.sees('month', gap + 1)) {
    reader.at += gap;
    year = reader.next().value;
  }
  return { year, month, day };
}

function toSelector(first: Written, last: Written): Selector | undefined {
  const point = (written: Written, fallbackDay: number): DatePoint => {
    const { afterEaster, month = 0, day = fallbackDay } = written;
    if (afterEaster !== undefined) {
      return { afterEaster };
    }
    const year = written.year ?? first.year ?? last.year ?? 0;
    const exists = day >= 1 && day <= MONTH_DAYS[month];
    return exists ? year * YEAR + month * 100 + day : NaN;
  };
  let from = point(first, 1);
  let to = point(last, MONTH_DAYS[last.month ?? 0]);
  if (Number.isNaN(from) || Number.isNaN(to) || hasYear(from) !== hasYear(to)) {
    return undefined;
  }
  if (hasYear(from) && hasYear(to) && from > to) {
    if (first.year && last.year) {
      return undefined;
    }
    [from, to] = first.year ? [from, to + YEAR] : [from - YEAR, to];
  }
  const length = (last.day ?? 31) - (first.day ?? 1);
  if (first.month && first.month === last.month && length < 0 && !hasYear(to)) {
    return undefined;
  }
  const few =
    typeof from === 'number' && typeof to === 'number'
      ? to >= from && to - from < 7
      : typeof from === typeof to;
  return { kind: few ? 'date' : 'season', from, to };
}

/**
 * One date, month or range of them. `before` is the date that a bare number
 * continues, as in "Dec 24, 25". Where times may come next, "10–18, 24 Dec"
 * starts with hours, so `surelyDates` says when it cannot.
 */
export function readDates(
  reader: Reader,
  surelyDates: boolean,
  before?: Selector,
): Selector | undefined {
  const from = reader.at;
  const followsDay = seesDay(reader, -2);
  let first = readWritten(reader, surelyDates || !reader.sees('-', 1));
  if (
    !first &&
    followsDay &&
    seesDay(reader) &&
    before?.kind === 'date' &&
    typeof before.to === 'number'
  ) {
    first = {
      year: Math.floor(before.to / YEAR) || undefined,
      month: Math.floor(before.to / 100) % 100,
      day: reader.next().value,
    };
  }
  if (!first) {
    return undefined;
  }
  let last: Written | undefined = first;
  if (reader.take('-')) {
    // In "Jun–Aug 10–18" the 10 is an hour, since June has no day.
    const wholeMonths = first.day === undefined && reader.sees('-', 2);
    last = readWritten(reader, true, !wholeMonths);
    if (!last && first.day && seesDay(reader)) {
      last = { ...first, day: reader.next().value };
    }
  }
  return (
    toSelector(first, last ?? reader.fail(BOTH_ENDS, from)) ??
    reader.fail('There is no such date or range of dates.', from)
  );
}
