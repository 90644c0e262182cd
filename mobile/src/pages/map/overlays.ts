import {
  circle,
  divIcon,
  layerGroup,
  marker,
  polyline,
  type Map as LeafletMap,
} from 'leaflet';
import {
  FACING_PATH,
  MARK_SIZES,
  VISITOR_LABEL,
  type MapDrawing,
} from '../../device/mapDrawing';

/** Returns the way to draw the route. */
export function addRoute(map: LeafletMap) {
  const lines = ['route-casing', 'route'].map(className =>
    polyline([], { className, interactive: false }).addTo(map),
  );
  return (route: MapDrawing['route']) =>
    lines.forEach(line => line.setLatLngs([...route]));
}

/** Returns the way to draw the visitor's dot, beam and accuracy ring. */
export function addVisitor(map: LeafletMap) {
  const { facing } = MARK_SIZES;
  const icon = divIcon({
    className: '',
    iconSize: [facing, facing],
    html: `<div class="visitor" role="img" aria-label="${VISITOR_LABEL}"><svg><path d="${FACING_PATH}"/></svg></div>`,
  });
  const dot = marker([0, 0], {
    icon,
    interactive: false,
    keyboard: false,
    zIndexOffset: 500,
  });
  const ring = circle([0, 0], {
    radius: 0,
    className: 'accuracy',
    interactive: false,
  });
  const both = layerGroup([ring, dot]);

  return (visitor: MapDrawing['visitor']) => {
    if (visitor) {
      dot.setLatLng(visitor);
      ring.setLatLng(visitor).setRadius(visitor.accuracyM);
      both.addTo(map);
    } else {
      both.remove();
    }
  };
}
