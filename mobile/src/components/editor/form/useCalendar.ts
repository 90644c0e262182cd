import { dateOf, toParkTime, type Park } from '@park-guide/core';
import { useParkClock } from '../../../hooks/useParkClock';
import type { Calendar } from './field';

export function useCalendar({ offsets }: Park): Calendar {
  return { today: dateOf(toParkTime(useParkClock().nowMs, offsets)), offsets };
}
