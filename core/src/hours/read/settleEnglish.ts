import { dayAt, dayNumberOf } from '../day';
import { isSeason, NO_MATCH, RANK, rankOn } from '../match';
import { spansOverlap, type Rule } from '../schedule';
import type { Clause } from './clauses';
import { carrySeasons } from './seasons';
import { Unreadable } from './tokens';
import { sameHours } from './weekdays';

const LEAP_YEAR_START = dayNumberOf('2028-01-01');
const NO_HOLIDAYS: string[] = [];

/** How two rules share a year: the days that each has alone, and who takes the rest. */
function contest(earlier: Rule, later: Rule) {
  const weekly = [...earlier.days, ...later.days].every(group =>
    group.every(({ kind }) => kind === 'weekdays'),
  );
  const found = {
    earlierAlone: false,
    laterAlone: false,
    shared: false,
    lead: 0,
  };
  for (let offset = 0; offset < (weekly ? 7 : 366); offset += 1) {
    const day = dayAt(LEAP_YEAR_START + offset);
    const first = rankOn(earlier, day, NO_HOLIDAYS);
    const second = rankOn(later, day, NO_HOLIDAYS);
    if (first !== NO_MATCH && second !== NO_MATCH) {
      found.shared = true;
      found.lead = second - first;
    } else {
      found.earlierAlone ||= first !== NO_MATCH;
      found.laterAlone ||= second !== NO_MATCH;
    }
  }
  return found;
}

/** Whether any reader would know what holds on the days that both rules name. */
function reconcile(earlier: Rule, { rule: later, joint }: Clause): boolean {
  const { earlierAlone, laterAlone, shared, lead } = contest(earlier, later);
  if (!shared || Math.abs(lead) > RANK.holiday) {
    return true;
  }
  const apart = !spansOverlap(earlier.spans, later.spans);
  if (!earlierAlone && !laterAlone) {
    later.effect = 'add';
    return apart && joint !== ';';
  }
  const seasonDecides =
    earlier.days.some(isSeason) !== later.days.some(isSeason);
  if (earlierAlone && laterAlone) {
    return seasonDecides;
  }
  // "Tue–Sun 10–17, Thu 18–21" may be Thursday's only hours, or its extra ones.
  const narrowerWins = earlierAlone ? lead >= 0 : lead < 0;
  return narrowerWins && (!apart || seasonDecides);
}

/** In English the more particular rule wins, wherever it stands. */
export function settleEnglish(clauses: Clause[]): void {
  carrySeasons(clauses);
  const openings = clauses.filter(({ rule }) => rule.effect === 'set');
  openings.forEach((clause, index) => {
    for (const { rule } of openings.slice(0, index)) {
      if (!sameHours(rule, clause.rule) && !reconcile(rule, clause)) {
        throw new Unreadable(
          clause.place,
          'These days already have other hours. Give each day its hours once.',
        );
      }
    }
  });
}
