import { DomUtil, map as createMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  MARK_SIZES,
  type FromMapPage,
  type MapDrawing,
  type ToMapPage,
} from '../../device/mapDrawing';
import { connect } from '../bridge';
import { onLongPress } from './longPress';
import './map.css';
import { addMarks } from './marks';
import { addRoute, addVisitor } from './overlays';
import { AtlasLayer } from './tiles';

const { style } = document.documentElement;
let drawing: MapDrawing = { marks: [], route: [], visitor: null };
let shown: ReturnType<typeof start> | undefined;

function start({
  atlas,
  colors,
  view,
  interactive,
}: Extract<ToMapPage, { type: 'start' }>) {
  Object.entries(colors).forEach(([name, color]) =>
    style.setProperty(`--${name}`, color),
  );
  Object.entries(MARK_SIZES).forEach(([name, dp]) =>
    style.setProperty(`--${name}-size`, `${dp}px`),
  );

  const container = DomUtil.create('div', '', document.body);
  container.inert = !interactive;
  const animated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = createMap(container, {
    center: view,
    zoom: view.zoom,
    minZoom: atlas.minZoom,
    maxZoom: atlas.maxZoom,
    zoomControl: false,
    attributionControl: false,
    zoomAnimation: animated,
    // The fade runs on the wall clock; if that is set back, the tiles stay unseen.
    fadeAnimation: false,
    inertia: animated,
  });
  map.on('click', () => send({ type: 'press' }));
  onLongPress(map, place => send({ type: 'longPress', place }));

  // Leaflet drops a move that is asked for during a zoom, so it waits its turn.
  let zooming = false;
  let nextMove: (() => void) | null = null;
  map.on('zoomanim', () => (zooming = true));
  map.on('moveend', () => {
    const move = nextMove;
    zooming = false;
    nextMove = null;
    if (move) {
      move();
    } else {
      send({
        type: 'moved',
        view: { ...map.getCenter(), zoom: map.getZoom() },
      });
    }
  });

  const drawRoute = addRoute(map);
  const drawVisitor = addVisitor(map);
  const drawMarks = addMarks(map, id => send({ type: 'markPress', id }));
  return {
    tiles: new AtlasLayer(atlas, tile =>
      send({ type: 'needTile', tile }),
    ).addTo(map),
    draw() {
      drawRoute(drawing.route);
      drawVisitor(drawing.visitor);
      drawMarks(drawing.marks);
    },
    move(to: Extract<ToMapPage, { type: 'move' }>) {
      const move = () =>
        map.setView(to.view, to.view.zoom, { animate: to.animated });
      if (zooming) {
        nextMove = move;
      } else {
        move();
      }
    },
    remove() {
      map.remove();
      container.remove();
    },
  };
}

const send = connect<ToMapPage, FromMapPage>(message => {
  switch (message.type) {
    case 'start':
      shown?.remove();
      shown = start(message);
      shown.draw();
      break;
    case 'draw':
      drawing = message.drawing;
      shown?.draw();
      break;
    case 'face':
      style.setProperty(
        '--facing',
        message.deg === null ? null : `rotate(${message.deg}deg)`,
      );
      break;
    case 'move':
      shown?.move(message);
      break;
    case 'tile':
      shown?.tiles.supply(message.tile, message.url);
  }
});
