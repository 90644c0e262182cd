import {
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  type Bounds,
  type LatLng,
} from '@park-guide/core';

/** A tile's side on screen. All drawing is in these density-independent pixels. */
export const TILE_DP = 256;
/** How far beyond its edge a tile knows the map: wider than any line or symbol. */
export const BLEED_DP = 16;

/** The most tiles at the deepest zoom, which bounds the size of any park's atlas. */
const TILE_BUDGET = 600;
const DEEPEST_ZOOM = 19;
const PHONE_WIDTH_DP = 400;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const keyOf = ({ z, x, y }: Tile) => `${z}/${x}/${y}`;

/** Web Mercator, in dp from the world's top left corner. */
export function project({ lat, lng }: LatLng, zoom: number): Point {
  const worldDp = TILE_DP * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldDp,
    y:
      (0.5 - Math.asinh(Math.tan(lat * RAD_PER_DEG)) / (2 * Math.PI)) * worldDp,
  };
}

export function frameOf(bounds: Bounds, zoom: number): Frame {
  const first = project({ lat: bounds.north, lng: bounds.west }, zoom);
  const last = project({ lat: bounds.south, lng: bounds.east }, zoom);
  return { left: first.x, top: first.y, right: last.x, bottom: last.y };
}

export function metresPerDp({ south, north }: Bounds, zoom: number): number {
  const radiusM =
    EARTH_RADIUS_M * Math.cos(((south + north) / 2) * RAD_PER_DEG);
  return (2 * Math.PI * radiusM) / (TILE_DP * 2 ** zoom);
}

/** Every tile that touches the bounds, through a range of zooms. */
export function tilesOver(bounds: Bounds, fromZoom: number, toZoom = fromZoom) {
  const tiles: Tile[] = [];
  for (let z = fromZoom; z <= toZoom; z++) {
    const { left, top, right, bottom } = frameOf(bounds, z);
    for (let x = Math.floor(left / TILE_DP); x < right / TILE_DP; x++) {
      for (let y = Math.floor(top / TILE_DP); y < bottom / TILE_DP; y++) {
        tiles.push({ z, x, y });
      }
    }
  }
  return tiles;
}

/** From the zoom at which the map is about a phone's width to the deepest within the budget. */
export function zoomsFor(bounds: Bounds) {
  let maxZoom = 0;
  while (
    maxZoom < DEEPEST_ZOOM &&
    tilesOver(bounds, maxZoom + 1).length <= TILE_BUDGET
  ) {
    maxZoom++;
  }
  const { left, right } = frameOf(bounds, 0);
  const fitting = Math.round(Math.log2(PHONE_WIDTH_DP / (right - left)));
  return { minZoom: Math.min(fitting, maxZoom - 3), maxZoom };
}
