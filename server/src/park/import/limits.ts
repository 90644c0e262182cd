import { distanceM, formatDistance, type Bounds } from '@park-guide/core';
import { UnusableExtract } from './elements';

export const LIMITS = { pbfMb: 64, xmlMb: 512, elements: 3_000_000, sideKm: 6 };

const SMALLEST_SIDE_M = 50;
const MERCATOR_LIMIT_DEG = 85;

export const tooLarge = (limit: string) =>
  new UnusableExtract(
    `is too large: the limit is ${limit}. Export a smaller area around the park.`,
  );

export function checkBytes(bytes: number, format: 'pbf' | 'xml') {
  const mostMb = LIMITS[`${format}Mb`];
  if (bytes > mostMb * 2 ** 20) {
    throw tooLarge(`${mostMb} MB of ${format.toUpperCase()}`);
  }
}

export const describeBox = ({ west, south, east, north }: Bounds) =>
  [west, south, east, north].map(deg => Number(deg.toFixed(5))).join(',');

/** Refuses an area that the app could not carry a map of. */
export function checkArea(bounds: Bounds, remedy: string) {
  const { west, south, east, north } = bounds;
  const lat = (south + north) / 2;
  // Half at a time, because the short way between the two sides may be round the back of the Earth.
  const sides = [
    2 * distanceM({ lat, lng: west }, { lat, lng: (west + east) / 2 }),
    distanceM({ lat: south, lng: west }, { lat: north, lng: west }),
  ];
  if (
    !sides.every(
      side => side >= SMALLEST_SIDE_M && side <= LIMITS.sideKm * 1000,
    )
  ) {
    throw new Error(
      `The area ${describeBox(bounds)} is ${sides.map(formatDistance).join(' by ')}, but each side must be between ${SMALLEST_SIDE_M} m and ${LIMITS.sideKm} km. ${remedy}`,
    );
  }
  if (Math.max(north, -south) > MERCATOR_LIMIT_DEG) {
    throw new Error(`Map tiles end at ${MERCATOR_LIMIT_DEG}° north and south.`);
  }
}
