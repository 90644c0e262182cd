import { RAD_PER_DEG, wrap180, wrap360 } from './angles';

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_M = 6_371_000;

/** Haversine distance. */
export function distanceM(from: LatLng, to: LatLng): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RAD_PER_DEG) / 2);
  const cosLats =
    Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
  const haversine = sinLat * sinLat + cosLats * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The direction to set off in, clockwise from true north. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RAD_PER_DEG;
  const toLat = to.lat * RAD_PER_DEG;
  const across = (to.lng - from.lng) * RAD_PER_DEG;
  const east = Math.sin(across) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return wrap360(Math.atan2(east, north) / RAD_PER_DEG);
}

/** Where one arrives after going `metres` on a bearing. */
export function travel(
  from: LatLng,
  towardDeg: number,
  metres: number,
): LatLng {
  const arc = metres / EARTH_RADIUS_M;
  const lat = from.lat * RAD_PER_DEG;
  const toward = towardDeg * RAD_PER_DEG;
  const sinLat =
    Math.sin(lat) * Math.cos(arc) +
    Math.cos(lat) * Math.sin(arc) * Math.cos(toward);
  const across = Math.atan2(
    Math.sin(toward) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RAD_PER_DEG,
    lng: wrap180(from.lng + across / RAD_PER_DEG),
  };
}

export const isInside = ({ lat, lng }: LatLng, box: Bounds) =>
  lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;

/** "850 m", "1.3 km", or a dash when the distance is unknown. */
export function formatDistance(metres: number | null): string {
  if (metres === null) {
    return '—';
  }
  const whole = Math.round(metres);
  return whole < 1000
    ? `${whole} m`
    : `${(Math.round(whole / 100) / 10).toFixed(1)} km`;
}
