import { DAY_MS, MINUTE_MS } from './calendar';

/** From the instant `from`, the park's clocks are `offsetMin` ahead of UTC. */
export interface ZoneOffset {
  from: string;
  offsetMin: number;
}

/** `offsets` is in time order; its first entry also covers all earlier times. */
export function offsetMinAt(
  epochMs: number,
  offsets: readonly ZoneOffset[],
): number {
  const next = offsets.findIndex(({ from }) => Date.parse(from) > epochMs);
  return offsets[next < 0 ? offsets.length - 1 : Math.max(0, next - 1)]
    .offsetMin;
}

/** What the park's clocks show at an instant, as `YYYY-MM-DDTHH:mm:ss`. */
export const toParkTime = (epochMs: number, offsets: readonly ZoneOffset[]) =>
  new Date(epochMs + offsetMinAt(epochMs, offsets) * MINUTE_MS)
    .toISOString()
    .slice(0, 19);

/**
 * The instants at which the park's clocks show `local`, earliest first: none
 * in the hour that spring skips, two in the hour that autumn repeats.
 */
export function fromParkTime(
  local: string,
  offsets: readonly ZoneOffset[],
): number[] {
  const asUtc = Date.parse(`${local}Z`);
  const around = new Set(
    [-DAY_MS, DAY_MS].map(shift => offsetMinAt(asUtc + shift, offsets)),
  );
  return [...around]
    .filter(
      offsetMin =>
        offsetMinAt(asUtc - offsetMin * MINUTE_MS, offsets) === offsetMin,
    )
    .map(offsetMin => asUtc - offsetMin * MINUTE_MS);
}
