import { fromParkTime, type ZoneOffset } from '../time';
import { Misread, tidy } from './Misread';

const CLOCK = /^(\d\d?)(?:[:.,h ]?([0-5]\d)(?::00)?)? ?(?:h|([ap])\.?m\.?)?$/;

const clock = (hour: number, minutes: string) =>
  `${String(hour).padStart(2, '0')}:${minutes}`;

/** `HH:mm`, from "19:30", "19.30", "1930", "7:30 pm" or "noon". */
export function readClock(typed: string): string {
  const text = tidy(typed)
    .replace(/^noon$/, '12')
    .replace(/^midnight$/, '0');
  const [, digits = '', minutes = '00', half] = CLOCK.exec(text) ?? [];
  const hour = Number(digits);
  if (!digits || hour > (half ? 12 : 23)) {
    throw new Misread('must be a time from 00:00 to 23:59');
  }
  if (half) {
    return clock((hour % 12) + (half === 'p' ? 12 : 0), minutes);
  }
  if (digits.length === 1 && hour > 0) {
    throw new Misread(
      `could be morning or evening: write ${clock(hour, minutes)} or ${clock(hour + 12, minutes)}`,
    );
  }
  return clock(hour, minutes);
}

/** The instant of a time typed for a date in the park. In the hour that autumn repeats, the earlier. */
export function readParkTime(
  typed: string,
  date: string,
  offsets: readonly ZoneOffset[],
): string {
  const [epochMs] = fromParkTime(`${date}T${readClock(typed)}`, offsets);
  if (epochMs === undefined) {
    throw new Misread('does not exist that night, when the clocks go forward');
  }
  return new Date(epochMs).toISOString();
}
