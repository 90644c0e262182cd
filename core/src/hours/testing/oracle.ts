import OpeningHours from 'opening_hours';
import { DAY_MS, MINUTE_MS } from '../../time';
import { dayAt } from '../day';
import { planOf } from '../dayPlan';
import { DAY_MIN, type Schedule } from '../schedule';
import { statusAt } from '../statusAt';

const FINLAND = {
  lat: 60.17,
  lon: 24.94,
  address: { country_code: 'fi', state: '' },
};

// opening_hours knows only the device's zone, so it is asked in wall-clock time.
const onDeviceClock = (local: string) => new Date(local);
const localOf = (utcMs: number) => new Date(utcMs).toISOString().slice(0, 16);
const wallMs = (date: Date) =>
  date.getTime() - date.getTimezoneOffset() * MINUTE_MS;

export const createOracle = (text: string) => new OpeningHours(text, FINLAND);

const intervalsOf = (oracle: OpeningHours, year: number) =>
  oracle.getOpenIntervals(new Date(year, 0, 1), new Date(year + 1, 0, 1));

/** The public holidays that the oracle believes in, around `year`. */
export function oracleHolidays(year: number): string[] {
  const oracle = createOracle('PH 12:00-13:00');
  return [year - 1, year, year + 1]
    .flatMap(each => intervalsOf(oracle, each))
    .map(([start]) => localOf(wallMs(start)).slice(0, 10));
}

/** The oracle for a text, if it reads it and is never unsure in `year`. */
export function definiteOracle(text: string, year: number) {
  try {
    const oracle = createOracle(text);
    return intervalsOf(oracle, year).some(([, , unsure]) => unsure)
      ? null
      : oracle;
  } catch {
    return null;
  }
}

/**
 * Compares the two at every minute of `year` at which either changes its
 * answer, which is as good as comparing them at all minutes. `nights` are the
 * differences made on purpose: the oracle gives the hours after midnight to the
 * new day, so it cuts nights short, and opens for the end of one that was off.
 */
export function compareYear(
  schedule: Schedule,
  oracle: OpeningHours,
  year: number,
  holidays: string[],
) {
  const spansOn = (day: number) =>
    planOf(schedule, dayAt(day), { holidays }).spans ?? [];
  const [first, last] = [Date.UTC(year, 0), Date.UTC(year + 1, 0)];
  const moments = new Set(
    intervalsOf(oracle, year).flatMap(([from, to]) => [
      wallMs(from),
      wallMs(to),
    ]),
  );
  for (let ms = first; ms < last; ms += DAY_MS) {
    for (const minutes of [0, ...spansOn(ms / DAY_MS).flat()]) {
      moments.add(ms + minutes * MINUTE_MS);
    }
  }
  const found = { asked: 0, wrong: [] as string[], nights: [] as string[] };
  for (const ms of moments) {
    const local = localOf(ms);
    const skippedByDevice = wallMs(onDeviceClock(local)) !== ms;
    if (ms >= last || skippedByDevice) {
      continue;
    }
    found.asked += 1;
    const open = statusAt(schedule, local, { holidays }).state === 'open';
    if (open !== oracle.getState(onDeviceClock(local))) {
      const sinceYesterday = (ms % DAY_MS) / MINUTE_MS + DAY_MIN;
      const yesterday = spansOn(Math.floor(ms / DAY_MS) - 1);
      const calledOff = yesterday.length
        ? []
        : schedule.rules.flatMap(rule => rule.spans);
      const inNight = (open ? yesterday : calledOff).some(
        ([, end]) => end > sinceYesterday,
      );
      found[inNight ? 'nights' : 'wrong'].push(local);
    }
  }
  return found;
}
