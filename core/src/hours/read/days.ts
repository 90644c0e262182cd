import type { Days, Selector } from '../schedule';
import type { Reader } from './Reader';
import { readSelector } from './selectors';

const NEEDS_COMMA = 'Put a comma between these days, or leave one out.';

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

export const isDated = ([{ kind }]: Selector[]) =>
  kind === 'date' || kind === 'season';

/** "Mondays in May" is fewer days than either, but "Mondays 1 May" more likely lacks a comma. */
function narrows(days: Days, selector: Selector, isOsm: boolean): boolean {
  const groups = [...days, [selector]];
  const families = groups.map(([first]) => familyOf(first));
  return (
    new Set(families).size === groups.length &&
    groups.filter(isDated).length < 2 &&
    (isOsm || !families.includes('date') || groups.some(isEveryDay))
  );
}

const isEveryDay = ([first]: Selector[]) =>
  first.kind === 'weekdays' && first.weekdays.length === 7;

/**
 * A list of days, as alternatives. Like things in a list share a group, and
 * things side by side narrow each other: "Mondays in Jan and Feb, 25 Dec" is
 * two alternatives, the first of two groups.
 */
export function readDays(
  reader: Reader,
  surelyDates: boolean,
  stopAt?: string,
): Days[] {
  const start = reader.at;
  const alternatives: Days[] = [];
  let before: Selector | undefined;
  while (reader.peek().text !== stopAt) {
    const rewind = reader.at;
    const aside = reader.peek().text === '(';
    const listed = before !== undefined && reader.skip(',');
    if (before && !listed) {
      reader.take(':');
    }
    const selector = readSelector(
      reader,
      surelyDates,
      listed ? before : undefined,
    );
    if (!selector) {
      reader.at = rewind;
      break;
    }
    const days = alternatives[alternatives.length - 1];
    if (
      before &&
      familyOf(before) === familyOf(selector) &&
      (listed || selector.kind === before.kind)
    ) {
      addTo(days[days.length - 1], selector);
    } else if (!before || (listed && !aside)) {
      alternatives.push([[selector]]);
    } else if (narrows(days, selector, reader.isOsm)) {
      days.push([selector]);
    } else {
      reader.fail(NEEDS_COMMA, start);
    }
    before = selector;
  }
  if (
    reader.isOsm &&
    alternatives.length > 1 &&
    !alternatives.flat().every(isDated)
  ) {
    reader.fail('Give weekdays and dates a rule each.', start);
  }
  return alternatives;
}
