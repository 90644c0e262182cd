export interface Size {
  width: number;
  height: number;
}

/** The picture's scale, and how far its centre lies from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

// How long a flick is taken to coast, in seconds.
const COAST_SEC = 0.2;
const EDGE_RESISTANCE = 3;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** The position, in pages, under a finger that has dragged to `position`. */
export function resisted(position: number, count: number): number {
  'worklet';
  const inside = clamp(position, 0, count - 1);
  return inside + (position - inside) / EDGE_RESISTANCE;
}

/** Where a swipe comes to rest: never more than one page on. */
export function pageAfterSwipe(
  index: number,
  count: number,
  position: number,
  pagesPerSec: number,
): number {
  'worklet';
  const reached = Math.round(position + pagesPerSec * COAST_SEC);
  return clamp(reached, Math.max(0, index - 1), Math.min(count - 1, index + 1));
}

/** Moves a zoomed picture no further than to where its edge meets the frame's. */
export function keptInFrame(zoom: Zoom, picture: Size, frame: Size): Zoom {
  'worklet';
  const shown =
    zoom.scale *
    Math.min(frame.width / picture.width, frame.height / picture.height);
  const slackX = Math.max(0, (picture.width * shown - frame.width) / 2);
  const slackY = Math.max(0, (picture.height * shown - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x, -slackX, slackX),
    y: clamp(zoom.y, -slackY, slackY),
  };
}

/** Scales so that what lies under the point, measured from the frame's centre, stays there. */
export function zoomedAbout(
  zoom: Zoom,
  factor: number,
  x: number,
  y: number,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const grown = scale / zoom.scale;
  return { scale, x: x + (zoom.x - x) * grown, y: y + (zoom.y - y) * grown };
}
