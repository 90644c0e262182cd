import { ALL_WEEK, type Selector } from '../schedule';
import { readDates, readShift } from './dates';
import type { Reader } from './Reader';
import { WEEK_PARTS } from './vocabulary';

const NTH_ADVICE = 'Write it like “first Monday of the month” or Mo[1].';

/** The inside of `Th[1,3]`, `Th[2-4]` or `Th[-1]`. */
function readBracket(reader: Reader, from: number): number[] {
  const readNth = () => {
    const nth = reader.take('number')?.value ?? 0;
    return nth >= 1 && nth <= 5 ? nth : reader.fail(NTH_ADVICE, from);
  };
  const nths: number[] = [];
  do {
    const first = reader.take('-') ? -readNth() : readNth();
    const last = first > 0 && reader.take('-') ? readNth() : first;
    for (let nth = first; nth <= last; nth += 1) {
      nths.push(nth);
    }
  } while (reader.take(','));
  return reader.take(']') && nths.length ? nths : reader.fail(NTH_ADVICE, from);
}

/** "2nd and 4th Monday of the month". */
function readOrdinalWeekday(reader: Reader): Selector | undefined {
  const from = reader.at;
  const { lead } = reader.peek();
  const nths: number[] = [];
  while (reader.sees('ordinal')) {
    nths.push(reader.next().value);
    reader.skip(',');
  }
  const weekday = reader.sees('ordinal', -1) && reader.take('weekday');
  if (!weekday) {
    reader.at = from;
    return undefined;
  }
  // "Every second Monday" may mean fortnightly.
  const mayBeInterval =
    !reader.take('monthUnit') &&
    lead.includes('every') &&
    nths.length === 1 &&
    nths[0] > 1;
  // So may "first Monday and Tuesday" mean one Tuesday or all.
  const mayShareOrdinal =
    reader.sees('weekday', -1) &&
    /^(and|&)$/i.test(reader.peek().text) &&
    reader.sees('weekday', 1) &&
    !reader.peek(1).lead;
  if (mayBeInterval || mayShareOrdinal || nths.some(nth => nth > 5)) {
    reader.fail(NTH_ADVICE, from);
  }
  return { kind: 'nth', weekday: weekday.value, nths };
}

function readWeekdays(reader: Reader): Selector {
  const from = reader.at;
  const first = reader.next().value;
  if (reader.take('[')) {
    return { kind: 'nth', weekday: first, nths: readBracket(reader, from) };
  }
  const ranged = reader.sees('weekday', 1) && reader.take('-');
  const length = ranged ? (reader.next().value - first + 7) % 7 : 0;
  const weekdays = ALL_WEEK.filter(day => (day - first + 7) % 7 <= length);
  return { kind: 'weekdays', weekdays };
}

function readWeeks(reader: Reader): Selector {
  const start = reader.at;
  reader.take('week');
  const readWeek = () => {
    const week = reader.take('number')?.value ?? 0;
    return week >= 1 && week <= 53
      ? week
      : reader.fail('Give week numbers, such as week 23–35.', start);
  };
  const from = readWeek();
  return { kind: 'weeks', from, to: reader.take('-') ? readWeek() : from };
}

function readAny(
  reader: Reader,
  surelyDates: boolean,
  before?: Selector,
): Selector | undefined {
  if (reader.sees('weekday')) {
    return readWeekdays(reader);
  }
  if (reader.sees('weekPart')) {
    return { kind: 'weekdays', weekdays: WEEK_PARTS[reader.next().value] };
  }
  if (reader.take('holiday')) {
    return { kind: 'holiday', shift: readShift(reader) };
  }
  if (
    reader.sees('week') ||
    (before?.kind === 'weeks' && reader.sees('number'))
  ) {
    return readWeeks(reader);
  }
  return (
    (reader.sees('ordinal') ? readOrdinalWeekday(reader) : undefined) ??
    readDates(reader, surelyDates, before)
  );
}

/** One way of naming days. `before` is the one that it follows in a list. */
export function readSelector(
  reader: Reader,
  surelyDates: boolean,
  before?: Selector,
): Selector | undefined {
  const from = reader.at;
  const { lead } = reader.peek();
  const selector = readAny(reader, surelyDates, before);
  if (selector && lead.includes('from') && !reader.since(from).includes('-')) {
    reader.fail('Say until when, too.', from);
  }
  return selector;
}
