import { isMarkerCode } from '../entities';
import type { Size } from './projection';

/** A QR code in the camera's view: its centre and side, in dp. */
export interface SeenCode {
  value: string;
  x: number;
  y: number;
  size: number;
}

/** Out of view for this long, a code is a new sighting when it comes back. */
const GONE_MS = 2000;
/** Readers miss a code in odd frames, which must not hand the turn to its neighbour. */
const BLINK_MS = 250;

interface Sighting {
  value: string;
  seenMs: number;
  offCentre: number;
  answered: boolean;
}

const foreignLast = (a: Sighting, b: Sighting) =>
  Number(isMarkerCode(b.value)) - Number(isMarkerCode(a.value));

/** Turns a stream of camera frames into one answer a sighting. */
export function createSightings() {
  const sightings = new Map<string, Sighting>();
  let paused = false;

  return {
    /** The camera has stopped. The time until its next frame is not time out of view. */
    pause() {
      paused = true;
    },

    /** The code to act on now, if any. */
    see(codes: readonly SeenCode[], view: Size, nowMs: number): string | null {
      for (const sighting of sightings.values()) {
        if (paused) {
          sighting.seenMs = nowMs;
        } else if (nowMs - sighting.seenMs >= GONE_MS) {
          sightings.delete(sighting.value);
        }
      }
      paused = false;

      for (const { value, x, y } of codes) {
        sightings.set(value, {
          value,
          seenMs: nowMs,
          offCentre: Math.hypot(x - view.width / 2, y - view.height / 2),
          answered: sightings.get(value)?.answered ?? false,
        });
      }
      const [aimedAt] = [...sightings.values()]
        .filter(({ seenMs }) => nowMs - seenMs < BLINK_MS)
        .sort((a, b) => foreignLast(a, b) || a.offCentre - b.offCentre);
      if (
        !aimedAt ||
        aimedAt.answered ||
        !codes.some(({ value }) => value === aimedAt.value)
      ) {
        return null;
      }
      aimedAt.answered = true;
      return aimedAt.value;
    },
  };
}
