import { useEffect } from 'react';
import { usePosition } from '../context/PositionContext';
import { motion } from '../device/motion';
import { compass } from '../lib/compass';
import { usePark } from '../lib/park';
import { useStore } from '../lib/store';

/**
 * Where the rear camera looks, from true north. The angles are shared values, so
 * a sensor sample renders nothing. The sensors run while any caller is active.
 */
export function useHeading(active: boolean) {
  const { fix } = usePosition({ ask: false });
  const park = usePark();
  const place = fix ?? park?.centre;
  const placed = place !== undefined;

  useEffect(() => {
    if (place) {
      compass.moveTo(place);
    }
  }, [place]);
  useEffect(
    () => (active && placed ? compass.hold() : undefined),
    [active, placed],
  );

  const state = useStore(compass.state);
  return { ...compass.angles, ...state, request: motion.request };
}
