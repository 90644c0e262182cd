import type { LatLng } from '@park-guide/core';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Circle, Marker, type LatLng as Coordinate } from 'react-native-maps';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../components/common/Icon';
import { useCoarseAngle } from '../hooks/useCoarseAngle';
import type { MapSurfaceProps } from './map.types';
import {
  FACING_PATH,
  MARK_SIZES,
  VISITOR_LABEL,
  type MapColors,
  type MapDrawing,
  type MapMark,
} from './mapDrawing';
import { NativeCluster } from './mapNativeCluster';

export const toCoordinate = ({ lat, lng }: LatLng) => ({
  latitude: lat,
  longitude: lng,
});
export const fromCoordinate = ({ latitude, longitude }: Coordinate) => ({
  lat: latitude,
  lng: longitude,
});

// Apple Maps ignores `anchor` and centres the view, so every mark is drawn around its middle.
const MIDDLE = { x: 0.5, y: 0.5 };
const DRAWN_WITHIN_MS = 500;

interface MarkProps {
  mark: MapMark;
  colors: MapColors;
  onPress(): void;
}

export function NativeMark({ mark, colors, onPress }: MarkProps) {
  const onAndroid = Platform.OS === 'android';
  // While it tracks a marker's view, Android redraws it many times a second.
  const [drawing, setDrawing] = useState(onAndroid);
  useEffect(() => {
    if (drawing) {
      const timer = setTimeout(() => setDrawing(false), DRAWN_WITHIN_MS);
      return () => clearTimeout(timer);
    }
  }, [drawing]);

  const { face, label, selected } = mark;
  const paint = { backgroundColor: mark.color, borderColor: colors.outline };
  return (
    <Marker
      coordinate={toCoordinate(mark)}
      anchor={MIDDLE}
      zIndex={selected ? 3 : 2}
      tracksViewChanges={drawing}
      stopPropagation
      // TalkBack sees only a picture of the view, and reads the title.
      title={onAndroid ? label : undefined}
      onPress={onPress}
    >
      <View
        accessible
        role="button"
        aria-label={label}
        aria-selected={selected}
        onAccessibilityTap={onPress}
        collapsable={false}
        style={selected ? styles.raised : styles.target}
      >
        {typeof face === 'number' ? (
          <NativeCluster count={face} rim={mark.rim} colors={colors} />
        ) : (
          <View style={[styles.pin, selected && styles.drop, paint]}>
            <View style={selected && styles.upright}>
              <Icon name={face} size={selected ? 24 : 18} tone="onAccent" />
            </View>
          </View>
        )}
      </View>
    </Marker>
  );
}

interface VisitorProps extends Pick<MapSurfaceProps, 'facingDeg' | 'colors'> {
  visitor: NonNullable<MapDrawing['visitor']>;
}

export function NativeVisitor({ visitor, facingDeg, colors }: VisitorProps) {
  const deg = useCoarseAngle(facingDeg);
  const centre = toCoordinate(visitor);
  const paint = {
    backgroundColor: colors.visitor,
    borderColor: colors.outline,
  };
  return (
    <>
      <Circle
        center={centre}
        radius={visitor.accuracyM}
        fillColor={colors.accuracy}
        strokeColor={colors.accuracy}
      />
      <Marker coordinate={centre} anchor={MIDDLE} zIndex={1}>
        <View
          accessible
          role="img"
          aria-label={VISITOR_LABEL}
          collapsable={false}
          style={styles.facing}
        >
          {deg !== null && (
            <Svg width={facing} height={facing} style={StyleSheet.absoluteFill}>
              <Path
                d={FACING_PATH}
                fill={colors.visitor}
                opacity={0.35}
                transform={`rotate(${deg} ${facing / 2} ${facing / 2})`}
              />
            </Svg>
          )}
          <View style={[styles.visitor, paint]} />
        </View>
      </Marker>
    </>
  );
}

const { target, pin, selectedPin, outline, facing } = MARK_SIZES;
const square = (side: number) =>
  ({
    width: side,
    height: side,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;
const disc = (side: number) => ({
  ...square(side),
  borderRadius: side / 2,
  borderWidth: outline,
});

const styles = StyleSheet.create({
  target: square(target),
  pin: disc(pin),
  // The drop's tip, a corner turned downward, ends at the middle of this box.
  raised: {
    width: target,
    height: selectedPin * (1 + Math.SQRT2),
    alignItems: 'center',
  },
  drop: {
    ...disc(selectedPin),
    borderBottomRightRadius: outline,
    transform: [{ rotate: '45deg' }],
  },
  upright: { transform: [{ rotate: '-45deg' }] },
  facing: square(facing),
  visitor: disc(MARK_SIZES.visitor),
});
