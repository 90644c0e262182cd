import { DAY_MS, MINUTE_MS, type ZoneOffset } from '@park-guide/core';

const YEARS_BACK = 2;
const YEARS_AHEAD = 10;
/** No zone changes its clocks twice within this. */
const STEP_MS = 7 * DAY_MS;

/** A zone's offset changes in the years around `year`, to the minute. */
export function zoneOffsets(timeZone: string, year: number): ZoneOffset[] {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsetAt = (epochMs: number) => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(format.format(epochMs)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
  const entryAt = (epochMs: number) => ({
    from: new Date(epochMs).toISOString(),
    offsetMin: offsetAt(epochMs),
  });

  const start = Date.UTC(year - YEARS_BACK, 0);
  const end = Date.UTC(year + YEARS_AHEAD + 1, 0);
  const offsets = [entryAt(start)];
  for (let week = start; week < end; week += STEP_MS) {
    const { offsetMin } = offsets[offsets.length - 1];
    let [before, after] = [week, week + STEP_MS];
    if (offsetAt(after) === offsetMin) {
      continue;
    }
    while (after - before > MINUTE_MS) {
      const middle = Math.floor((before + after) / 2 / MINUTE_MS) * MINUTE_MS;
      [before, after] =
        offsetAt(middle) === offsetMin ? [middle, after] : [before, middle];
    }
    offsets.push(entryAt(after));
  }
  return offsets;
}
