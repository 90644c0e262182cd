import { formatDistance, type LatLng } from '@park-guide/core';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  usePosition,
  type PositionStatus,
} from '../../../context/PositionContext';
import { toast } from '../../../lib/prompts';

const NOT_ALLOWED =
  'The app may not use your location. Allow it in Settings, or pick on the map.';
const OBSTACLES: Partial<Record<PositionStatus, string>> = {
  denied: NOT_ALLOWED,
  blocked: NOT_ALLOWED,
  off: "This device can't tell where it is. Turn location on, or pick on the map.",
};

/** Hands over one fresh fix for each call of `locate`. */
export function useMyLocation(onFound: (place: LatLng) => void) {
  const [wanted, setWanted] = useState(false);
  const { status, fix, quality } = usePosition({ ask: wanted });
  const found = useEffectEvent(onFound);

  useEffect(() => {
    const obstacle = OBSTACLES[status];
    if (wanted && obstacle) {
      setWanted(false);
      toast(obstacle, 'error');
    } else if (wanted && fix && quality !== 'old') {
      setWanted(false);
      found(fix);
      toast(`Placed where you are, to within ${formatDistance(fix.accuracyM)}`);
    }
  }, [wanted, status, fix, quality]);

  return {
    locating: wanted,
    locate: () => setWanted(true),
    giveUp: () => setWanted(false),
  };
}
