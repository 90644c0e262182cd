import { addDays, formatDay, MONTH_NAMES } from '../time';
import { Misread, tidy } from './Misread';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]? /;
/** The longest wait for a 29 February. */
const YEARS_AHEAD = 8;

interface Parts {
  day: number;
  month: number;
  year?: string;
}

const monthNamed = (word: string) =>
  MONTHS.findIndex(name => name.startsWith(word)) + 1;

/** Dots always put the day first. With slashes or dashes, that depends on the country. */
function inOrder(first: number, second: number, mark: string) {
  if (mark === '.' || first > 12 || first === second || first * second === 0) {
    return { day: first, month: second };
  }
  if (second > 12) {
    return { day: second, month: first };
  }
  throw new Misread(
    `could be ${first} ${MONTH_NAMES[second - 1]} or ${second} ${MONTH_NAMES[first - 1]}: write the month's name`,
  );
}

const FORMS: [RegExp, (found: string[]) => Parts][] = [
  [
    /^(\d{4})[-./] ?(\d\d?)[-./] ?(\d\d?)\.?$/,
    ([year, month, day]) => ({ year, month: Number(month), day: Number(day) }),
  ],
  [
    /^(\d\d?)([-./]) ?(\d\d?)(?:\2 ?(\d{4})?)?$/,
    ([first, mark, second, year]) => ({
      year,
      ...inOrder(Number(first), Number(second), mark),
    }),
  ],
  [
    /^(\d\d?)[-.]? ?(?:of )?([a-z]{3,})[-.,]? ?(\d{4})?$/,
    ([day, month, year]) => ({
      year,
      month: monthNamed(month),
      day: Number(day),
    }),
  ],
  [
    /^([a-z]{3,})\.? ?(\d\d?)(?:(?:, ?| )(\d{4}))?$/,
    ([month, day, year]) => ({
      year,
      month: monthNamed(month),
      day: Number(day),
    }),
  ],
];

function partsOf(text: string): Parts {
  for (const [form, toParts] of FORMS) {
    const found = form.exec(text);
    if (found) {
      return toParts(found.slice(1));
    }
  }
  throw new Misread('must be a date such as 25 Jun 2027');
}

function inCalendar(year: number, { month, day }: Parts): string[] {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1
    ? [date.toISOString().slice(0, 10)]
    : [];
}

/** A `YYYY-MM-DD` date. Without a year, it is the next such day from `today`. */
export function readDate(typed: string, today: string): string {
  const text = tidy(typed);
  const daysAway = ['today', 'tomorrow'].indexOf(text);
  if (daysAway >= 0) {
    return addDays(today, daysAway);
  }

  const parts = partsOf(
    text.replace(WEEKDAY, '').replace(/(\d)(st|nd|rd|th)\b/, '$1'),
  );
  const thisYear = Number(today.slice(0, 4));
  const [date] = parts.year
    ? inCalendar(Number(parts.year), parts)
    : Array.from({ length: YEARS_AHEAD + 1 }, (_, ahead) => thisYear + ahead)
        .flatMap(year => inCalendar(year, parts))
        .filter(candidate => candidate >= today);
  if (!date) {
    throw new Misread('is not a day in the calendar');
  }

  const [, weekday = ''] = WEEKDAY.exec(text) ?? [];
  if (!formatDay(date).toLowerCase().startsWith(weekday)) {
    throw new Misread(`has the wrong weekday: that is ${formatDay(date)}`);
  }
  return date;
}

/** Dates with commas, semicolons or line breaks between them. */
export function readDates(typed: string, today: string): string[] {
  return typed
    .replace(/\b((?:mon|tue|wed|thu|fri|sat|sun)[a-z]*),/gi, '$1 ')
    .split(/[;\n]|,(?! ?\d{4}(?![-./\d]))/)
    .map(entry => entry.trim())
    .filter(Boolean)
    .map(entry => {
      try {
        return readDate(entry, today);
      } catch (error) {
        throw new Misread(`“${entry}” ${(error as Misread).message}`);
      }
    });
}

/** "25 Jun 2027". */
export const formatDate = (date: string) =>
  `${formatDay(date).slice(4)} ${date.slice(0, 4)}`;
