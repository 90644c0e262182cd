import { isSeason } from '../match';
import { ALL_WEEK, type Days, type Rule } from '../schedule';
import type { Clause } from './clauses';
import { Unreadable } from './tokens';
import { names, weekdaysOf } from './weekdays';

const isSeasonal = ({ days }: Rule) => days.some(isSeason);
const opens = ({ effect }: Rule) => effect !== 'close';

/** In "Jun–Aug: Mon–Fri 10–18, Sat 10–16" the Saturday is a summer one. */
export function carrySeasons(clauses: Clause[]): void {
  // Where commas part the seasons too, a closed day after the last may be for all of them.
  const flat = clauses.some(
    ({ rule, joint }) => joint === ',' && opens(rule) && isSeasonal(rule),
  );
  let leader: Days = [];
  let joined = false;
  for (const { rule, place, joint, heading } of clauses) {
    joined &&= joint === ',';
    if (isSeasonal(rule)) {
      leader = opens(rule) ? rule.days : leader;
      joined = opens(rule);
    } else if (names(rule.days, 'weekdays') || !rule.days.length) {
      const follows =
        joined &&
        isSeason(leader[0]) &&
        (opens(rule) ? names(leader, 'weekdays') : !flat);
      if (heading || follows) {
        rule.days = [...(heading ?? leader.filter(isSeason)), ...rule.days];
      } else if (leader.length && (joined || opens(rule))) {
        throw new Unreadable(
          place,
          'Say which months this is for, or put it before the seasons.',
        );
      }
    }
  }
}

const seasonKey = ({ days }: Rule) => JSON.stringify(days.filter(isSeason));

/**
 * After "Tue–Sun 10–18", "Jun–Aug 10–20" may or may not open on Mondays, and
 * "Nov–Mar weekends 10–16" may or may not close on Tuesdays.
 */
export function leavesWeekdaysInDoubt(rule: Rule, rules: Rule[]): boolean {
  const yearRound = rules.filter(other => !isSeasonal(other));
  const usual = yearRound.filter(opens).flatMap(weekdaysOf);
  if (!isSeasonal(rule) || !weekdaysOf(rule).some(day => usual.includes(day))) {
    return false;
  }
  const closed = yearRound.filter(other => !opens(other)).flatMap(weekdaysOf);
  if (rule.days.every(isSeason)) {
    return ALL_WEEK.some(day => !usual.includes(day) && !closed.includes(day));
  }
  const named = rules
    .filter(other => seasonKey(other) === seasonKey(rule))
    .flatMap(weekdaysOf);
  return usual.some(day => !named.includes(day) && !closed.includes(day));
}
