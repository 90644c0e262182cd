import { distanceM, type LatLng } from '../geo';

export interface Fix extends LatLng {
  accuracyM: number;
  timeMs: number;
}

export type FixQuality = 'good' | 'approximate' | 'old';

const REFRESH_AFTER_M = 10;
export const REFRESH_AFTER_MS = 5_000;

const APPROXIMATE_FROM_M = 50;
const OLD_AFTER_MS = 60_000;
const USELESS_AFTER_MS = 10 * 60_000;
const LIVE_GAP_MS = 30_000;

/** Whether the screens should follow at once, without waiting out the 5 s. */
export const hasMoved = (shown: LatLng | null, next: LatLng) =>
  shown === null || distanceM(shown, next) > REFRESH_AFTER_M;

/** How far to trust a fix; null once the visitor could be anywhere in the park. */
export function fixQuality(fix: Fix, nowMs: number): FixQuality | null {
  const ageMs = nowMs - fix.timeMs;
  if (ageMs > USELESS_AFTER_MS) {
    return null;
  }
  if (ageMs > OLD_AFTER_MS) {
    return 'old';
  }
  return fix.accuracyM > APPROXIMATE_FROM_M ? 'approximate' : 'good';
}

/**
 * The fix with its time on the phone's clock. Satellite time and a clock set by
 * hand can be hours apart, but fixes that follow each other closely are live.
 */
export function onPhoneClock(
  fix: Fix,
  previous: Fix | null,
  nowMs: number,
): Fix {
  const gapMs = previous ? fix.timeMs - previous.timeMs : 0;
  const isLive = gapMs > 0 && gapMs < LIVE_GAP_MS;
  return { ...fix, timeMs: isLive ? nowMs : Math.min(fix.timeMs, nowMs) };
}
