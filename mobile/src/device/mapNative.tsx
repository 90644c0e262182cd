import {
  boundsInView,
  zoomShowing,
  type MapSize,
  type Viewpoint,
} from '@park-guide/core';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { LocalTile, Polyline, type Region } from 'react-native-maps';
import { bundledPath } from './atlas';
import type { MapSurfaceProps } from './map.types';
import { MARK_SIZES } from './mapDrawing';
import {
  fromCoordinate,
  NativeMark,
  NativeVisitor,
  toCoordinate,
} from './mapNativeMarks';

const TILE_PX = 512;
const MOVE_MS = 300;

function toRegion(view: Viewpoint, size: MapSize): Region {
  const { west, south, east, north } = boundsInView(view, size);
  return {
    ...toCoordinate(view),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** react-native-maps with the bundled tiles in place of a base map. */
export function NativeMap({
  ref,
  atlas,
  scheme,
  colors,
  size,
  view,
  drawing: { marks, route, visitor },
  facingDeg,
  interactive,
  onEvent,
}: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const ready = useRef(false);
  const [initialRegion] = useState(() => toRegion(view, size));
  const line = useMemo(() => route.map(toCoordinate), [route]);
  const moveTo = (to: Viewpoint, animated: boolean) =>
    map.current?.animateToRegion(toRegion(to, size), animated ? MOVE_MS : 0);
  useImperativeHandle(ref, () => ({ moveTo }));

  // iOS counts zoom levels differently, and its tile overlay replaces the base map.
  const onAndroid = Platform.OS === 'android' && {
    mapType: 'none' as const,
    minZoomLevel: atlas.minZoom,
    maxZoomLevel: atlas.maxZoom,
  };

  return (
    <MapView
      ref={map}
      testID="native-map"
      style={StyleSheet.absoluteFill}
      {...onAndroid}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => {
        ready.current = true;
        moveTo(view, false);
      }}
      onRegionChangeComplete={region => {
        if (ready.current) {
          const zoom = zoomShowing(region.longitudeDelta, size.width);
          onEvent({ type: 'moved', view: { ...fromCoordinate(region), zoom } });
        }
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onEvent({ type: 'press' });
        }
      }}
      onLongPress={({ nativeEvent }) =>
        onEvent({
          type: 'longPress',
          place: fromCoordinate(nativeEvent.coordinate),
        })
      }
    >
      <LocalTile
        pathTemplate={bundledPath(`${scheme}/{z}/{x}/{y}.png`)}
        tileSize={TILE_PX}
        useAssets={Platform.OS === 'android'}
        zIndex={-1}
      />
      {line.length > 1 && (
        <>
          <Polyline
            coordinates={line}
            strokeColor={colors.routeCasing}
            strokeWidth={MARK_SIZES.route + 2 * MARK_SIZES.outline}
            zIndex={1}
          />
          <Polyline
            testID="route"
            coordinates={line}
            strokeColor={colors.route}
            strokeWidth={MARK_SIZES.route}
            zIndex={2}
          />
        </>
      )}
      {visitor && (
        <NativeVisitor
          visitor={visitor}
          facingDeg={facingDeg}
          colors={colors}
        />
      )}
      {marks.map(mark => (
        <NativeMark
          // Android keeps a picture of each marker, so a new look takes a new marker.
          key={[mark.id, mark.face, mark.color, mark.rim, mark.selected].join()}
          mark={mark}
          colors={colors}
          onPress={() => onEvent({ type: 'markPress', id: mark.id })}
        />
      ))}
    </MapView>
  );
}
