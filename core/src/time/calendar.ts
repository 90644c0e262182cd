export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const WEEKDAY_NAMES = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');
export const MONTH_NAMES =
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Dates here are `YYYY-MM-DD`, with no zone. */
export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** "Wed 6 Jan". */
export function formatDay(date: string): string {
  const day = new Date(date);
  const weekday = WEEKDAY_NAMES[(day.getUTCDay() + 6) % 7];
  return `${weekday} ${day.getUTCDate()} ${MONTH_NAMES[day.getUTCMonth()]}`;
}

/** The date of a `YYYY-MM-DDTHH:mm` time. */
export const dateOf = (local: string) => local.slice(0, 10);

/** The `HH:mm` of a `YYYY-MM-DDTHH:mm` time. */
export const clockOf = (local: string) => local.slice(11, 16);
