import {
  boundsInView,
  isInside,
  type AtlasManifest,
  type LatLng,
  type MapSize,
} from '@park-guide/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePosition } from '../../context/PositionContext';
import { useTheme } from '../../context/ThemeContext';
import { deepestZoom, MapSurface } from '../../device/map';
import type { MapEvent } from '../../device/mapDrawing';
import { useHeading } from '../../hooks/useHeading';
import { useIsShowing } from '../../hooks/useIsShowing';
import { mapColors } from '../../styles/mapColors';
import { clusterPins, markOf, type ClusteredMark, type Pin } from './clusters';
import { MapButtons, MapFoot, marginsOf } from './MapFurniture';
import { useViewpoint } from './useViewpoint';

export interface MapContents {
  pins: readonly Pin[];
  selectedId?: string | null;
  /** Null for a tap beside the pins. */
  onSelect?(id: string | null): void;
  route?: readonly LatLng[];
  onLongPress?(place: LatLng): void;
  /** A place to keep in view while no pin is selected. */
  centre?: LatLng;
  /** False makes it a picture, which a page can scroll past. */
  interactive?: boolean;
  /** Shown at the foot, with the selected pin and its route kept clear of it. */
  card?: ReactNode;
}

const NO_ROUTE: LatLng[] = [];

export function LiveMap({
  atlas,
  size,
  pins,
  selectedId,
  onSelect,
  route = NO_ROUTE,
  onLongPress,
  centre,
  interactive = true,
  card,
}: MapContents & { atlas: AtlasManifest; size: MapSize }) {
  const { scheme } = useTheme();
  const { fix } = usePosition();
  const visitor = fix && isInside(fix, atlas.bounds) ? fix : null;
  const turning = useIsShowing() && interactive && visitor !== null;
  const heading = useHeading(turning);
  const [footHeight, setFootHeight] = useState(0);

  const covered = useMemo(
    () => ({ ...atlas, maxZoom: deepestZoom(atlas) }),
    [atlas],
  );
  const selected = pins.find(pin => pin.id === selectedId);
  const viewpoint = useViewpoint({
    covered,
    size,
    margins: marginsOf(interactive, selected !== undefined, footHeight),
    pins,
    subject: selected ?? centre,
    route,
    visitor,
  });
  const { view, zoom } = viewpoint;

  const marksIn = useMemo(
    () =>
      clusterPins(
        pins.filter(pin => pin !== selected),
        covered,
      ),
    [pins, selected, covered],
  );
  const drawing = useMemo(() => {
    // A screen's worth on every side, so that a drag uncovers no bare map.
    const near = boundsInView(view, {
      width: size.width * 3,
      height: size.height * 3,
    });
    const marks: ClusteredMark[] = [
      ...marksIn(near, zoom),
      ...(selected ? [markOf(selected, true)] : []),
    ];
    return { marks, route, visitor: fix };
  }, [marksIn, view, zoom, size, selected, route, fix]);

  function handle(event: MapEvent) {
    switch (event.type) {
      case 'moved':
        return viewpoint.settle(event.view);
      case 'press':
        return onSelect?.(null);
      case 'longPress':
        viewpoint.release();
        return onLongPress?.(event.place);
      case 'markPress': {
        const opensAt = drawing.marks.find(
          mark => mark.id === event.id,
        )?.opensAt;
        viewpoint.release();
        return opensAt ? viewpoint.moveTo(opensAt) : onSelect?.(event.id);
      }
    }
  }

  return (
    <>
      <View
        aria-hidden={!interactive}
        style={[StyleSheet.absoluteFill, !interactive && styles.picture]}
      >
        <MapSurface
          ref={viewpoint.surface}
          atlas={atlas}
          scheme={scheme}
          colors={mapColors[scheme]}
          size={size}
          view={view}
          drawing={drawing}
          facingDeg={
            turning && heading.status === 'ready' ? heading.bearingDeg : null
          }
          interactive={interactive}
          onEvent={handle}
        />
      </View>
      {interactive && (
        <MapButtons
          {...viewpoint}
          range={covered}
          hasVisitor={visitor !== null}
        />
      )}
      <MapFoot onHeight={setFootHeight}>{card}</MapFoot>
    </>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
