import { wrap180, wrap360 } from '../geo';

export interface Size {
  width: number;
  height: number;
}

export type Side = 'left' | 'ahead' | 'right';

export const FIELD_OF_VIEW_DEG = 60;
/** What a phone's main camera typically takes in along its long side. */
const UPRIGHT_FIELD_DEG = 66;
/** Keeps a post at exactly 30° inside, whichever way its bearing was rounded. */
const ROUNDING_DEG = 1e-6;
/** The space that a label keeps from the sides of the view, in dp. */
export const LABEL_MARGIN = 8;

/** Whether a bearing is in view, or else which way is the shorter turn to it. */
export function sideOf(bearingDeg: number, headingDeg: number): Side {
  'worklet';
  const turnDeg = wrap180(bearingDeg - headingDeg);
  if (Math.abs(turnDeg) <= FIELD_OF_VIEW_DEG / 2 + ROUNDING_DEG) {
    return 'ahead';
  }
  return turnDeg < 0 ? 'left' : 'right';
}

/** Where something `turnDeg` to the right of the heading falls across the view. */
export function pinX(turnDeg: number, viewWidth: number): number {
  'worklet';
  return (0.5 + turnDeg / FIELD_OF_VIEW_DEG) * viewWidth;
}

/**
 * The left edge of a label whose pin is at `x`. It is centred on the pin, except
 * that near a side it slides along the pin's head to stay whole.
 */
export function labelLeft(x: number, width: number, viewWidth: number): number {
  'worklet';
  const whole = Math.max(
    LABEL_MARGIN,
    Math.min(x - width / 2, viewWidth - LABEL_MARGIN - width),
  );
  return Math.max(x - width, Math.min(whole, x));
}

export function horizonY(elevationDeg: number, viewHeight: number): number {
  'worklet';
  return (0.5 + elevationDeg / UPRIGHT_FIELD_DEG) * viewHeight;
}

/** A direction as an hour of the clock: 12 is ahead, 3 is to the right. */
export function clockHour(bearingDeg: number, headingDeg: number): number {
  return Math.round(wrap360(bearingDeg - headingDeg) / 30) || 12;
}

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export const compassPoint = (bearingDeg: number) =>
  COMPASS_POINTS[Math.round(wrap360(bearingDeg) / 45) % 8];
