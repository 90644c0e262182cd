import type { Performance } from '../entities';
import { dateOf } from './calendar';
import { toParkTime, type ZoneOffset } from './parkTime';

export type ShowStatus = 'upcoming' | 'live' | 'past' | 'cancelled';

export function showStatus(show: Performance, nowMs: number): ShowStatus {
  if (show.status === 'cancelled') {
    return 'cancelled';
  }
  if (nowMs < Date.parse(show.startsAt)) {
    return 'upcoming';
  }
  return nowMs <= Date.parse(show.endsAt) ? 'live' : 'past';
}

/** Shows that end today or later, under the park date on which each starts. */
export function programme(
  shows: readonly Performance[],
  nowMs: number,
  offsets: readonly ZoneOffset[],
) {
  const parkDate = (epochMs: number) => dateOf(toParkTime(epochMs, offsets));
  const today = parkDate(nowMs);
  const days: { date: string; shows: Performance[] }[] = [];
  const coming = shows
    .filter(show => parkDate(Date.parse(show.endsAt)) >= today)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  for (const show of coming) {
    const date = parkDate(Date.parse(show.startsAt));
    if (days[days.length - 1]?.date !== date) {
      days.push({ date, shows: [] });
    }
    days[days.length - 1].shows.push(show);
  }
  return days;
}
