import { magneticField } from 'magvar';
import { type LatLng, RAD_PER_DEG } from '../geo';

export interface EarthField {
  /** How far magnetic north lies east of true north. */
  declinationDeg: number;
  fieldUt: number;
  /** Below the horizon; negative south of the magnetic equator. */
  dipDeg: number;
}

/** By the World Magnetic Model, at sea level. */
export function earthFieldAt({ lat, lng }: LatLng, timeMs: number): EarthField {
  const { declination, inclination, f } = magneticField(
    lat,
    lng,
    0,
    new Date(timeMs),
  );
  return {
    declinationDeg: declination,
    fieldUt: f / 1000,
    dipDeg: inclination,
  };
}

/** In µT: east, magnetic north, up. */
export const fieldVector = ({ fieldUt, dipDeg }: EarthField) => [
  0,
  fieldUt * Math.cos(dipDeg * RAD_PER_DEG),
  -fieldUt * Math.sin(dipDeg * RAD_PER_DEG),
];
