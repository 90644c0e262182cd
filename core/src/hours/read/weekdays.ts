import { isSeason } from '../match';
import { ALL_WEEK, type Days, type Rule, type Selector } from '../schedule';

export const names = (days: Days, kind: Selector['kind']) =>
  days.some(group => group.some(selector => selector.kind === kind));

/** The weekdays that a rule governs week after week: none for holidays or dates. */
export function weekdaysOf({ days }: Rule): number[] {
  const groups = days.filter(group => !isSeason(group));
  if (groups.length !== 1) {
    return groups.length ? [] : ALL_WEEK;
  }
  return groups[0].flatMap(selector =>
    selector.kind === 'weekdays' ? selector.weekdays : [],
  );
}

export const sameHours = (a: Rule, b: Rule) =>
  String(a.spans) === String(b.spans);
