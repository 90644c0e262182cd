import { isInside, RAD_PER_DEG, type Bounds, type LatLng } from '../geo';
import { rankByDistance } from './ranking';

/** The middle of a north-up map, on which the world is 256 × 2^zoom dp wide. */
export interface Viewpoint extends LatLng {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export type MapMargins = Record<'top' | 'right' | 'bottom' | 'left', number>;

const worldDp = (zoom: number) => 256 * 2 ** zoom;
const within = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

// Web Mercator's northing, in degrees so that it shares a scale with longitude.
const stretch = (lat: number) =>
  Math.asinh(Math.tan(lat * RAD_PER_DEG)) / RAD_PER_DEG;
const unstretch = (northing: number) =>
  Math.atan(Math.sinh(northing * RAD_PER_DEG)) / RAD_PER_DEG;

/** The place that is drawn so many dp to the right of and below the middle. */
export function placeAt(
  view: Viewpoint,
  rightDp: number,
  downDp: number,
): LatLng {
  const degPerDp = 360 / worldDp(view.zoom);
  return {
    lat: unstretch(stretch(view.lat) - downDp * degPerDp),
    lng: view.lng + rightDp * degPerDp,
  };
}

export function boundsInView(
  view: Viewpoint,
  { width, height }: MapSize,
  { top = 0, right = 0, bottom = 0, left = 0 }: Partial<MapMargins> = {},
): Bounds {
  const { lat: north, lng: west } = placeAt(
    view,
    left - width / 2,
    top - height / 2,
  );
  const { lat: south, lng: east } = placeAt(
    view,
    width / 2 - right,
    height / 2 - bottom,
  );
  return { west, south, east, north };
}

export const zoomShowing = (spanDeg: number, acrossDp: number) =>
  Math.log2((360 * acrossDp) / (worldDp(0) * spanDeg));

/** The closest view with every point clear of the margins, at a whole zoom, where tiles are sharp. */
export function viewShowing(
  points: readonly LatLng[],
  { width, height }: MapSize,
  { top, right, bottom, left }: MapMargins,
  { minZoom, maxZoom }: ZoomRange,
): Viewpoint {
  const ends = (values: number[]) => [
    values.reduce((a, b) => Math.min(a, b)),
    values.reduce((a, b) => Math.max(a, b)),
  ];
  const [west, east] = ends(points.map(point => point.lng));
  const [south, north] = ends(points.map(point => stretch(point.lat)));
  const fitting = Math.min(
    zoomShowing(east - west, Math.max(1, width - left - right)),
    zoomShowing(north - south, Math.max(1, height - top - bottom)),
  );
  const zoom = within(Math.floor(fitting), minZoom, maxZoom);
  const middle = {
    lat: unstretch((south + north) / 2),
    lng: (west + east) / 2,
    zoom,
  };
  return { ...placeAt(middle, (right - left) / 2, (bottom - top) / 2), zoom };
}

/** A lake and its shores fill a phone at this zoom. */
const PARK_ZOOM = 15;
const ALL_SHOWN_UP_TO = 8;
const FEWEST_SHOWN = 3;

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/**
 * The view that a map opens on. Where showing every point would shrink the park
 * to a smudge, it shows those nearest the visitor, or else the thick of them.
 */
export function overview(
  points: readonly LatLng[],
  visitor: LatLng | null,
  frame: (points: readonly LatLng[]) => Viewpoint,
): Viewpoint {
  const anchor = visitor ?? {
    lat: median(points.map(point => point.lat)),
    lng: median(points.map(point => point.lng)),
  };
  const { nearestFirst } = rankByDistance([anchor, ...points], anchor);
  const fewest = points.length > ALL_SHOWN_UP_TO ? FEWEST_SHOWN : points.length;
  for (let count = points.length; ; count = Math.floor(count * 0.95)) {
    const view = frame(nearestFirst.slice(0, count + 1));
    if (view.zoom >= PARK_ZOOM || count <= fewest) {
      return view;
    }
  }
}

/** The view slid to show as little as it can from beyond the map's edge. One that is off the map stays. */
export function slidInside(
  view: Viewpoint,
  size: MapSize,
  bounds: Bounds,
): Viewpoint {
  if (!isInside(view, bounds)) {
    return view;
  }
  const seen = boundsInView(view, size);
  const shift = (least: number, most: number) =>
    least > most ? (least + most) / 2 : within(0, least, most);
  return {
    ...view,
    lat: view.lat + shift(bounds.south - seen.south, bounds.north - seen.north),
    lng: view.lng + shift(bounds.west - seen.west, bounds.east - seen.east),
  };
}

/** The nearest view whose middle and zoom the map covers. */
export const nearestCovered = (
  view: Viewpoint,
  { bounds, minZoom, maxZoom }: ZoomRange & { bounds: Bounds },
): Viewpoint => ({
  lat: within(view.lat, bounds.south, bounds.north),
  lng: within(view.lng, bounds.west, bounds.east),
  zoom: within(view.zoom, minZoom, maxZoom),
});

/** Whether two views differ by no more than a map's own rounding. */
export const isSameView = (a: Viewpoint, b: Viewpoint) =>
  Math.abs(a.zoom - b.zoom) < 0.1 &&
  isInside(a, boundsInView(b, { width: 8, height: 8 }));
