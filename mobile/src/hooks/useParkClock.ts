import { MINUTE_MS, offsetMinAt, toParkTime } from '@park-guide/core';
import { useEffect, useState } from 'react';
import { usePark } from '../lib/park';

const minuteOf = (epochMs: number) => Math.floor(epochMs / MINUTE_MS);

/** The time, renewed as each minute begins. `local` is null until the park's zone is known. */
export function useParkClock() {
  const park = usePark();
  const [nowMs, setNowMs] = useState(Date.now);

  // Polled, since a timer aimed at the next minute would miss a change to the phone's clock.
  useEffect(() => {
    const timer = setInterval(
      () => minuteOf(Date.now()) !== minuteOf(nowMs) && setNowMs(Date.now()),
      1000,
    );
    return () => clearInterval(timer);
  }, [nowMs]);

  const elsewhere =
    park &&
    offsetMinAt(nowMs, park.offsets) !== -new Date(nowMs).getTimezoneOffset();
  return {
    nowMs,
    local: park ? toParkTime(nowMs, park.offsets) : null,
    /** Set when the phone's clock is in another zone than the park's. */
    zoneNote: elsewhere
      ? `Times are in park time (${park.timeZone.replace(/.*\//, '').replace(/_/g, ' ')})`
      : null,
  };
}
