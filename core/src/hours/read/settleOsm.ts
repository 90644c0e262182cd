import { isSeason } from '../match';
import type { Rule } from '../schedule';
import type { Clause } from './clauses';
import { Unreadable } from './tokens';
import { names, weekdaysOf } from './weekdays';

/** By the notation `PH off; Mo-Fr 10:00-18:00` opens on holidays, which nobody means. */
function undoes(later: Rule, closing: Rule): boolean {
  const opened = weekdaysOf(later);
  if (later.effect === 'close' || closing.spans.length || !opened.length) {
    return false;
  }
  if (names(closing.days, 'holiday') || names(closing.days, 'date')) {
    return !closing.days.some(isSeason) || !later.days.some(isSeason);
  }
  return !later.days.length;
}

/** In OpenStreetMap's notation a rule replaces earlier ones, or after a comma adds to them. */
export function settleOsm(clauses: Clause[]): void {
  clauses.forEach(({ rule, place, joint, heading }, index) => {
    if (heading) {
      throw new Unreadable(place, 'Put the season in front of each rule.');
    }
    if (rule.effect === 'close') {
      if (clauses.slice(index + 1).some(later => undoes(later.rule, rule))) {
        throw new Unreadable(place, 'A later rule undoes this. Put it last.');
      }
    } else if (index > 0 && !rule.days.length) {
      throw new Unreadable(place, 'Say which days these hours are for.');
    } else if (joint === ',' && rule.effect === 'set') {
      rule.effect = 'add';
    }
  });
}
