import { DAY_MS } from '../time/calendar';

/** A calendar day, with all that a rule can ask about it. */
export interface Day {
  /** Days since 1970-01-01. */
  number: number;
  date: string;
  year: number;
  /** `MMDD`. */
  monthDay: number;
  /** 0 is Monday. */
  weekday: number;
  nth: number;
  nthFromEnd: number;
  isoWeek: number;
}

/** The number that the two digits at `at` make. Several times quicker than slicing. */
export const pairAt = (text: string, at: number) =>
  (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

/** Reads the date at the start of `local`. Rounding keeps the engine on integers. */
export function dayNumberOf(local: string): number {
  const year = pairAt(local, 0) * 100 + pairAt(local, 2);
  return Math.round(
    Date.UTC(year, pairAt(local, 5) - 1, pairAt(local, 8)) / DAY_MS,
  );
}

function describeDay(number: number): Day {
  const at = new Date(number * DAY_MS);
  const year = at.getUTCFullYear();
  const month = at.getUTCMonth() + 1;
  const weekday = (at.getUTCDay() + 6) % 7;
  const thursday = number - weekday + 3;
  const weekYear = new Date(thursday * DAY_MS).getUTCFullYear();
  return {
    number,
    date: at.toISOString().slice(0, 10),
    year,
    monthDay: month * 100 + at.getUTCDate(),
    weekday,
    nth: Math.ceil(at.getUTCDate() / 7),
    nthFromEnd: -Math.ceil((Date.UTC(year, month) / DAY_MS - number) / 7),
    isoWeek: Math.floor((thursday - Date.UTC(weekYear, 0) / DAY_MS) / 7) + 1,
  };
}

const KEPT_DAYS = 1024;
const known = new Array<Day | undefined>(KEPT_DAYS);

/** Remembered, since every venue asks about the same few days at every tick. */
export function dayAt(number: number): Day {
  const slot = Math.abs(number) % KEPT_DAYS;
  const day = known[slot];
  return day?.number === number ? day : (known[slot] = describeDay(number));
}

/** The day number of Western Easter Sunday, by Gauss's rule as Lichtenberg gives it. */
export function easterOf(year: number): number {
  const century = Math.floor(year / 100);
  const skippedLeaps = Math.floor((3 * century + 3) / 4);
  const moonShift = 15 + skippedLeaps - Math.floor((8 * century + 13) / 25);
  const cycle = year % 19;
  const seed = (19 * cycle + moonShift) % 30;
  const inMarch = 21 + seed - Math.floor((seed + Math.floor(cycle / 11)) / 29);
  const fullMoon = Date.UTC(year, 2, inMarch) / DAY_MS;
  return fullMoon + 7 - ((dayAt(fullMoon).weekday + 1) % 7);
}
