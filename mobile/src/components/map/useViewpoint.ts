import {
  boundsInView,
  isInside,
  isSameView,
  nearestCovered,
  overview,
  slidInside,
  viewShowing,
  type Bounds,
  type LatLng,
  type MapMargins,
  type MapSize,
  type Viewpoint,
  type ZoomRange,
} from '@park-guide/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapSurfaceHandle } from '../../device/map.types';

const STREET_ZOOM = 16;

interface Framing {
  covered: ZoomRange & { bounds: Bounds };
  size: MapSize;
  /** What the buttons and the card hide. */
  margins: MapMargins;
  pins: readonly LatLng[];
  /** Brought into view when it changes, with the way to it. */
  subject: LatLng | undefined;
  route: readonly LatLng[];
  /** Null unless the visitor is on the map. */
  visitor: LatLng | null;
}

function contentsOf({ pins, covered: { bounds } }: Framing) {
  const inPark = pins.filter(pin => isInside(pin, bounds));
  const corners = [
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
  ];
  return (
    [inPark, pins.slice(0, 1)].find(points => points.length > 0) ?? corners
  );
}

/** Where the map looks. It frames its contents until someone handles it, and then moves only when it must. */
export function useViewpoint(framing: Framing) {
  const { covered, size, margins, pins, subject, route, visitor } = framing;
  const focus = subject && [subject, ...route];
  const frame = (points: readonly LatLng[], closest = STREET_ZOOM) =>
    viewShowing(points, size, margins, {
      ...covered,
      maxZoom: Math.min(closest, covered.maxZoom),
    });
  const whole = () =>
    slidInside(
      overview(contentsOf(framing), visitor, frame),
      size,
      covered.bounds,
    );
  const opening = () => (focus ? frame(focus) : whole());

  const surface = useRef<MapSurfaceHandle>(null);
  const [view, setView] = useState(opening);
  const [mode, setMode] = useState<'framed' | 'free' | 'following'>('framed');
  const reducedMotion = useReducedMotion();
  const zoom = Math.round(view.zoom);

  function moveTo(next: Viewpoint, animated = !reducedMotion) {
    setView(next);
    surface.current?.moveTo(next, animated);
  }

  const reveal = useEffectEvent(() => {
    const clear = boundsInView(view, size, margins);
    if (mode === 'framed') {
      moveTo(opening(), false);
    } else if (focus?.some(point => !isInside(point, clear))) {
      setMode('free');
      moveTo(frame(focus, zoom));
    }
  });
  // Lists arrive one by one, and each is framed; a filter moves nothing.
  const [mostPins, setMostPins] = useState(pins.length);
  if (pins.length > mostPins) {
    setMostPins(pins.length);
  }
  const hasRoute = route.length > 0;
  const hasVisitor = visitor !== null;
  useEffect(() => {
    reveal();
  }, [
    subject?.lat,
    subject?.lng,
    hasRoute,
    hasVisitor,
    mostPins,
    size.width,
    size.height,
    margins.bottom,
  ]);

  const follow = useEffectEvent(({ lat, lng }: LatLng) =>
    moveTo({ lat, lng, zoom: view.zoom }),
  );
  useEffect(() => {
    if (mode === 'following' && visitor) {
      follow(visitor);
    }
  }, [mode, visitor]);

  return {
    surface,
    view,
    zoom,
    following: mode === 'following',
    moveTo,
    release: () => setMode('free'),
    zoomBy(steps: number) {
      setMode(mode === 'framed' ? 'free' : mode);
      moveTo({ ...view, zoom: zoom + steps });
    },
    recentre() {
      setMode(visitor ? 'following' : 'free');
      moveTo(
        visitor
          ? nearestCovered(
              { ...visitor, zoom: Math.max(zoom, STREET_ZOOM) },
              covered,
            )
          : whole(),
      );
    },
    /** The surface has come to rest. Off the tiles, with no pin in sight, it springs back. */
    settle(at: Viewpoint) {
      if (isSameView(at, view)) {
        return;
      }
      const inSight = boundsInView(at, size);
      const nearest = nearestCovered(at, covered);
      const allowed = pins.some(pin => isInside(pin, inSight))
        ? { ...at, zoom: nearest.zoom }
        : nearest;
      setMode('free');
      if (isSameView(at, allowed)) {
        setView(at);
      } else {
        moveTo(allowed);
      }
    },
  };
}
