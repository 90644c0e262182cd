// What the app and both map surfaces say to each other. The Leaflet page bundles this file.
import type { AtlasManifest, LatLng, Viewpoint } from '@park-guide/core';
import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';

export interface MapMark extends LatLng {
  id: string;
  label: string;
  color: string;
  /** A pin's icon, or how many pins a cluster holds. */
  face: MaterialIconsIconName | number;
  /** The colours of a cluster's pins, which share its rim equally. */
  rim?: string[];
  selected: boolean;
}

export interface MapDrawing {
  marks: MapMark[];
  route: readonly LatLng[];
  visitor: (LatLng & { accuracyM: number }) | null;
}

export type MapColors = Record<
  | 'land'
  | 'outline'
  | 'onPin'
  | 'onCluster'
  | 'route'
  | 'routeCasing'
  | 'visitor'
  | 'accuracy',
  string
>;

export type MapEvent =
  | { type: 'moved'; view: Viewpoint }
  | { type: 'markPress'; id: string }
  | { type: 'press' }
  | { type: 'longPress'; place: LatLng };

export type ToMapPage =
  | {
      type: 'start';
      atlas: AtlasManifest;
      colors: MapColors;
      view: Viewpoint;
      interactive: boolean;
    }
  | { type: 'draw'; drawing: MapDrawing }
  | { type: 'face'; deg: number | null }
  | { type: 'move'; view: Viewpoint; animated: boolean }
  | { type: 'tile'; tile: string; url: string };

export type FromMapPage = MapEvent | { type: 'needTile'; tile: string };

/** In dp. */
export const MARK_SIZES = {
  target: 48,
  pin: 34,
  cluster: 38,
  rim: 6,
  selectedPin: 46,
  outline: 2,
  visitor: 20,
  facing: 72,
  route: 5,
} as const;

/** The visitor's beam, pointing north in a box of `MARK_SIZES.facing`. */
export const FACING_PATH = 'M36 36 18 4.8A36 36 0 0 1 54 4.8Z';
export const VISITOR_LABEL = 'Your position';
