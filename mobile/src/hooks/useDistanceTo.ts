import { distanceM, type LatLng } from '@park-guide/core';
import { usePosition } from '../context/PositionContext';

/** Metres from the visitor to a place, or null while their position is unknown. */
export function useDistanceTo(): (place: LatLng) => number | null {
  const { fix } = usePosition();
  return place => fix && distanceM(fix, place);
}
