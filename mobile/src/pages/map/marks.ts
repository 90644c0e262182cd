import {
  divIcon,
  DomUtil,
  marker,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { MARK_SIZES, type MapMark } from '../../device/mapDrawing';

function paint(
  button: HTMLElement,
  { label, color, face, rim = [], selected }: MapMark,
) {
  button.setAttribute('aria-label', label);
  button.title = label;
  button.style.setProperty('--fill', color);
  if (typeof face === 'number') {
    button.dataset.count = String(face);
    const arcs = rim.map(
      (arc, n) => `${arc} ${n / rim.length}turn ${(n + 1) / rim.length}turn`,
    );
    button.style.setProperty('--rim', arcs.join());
  } else {
    // The font's ligatures turn an icon's name into its picture.
    button.dataset.icon = face.replace(/-/g, '_');
    button.setAttribute('aria-pressed', String(selected));
  }
}

/** Returns the way to draw marks. One that stays keeps its button, and so its focus. */
export function addMarks(map: LeafletMap, onPress: (id: string) => void) {
  const drawn = new Map<string, { pin: Marker; button: HTMLElement }>();

  function add(mark: MapMark) {
    const button = DomUtil.create('button', 'mark');
    const { target } = MARK_SIZES;
    const icon = divIcon({
      html: button,
      className: '',
      iconSize: [target, target],
    });
    const pin = marker(mark, { icon, keyboard: false })
      .on('click', () => onPress(mark.id))
      .addTo(map);
    button.onfocus = () => {
      if (button.matches(':focus-visible')) {
        map.panInside(pin.getLatLng(), { padding: [target, target] });
      }
    };
    drawn.set(mark.id, { pin, button });
    return { pin, button };
  }

  return (marks: MapMark[]) => {
    const wanted = new Set(marks.map(mark => mark.id));
    for (const [id, { pin }] of drawn) {
      if (!wanted.has(id)) {
        pin.remove();
        drawn.delete(id);
      }
    }
    for (const mark of marks) {
      const { pin, button } = drawn.get(mark.id) ?? add(mark);
      pin.setLatLng(mark).setZIndexOffset(mark.selected ? 1000 : 0);
      paint(button, mark);
    }
  };
}
