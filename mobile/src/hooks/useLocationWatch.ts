import {
  fixQuality,
  hasMoved,
  onPhoneClock,
  REFRESH_AFTER_MS,
  type Fix,
  type FixQuality,
} from '@park-guide/core';
import { useEffect, useRef, useState } from 'react';
import { watchLocation } from '../device/location';
import { recheckPermission } from './usePermission';

interface Reading {
  fix: Fix | null;
  quality: FixQuality;
}

const NO_READING: Reading = { fix: null, quality: 'good' };

/** The latest fix, handed on after a move of over 10 m or after 5 s. */
export function useLocationWatch(active: boolean) {
  const [reading, setReading] = useState(NO_READING);
  const [failing, setFailing] = useState(false);
  const latest = useRef<Fix | null>(null);

  useEffect(() => {
    if (!active) {
      return;
    }
    let received: Fix | null = null;
    let shown: Fix | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function show() {
      clearTimeout(timer);
      const fix = latest.current;
      const quality = fix && fixQuality(fix, Date.now());
      const next = quality ? { fix, quality } : NO_READING;
      shown = next.fix;
      setReading(last =>
        last.fix === next.fix && last.quality === next.quality ? last : next,
      );
      if (shown) {
        timer = setTimeout(show, REFRESH_AFTER_MS);
      }
    }

    show();
    const stop = watchLocation(
      fix => {
        latest.current = onPhoneClock(fix, received, Date.now());
        received = fix;
        setFailing(false);
        if (hasMoved(shown, fix)) {
          show();
        }
      },
      trouble => {
        setFailing(true);
        if (trouble === 'denied') {
          void recheckPermission('location');
        }
      },
    );
    return () => {
      clearTimeout(timer);
      stop();
      setFailing(false);
    };
  }, [active]);

  return { ...reading, failing };
}
