import { isSeason } from '../match';
import type { Rule } from '../schedule';
import type { Clause } from './clauses';
import { leavesWeekdaysInDoubt } from './seasons';
import { Unreadable } from './tokens';
import { names, sameHours, weekdaysOf } from './weekdays';

/**
 * "Tue–Sun 10–18" with "Mondays except holidays" opens on a holiday Monday
 * without saying when. The usual hours apply, where there is one such set.
 */
function impliedOpenings(
  { rule: closing, place }: Clause,
  openings: Rule[],
): Rule[] {
  const weekly = openings.filter(
    rule => rule.effect !== 'until' && weekdaysOf(rule).length,
  );
  const opened = new Set(weekly.flatMap(weekdaysOf));
  if (
    !names(closing.days, 'weekdays') ||
    weekdaysOf(closing).every(weekday => opened.has(weekday))
  ) {
    return [];
  }
  const usual = weekly.every(rule => sameHours(rule, weekly[0]))
    ? weekly
    : weekly.filter(rule => weekdaysOf(rule).length === opened.size);
  const holidaysGiven = openings.some(rule => names(rule.days, 'holiday'));
  return closing.except
    .filter(days => !(holidaysGiven && names(days, 'holiday')))
    .flatMap(days => {
      if (!usual.length) {
        throw new Unreadable(
          place,
          'Give the hours of the excepted days, such as “Holidays 10:00–18:00”.',
        );
      }
      return usual.map(rule => ({
        ...rule,
        days: [...rule.days.filter(isSeason), ...closing.days, ...days],
        except: [],
        byOrder: false,
      }));
    });
}

/** What a rule leaves to be guessed, given all the others. */
function doubtAbout(rule: Rule, rules: Rule[], openings: Rule[]) {
  if (rule.effect === 'close') {
    const allowed = rule.spans.length
      ? openings.length === 1
      : !openings.length;
    return rule.days.length || allowed ? '' : 'Say which days this is for.';
  }
  if (rule.effect === 'until') {
    const opened = openings
      .filter(({ effect }) => effect !== 'until')
      .flatMap(weekdaysOf);
    return opened.length && weekdaysOf(rule).every(day => opened.includes(day))
      ? ''
      : 'Give the opening time too.';
  }
  return leavesWeekdaysInDoubt(rule, rules)
    ? 'Give this season’s whole week, with its closed days.'
    : '';
}

/** The rules of both fields, in the order in which they are applied. */
export function combine(clauses: Clause[]): Rule[] {
  const rules = clauses.map(({ rule }) => rule);
  const ranked = clauses.filter(({ rule }) => !rule.byOrder);
  const openings = rules.filter(({ effect }) => effect !== 'close');
  for (const { rule, place } of ranked) {
    const doubt = doubtAbout(rule, rules, openings);
    if (doubt) {
      throw new Unreadable(place, doubt);
    }
  }
  const closings = ranked.filter(({ rule }) => rule.effect === 'close');
  const late = rules.filter(({ effect }) => effect === 'until');
  return [
    ...rules.filter(
      rule => !late.includes(rule) && (rule.byOrder || rule.effect !== 'close'),
    ),
    ...closings.flatMap(clause => impliedOpenings(clause, openings)),
    ...late,
    ...closings.map(({ rule }) => rule),
  ];
}
