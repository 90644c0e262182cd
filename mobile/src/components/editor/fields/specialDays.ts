import {
  formatDate,
  InvalidInput,
  Misread,
  readDate,
  type HoursException,
} from '@park-guide/core';
import { required } from '../form/field';

export type TypedException = Record<keyof HoursException, string>;

/** Those that are over are left out, and so go when the list is next changed. */
export const showExceptions = (
  exceptions: HoursException[],
  today: string,
): TypedException[] =>
  exceptions
    .filter(({ to }) => to >= today)
    .map(({ from, to, hours, reason }) => ({
      from: formatDate(from),
      to: to === from ? '' : formatDate(to),
      hours: hours ?? '',
      reason,
    }));

export function readException(
  typed: TypedException,
  index: number,
  today: string,
): HoursException {
  function at(part: 'from' | 'to', read: () => string) {
    try {
      return read();
    } catch (error) {
      throw new InvalidInput([
        {
          field: `exceptions.${index}.${part}`,
          message: (error as Misread).message,
        },
      ]);
    }
  }
  const from = at('from', () => readDate(required(typed.from), today));
  const to = typed.to.trim() ? at('to', () => readDate(typed.to, today)) : from;
  return { from, to, hours: typed.hours.trim() || null, reason: typed.reason };
}
