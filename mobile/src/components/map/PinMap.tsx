import type { AtlasManifest } from '@park-guide/core';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { useAtlas } from '../../lib/atlas';
import { usePark } from '../../lib/park';
import { mapColors } from '../../styles/mapColors';
import { LiveMap, type MapContents } from './LiveMap';

export type { Pin } from './clusters';

const NO_TILES = { version: '', minZoom: 13, maxZoom: 18, tiles: [] };

/** The app's one map. Give it a height, or `flex: 1`. */
export function PinMap({
  style,
  ...contents
}: MapContents & { style?: StyleProp<ViewStyle> }) {
  const [size, onLayout] = useLayout();
  const { land } = mapColors[useTheme().scheme];
  const { data, errorUpdateCount } = useAtlas();
  const bounds = usePark()?.bounds;
  // A browser that lost its signal before it had the tiles still shows the pins.
  const blank = useMemo(
    (): AtlasManifest | undefined => bounds && { ...NO_TILES, bounds },
    [bounds],
  );
  const atlas = data ?? (errorUpdateCount > 0 && blank);

  return (
    <View
      onLayout={onLayout}
      style={[styles.frame, { backgroundColor: land }, style]}
    >
      {atlas && <LiveMap atlas={atlas} size={size} {...contents} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
