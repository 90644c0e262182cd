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

/** Shows that end today or later, in order, each with the park date on which it starts. */
export function programme(
  shows: readonly Performance[],
  nowMs: number,
  offsets: readonly ZoneOffset[],
) {
  const parkDate = (epochMs: number) => dateOf(toParkTime(epochMs, offsets));
  const today = parkDate(nowMs);
  return shows
    .filter(show => parkDate(Date.parse(show.endsAt)) >= today)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))
    .map(show => ({ ...show, date: parkDate(Date.parse(show.startsAt)) }));
}
