import type { AtlasManifest, MapSize, Viewpoint } from '@park-guide/core';
import type { Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { MapScheme } from './atlas.types';
import type { MapColors, MapDrawing, MapEvent } from './mapDrawing';

export interface MapSurfaceHandle {
  moveTo(view: Viewpoint, animated: boolean): void;
}

/** A surface draws and reports. What to draw, and where to look, is `PinMap`'s. */
export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  atlas: AtlasManifest;
  scheme: MapScheme;
  colors: MapColors;
  size: MapSize;
  /** Read when the surface starts, or starts again. */
  view: Viewpoint;
  drawing: MapDrawing;
  facingDeg: SharedValue<number> | null;
  interactive: boolean;
  onEvent(event: MapEvent): void;
}
