import type { LatLng } from '@park-guide/core';
import type { Map as LeafletMap } from 'leaflet';

const HOLD_MS = 550;

/** A held finger or mouse button, or a right click. Browsers agree on none of them. */
export function onLongPress(
  map: LeafletMap,
  listener: (place: LatLng) => void,
) {
  const container = map.getContainer();
  let timer: number | undefined;
  let fired = false;

  const cancel = () => window.clearTimeout(timer);
  function fire(event: MouseEvent) {
    if (!fired) {
      fired = true;
      listener(map.mouseEventToLatLng(event).wrap());
    }
  }

  container.addEventListener('pointerdown', event => {
    cancel();
    fired = false;
    if (event.isPrimary) {
      timer = window.setTimeout(() => fire(event), HOLD_MS);
    }
  });
  container.addEventListener('pointerup', cancel);
  container.addEventListener('pointercancel', cancel);
  map.on('movestart zoomstart unload', cancel);
  map.on('contextmenu', event => fire(event.originalEvent));
  // Letting go must not count as a tap as well.
  container.addEventListener(
    'click',
    event => {
      if (fired && event.target === container) {
        event.stopImmediatePropagation();
      }
    },
    { capture: true },
  );
}
