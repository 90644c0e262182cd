import { dayAt, easterOf, type Day } from './day';
import type { DatePoint, Days, Rule, Selector } from './schedule';

export const NO_MATCH = -1;

/** How particular a way of naming a day is. Weekdays rank 0 to 6, the fewer the higher. */
export const RANK = {
  nth: 8,
  weeks: 10,
  season: 10,
  closing: 50,
  holiday: 100,
  date: 1000,
};

const within = (value: number, from: number, to: number) =>
  from <= to ? value >= from && value <= to : value >= from || value <= to;

export const hasYear = (point: DatePoint): point is number =>
  typeof point === 'number' && point > 9999;

const resolve = (point: DatePoint, year: number) =>
  typeof point === 'number'
    ? point
    : dayAt(easterOf(year) + point.afterEaster).monthDay;

function matches(selector: Selector, day: Day, holidays: readonly string[]) {
  switch (selector.kind) {
    case 'weekdays':
      return selector.weekdays.includes(day.weekday);
    case 'nth':
      return (
        selector.weekday === day.weekday &&
        selector.nths.some(nth => nth === day.nth || nth === day.nthFromEnd)
      );
    case 'holiday':
      return holidays.includes(dayAt(day.number - selector.shift).date);
    case 'weeks':
      return within(day.isoWeek, selector.from, selector.to);
    default:
      return within(
        day.monthDay + (hasYear(selector.from) ? day.year * 10_000 : 0),
        resolve(selector.from, day.year),
        resolve(selector.to, day.year),
      );
  }
}

function rankOfDays(days: Days, day: Day, holidays: readonly string[]) {
  let total = 0;
  for (const group of days) {
    let best = NO_MATCH;
    for (const selector of group) {
      if (matches(selector, day, holidays)) {
        best = Math.max(
          best,
          selector.kind === 'weekdays'
            ? 7 - selector.weekdays.length
            : RANK[selector.kind],
        );
      }
    }
    if (best === NO_MATCH) {
      return NO_MATCH;
    }
    total += best;
  }
  return total;
}

export const isSeason = ([{ kind }]: Selector[]) =>
  kind === 'season' || kind === 'weeks';

/** How strong a claim the rule has on the day. */
export function rankOn(rule: Rule, day: Day, holidays: readonly string[]) {
  const rank = rankOfDays(rule.days, day, holidays);
  if (
    rank === NO_MATCH ||
    rule.except.some(days => rankOfDays(days, day, holidays) !== NO_MATCH)
  ) {
    return NO_MATCH;
  }
  if (rule.effect !== 'close') {
    return rank;
  }
  // A venue shut for the winter does not open for the holidays in it.
  const shut = rule.days.every(isSeason) ? 2 * RANK.holiday : 0;
  return rank + shut + RANK.closing;
}
