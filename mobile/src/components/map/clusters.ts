import {
  placeAt,
  type Bounds,
  type LatLng,
  type Viewpoint,
  type ZoomRange,
} from '@park-guide/core';
import Supercluster from 'supercluster';
import { MARK_SIZES, type MapMark } from '../../device/mapDrawing';
import { TARGET } from '../../styles/theme';
import type { IconName } from '../common';

export interface Pin extends LatLng {
  id: string;
  label: string;
  icon: IconName;
  color: string;
}

/** A cluster carries the view at which it comes apart. */
export type ClusteredMark = MapMark & { opensAt?: Viewpoint };

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
// On a sunflower spiral, neighbours are at least 1.6 steps apart.
const FAN_STEP_DP = TARGET / 1.6;

export const markOf = (
  { id, lat, lng, label, color, icon }: Pin,
  selected = false,
): MapMark => ({
  id,
  lat,
  lng,
  label,
  color,
  face: icon,
  selected,
});

const fanOut = (pins: Pin[], around: Viewpoint) =>
  pins.map((pin, n) => {
    const radiusDp = FAN_STEP_DP * Math.sqrt(n + 0.5);
    const turn = n * GOLDEN_ANGLE;
    return {
      ...markOf(pin),
      ...placeAt(around, radiusDp * Math.cos(turn), radiusDp * Math.sin(turn)),
    };
  });

/**
 * Returns the marks for an area at a whole zoom. At the deepest zoom, pins that
 * still cover each other are fanned out, so that every pin can be reached.
 */
export function clusterPins(
  pins: readonly Pin[],
  { minZoom, maxZoom }: ZoomRange,
) {
  const index = new Supercluster<{ pin: Pin }, { colors: string[] }>({
    minZoom,
    maxZoom: maxZoom + 1,
    extent: 256,
    radius: MARK_SIZES.cluster,
    map: ({ pin }) => ({ colors: [pin.color] }),
    reduce(cluster, { colors }) {
      cluster.colors = [...new Set([...cluster.colors, ...colors])].sort();
    },
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return ({ west, south, east, north }: Bounds, zoom: number) => {
    const deepest = zoom >= maxZoom;
    return index
      .getClusters([west, south, east, north], deepest ? maxZoom + 1 : zoom)
      .flatMap(({ properties, geometry }): ClusteredMark[] => {
        if (!('cluster' in properties)) {
          return [markOf(properties.pin)];
        }
        const { cluster_id: id, point_count: count, colors } = properties;
        const [lng, lat] = geometry.coordinates;
        if (deepest) {
          const covered = index
            .getLeaves(id, Infinity)
            .map(leaf => leaf.properties.pin);
          return fanOut(covered, { lat, lng, zoom });
        }
        const opensAt = {
          lat,
          lng,
          zoom: Math.min(maxZoom, index.getClusterExpansionZoom(id)),
        };
        const label = `${count} places, zoom in`;
        return [
          {
            id: `${lat} ${lng}`,
            lat,
            lng,
            label,
            color: colors[0],
            rim: colors,
            face: count,
            selected: false,
            opensAt,
          },
        ];
      });
  };
}
