import type { AtlasManifest } from '@park-guide/core';
import { Platform } from 'react-native';
import { settings } from '../config/settings';
import type { MapSurfaceProps } from './map.types';
import { NativeMap } from './mapNative';
import { PageMap } from './mapPage';

/** MapKit asks dense screens for a level more, and `LocalTile` cannot enlarge one. */
export const deepestZoom = (atlas: AtlasManifest) =>
  Platform.OS === 'ios'
    ? Math.max(atlas.minZoom, atlas.maxZoom - 1)
    : atlas.maxZoom;

export function MapSurface(props: MapSurfaceProps) {
  // On Android react-native-maps is Google's map, which crashes without a key.
  if (Platform.OS === 'android' && !settings.hasGoogleMapsKey) {
    return <PageMap {...props} />;
  }
  // iOS would lay the other theme's tiles over the route, so the map starts anew.
  return <NativeMap key={props.scheme} {...props} />;
}
