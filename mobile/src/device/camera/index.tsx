import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsShowing } from '../../hooks/useIsShowing';
import { useLayout } from '../../hooks/useLayout';
import type { CameraProps } from './types';
import { useCameraTurn } from './useCameraTurn';
import { Viewfinder } from './Viewfinder';

export type { SeenCode } from '@park-guide/core';
export type { CameraHandle } from './types';

/** The rear camera, cropped to fill. Render it only once the camera is allowed. */
export function CameraView({
  style = StyleSheet.absoluteFill,
  ...camera
}: CameraProps & { style?: StyleProp<ViewStyle> }) {
  const [view, onLayout] = useLayout();
  const running = useCameraTurn(useIsShowing());
  return (
    <View style={style} onLayout={onLayout}>
      {running && <Viewfinder view={view} {...camera} />}
    </View>
  );
}
