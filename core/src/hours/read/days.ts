import { ALL_WEEK, type Days, type Selector } from '../schedule';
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
  if (mayBeInterval || nths.some(nth => nth > 5)) {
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

function readSelector(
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

const familyOf = ({ kind }: Selector) =>
  kind === 'nth' || kind === 'holiday' ? 'weekdays' : kind;

/** Weekdays become one selector, so that "Sat, Sun" ranks as "Sat–Sun" does. */
function addTo(group: Selector[], selector: Selector) {
  const index = group.findIndex(({ kind }) => kind === 'weekdays');
  const earlier = group[index];
  if (selector.kind === 'weekdays' && earlier?.kind === 'weekdays') {
    const both = new Set([...earlier.weekdays, ...selector.weekdays]);
    group[index] = { kind: 'weekdays', weekdays: [...both].sort() };
  } else {
    group.push(selector);
  }
}

/**
 * A list of days, as alternatives. Like things in a list share a group, and
 * things side by side narrow each other: "Mondays in Jan and Feb, 25 Dec" is
 * two alternatives, the first of two groups.
 */
export function readDays(
  reader: Reader,
  surelyDates: boolean,
  most = Infinity,
): Days[] {
  const start = reader.at;
  const alternatives: Days[] = [];
  let before: Selector | undefined;
  while (most > 1 || reader.peek().text !== ')') {
    const rewind = reader.at;
    const aside = reader.peek().text === '(';
    const listed = before !== undefined && reader.skip(',');
    if (before && !listed) {
      reader.take(':');
    }
    const from = reader.at;
    const selector = readSelector(
      reader,
      surelyDates,
      listed ? before : undefined,
    );
    if (!selector) {
      reader.at = rewind;
      break;
    }
    if (
      reader.peek(from - reader.at).lead.includes('from') &&
      !reader.since(from).some(({ kind }) => kind === '-')
    ) {
      reader.fail('Say until when, too.', from);
    }
    const days = alternatives[alternatives.length - 1];
    const family = familyOf(selector);
    if (before && familyOf(before) === family) {
      if (!listed && selector.kind !== before.kind) {
        reader.fail('Put a comma between these days.', rewind - 1);
      }
      addTo(days[days.length - 1], selector);
    } else if (!before || (listed && !aside)) {
      if (alternatives.length === most) {
        reader.at = rewind;
        break;
      }
      alternatives.push([[selector]]);
    } else if (
      days.some(
        ([other]) =>
          familyOf(other) === family ||
          ('to' in other &&
            other.kind !== 'weeks' &&
            'to' in selector &&
            family !== 'weeks'),
      )
    ) {
      reader.fail('Put a comma between these days.', start);
    } else {
      days.push([selector]);
    }
    before = selector;
  }
  const onlyDates = (days: Days) =>
    days.every(([{ kind }]) => kind === 'date' || kind === 'season');
  if (
    reader.isOsm &&
    alternatives.length > 1 &&
    !alternatives.every(onlyDates)
  ) {
    reader.fail('Give weekdays and dates a rule each.', start);
  }
  return alternatives;
}
