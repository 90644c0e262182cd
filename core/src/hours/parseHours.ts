import { readClauses } from './read/clauses';
import { combine } from './read/combine';
import { Reader } from './read/Reader';
import { settleEnglish } from './read/settleEnglish';
import { settleOsm } from './read/settleOsm';
import { Unreadable, type Place } from './read/tokens';
import type { Schedule } from './schedule';

/** The part of a field that was not understood, and what to do about it. */
export interface HoursProblem {
  field: 'hours' | 'closedDays';
  /** Offsets into the field's text, as `slice` takes them. */
  start: number;
  end: number;
  text: string;
  advice: string;
}

export type HoursReading =
  | { schedule: Schedule; problem: null }
  | { schedule: null; problem: HoursProblem };

const MAX_LENGTH = 2000;
const NO_CLOSED_DAYS =
  /^([-–—]|none|never|no|n\/a|no closed days|(always )?open( daily| every day| all year)?)?\.?$/i;

function clausesOf(text: string, listsClosed: boolean) {
  if (text.length > MAX_LENGTH) {
    throw new Unreadable(
      { start: MAX_LENGTH, end: text.length },
      'This is too long.',
    );
  }
  return readClauses(new Reader(text, listsClosed));
}

function openingClauses(hours: string) {
  const clauses = clausesOf(hours, false);
  const says = clauses.some(
    ({ rule }) =>
      rule.effect !== 'close' ||
      !(rule.days.length || rule.spans.length || rule.except.length),
  );
  if (!says) {
    throw new Unreadable(
      { start: 0, end: hours.length },
      'Say when it is open, such as Tue–Sun 10:00–18:00.',
    );
  }
  (clauses[0].rule.byOrder ? settleOsm : settleEnglish)(clauses);
  return clauses;
}

/** The schedule that the two fields describe, or else the first part that is in doubt. */
export function readHours(
  hours: string,
  closedDays?: string | null,
): HoursReading {
  const texts = { hours, closedDays: closedDays ?? '' };
  let inHours = (_place: Place) => true;
  try {
    const openings = openingClauses(hours);
    inHours = place => openings.some(clause => clause.place === place);
    const closings = NO_CLOSED_DAYS.test(texts.closedDays.trim())
      ? []
      : clausesOf(texts.closedDays, true);
    return {
      schedule: { rules: combine([...openings, ...closings]) },
      problem: null,
    };
  } catch (thrown) {
    if (!(thrown instanceof Unreadable)) {
      throw thrown;
    }
    const { place, advice } = thrown;
    const field = inHours(place) ? 'hours' : 'closedDays';
    const text = texts[field].slice(place.start, place.end);
    return { schedule: null, problem: { field, ...place, text, advice } };
  }
}

/** Null unless every word of both fields is understood and has one meaning. */
export const parseHours = (hours: string, closedDays?: string | null) =>
  readHours(hours, closedDays).schedule;
