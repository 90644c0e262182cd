import { readFileSync } from 'node:fs';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { Path2D } from '@napi-rs/canvas';
import { PbfReader } from 'pbf';
import {
  BLEED_DP,
  frameOf,
  metresPerDp,
  TILE_DP,
  tilesOver,
  type Frame,
  type Point,
  type Tile,
} from '../tiles/grid';
import type { AreaKind, LineKind } from '../tiles/kinds';
import type { Layers } from '../tiles/layers';
import type { NameSpot } from '../tiles/names';
import { OVERZOOM, vectorName, type TileSet } from '../tiles/tileSet';
import { reachOf } from './boxes';
import type { Label } from './placeLabels';

export const PIXELS_PER_DP = 2;

/** One vector tile, scaled for one zoom. It is drawn whole and then cut into images. */
export interface Sheet {
  metresPerDp: number;
  sideDp: number;
  /** The sheet's top left corner in the world, from which all else is measured. */
  origin: Point;
  /** The edge of the map. */
  frame: Frame;
  areas: { kind: AreaKind; shape: Path2D }[];
  lines: { kind: LineKind; bridge: boolean; shape: Path2D }[];
  trees: Point[];
  labels: Label[];
}

function openTile({ dir }: TileSet, tile: Tile, zoom: number) {
  const bytes = readFileSync(path.join(dir, vectorName(tile)));
  const { layers } = new VectorTile(new PbfReader(bytes));
  const sideDp = TILE_DP * 2 ** (zoom - tile.z);

  function read<Fields>(name: keyof Layers) {
    return Array.from({ length: layers[name]?.length ?? 0 }, (_, at) => {
      const feature = layers[name].feature(at);
      const scale = sideDp / feature.extent;
      return {
        fields: feature.properties as Fields,
        parts: feature
          .loadGeometry()
          .map(part =>
            part.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
          ),
      };
    });
  }
  return { sideDp, origin: { x: tile.x * sideDp, y: tile.y * sideDp }, read };
}

const withShape = <Fields>({
  fields,
  parts,
}: {
  fields: Fields;
  parts: Point[][];
}) => ({
  ...fields,
  shape: new Path2D(
    parts
      .map(part => `M${part.map(({ x, y }) => `${x} ${y}`).join('L')}`)
      .join(''),
  ),
});

/** The vector tiles from which a zoom is drawn. */
export const sourcesOf = ({ bounds, maxZoom }: TileSet, zoom: number) =>
  tilesOver(bounds, Math.min(zoom, maxZoom - OVERZOOM));

export function readSheet(
  tileSet: TileSet,
  tile: Tile,
  zoom: number,
  labels: Label[],
): Sheet {
  const { sideDp, origin, read } = openTile(tileSet, tile, zoom);
  const { left, top, right, bottom } = frameOf(tileSet.bounds, zoom);
  const touches = (from: number, reachDp: number) =>
    Math.abs(from - sideDp / 2) < sideDp / 2 + reachDp + BLEED_DP;
  return {
    metresPerDp: metresPerDp(tileSet.bounds, zoom),
    sideDp,
    origin,
    frame: {
      left: left - origin.x,
      top: top - origin.y,
      right: right - origin.x,
      bottom: bottom - origin.y,
    },
    areas: read<{ kind: AreaKind }>('areas').map(withShape),
    lines: read<{ kind: LineKind; bridge: boolean }>('lines').map(withShape),
    trees: read('trees').flatMap(({ parts }) => parts.flat()),
    labels: labels
      .map(label => ({
        ...label,
        x: label.x - origin.x,
        y: label.y - origin.y,
      }))
      .filter(
        label =>
          touches(label.x, reachOf(label, 0)) &&
          touches(label.y, reachOf(label, Math.PI / 2)),
      ),
  };
}

/** Every name of the map, once, at its place in the world at zoom 0. */
export function readNames(tileSet: TileSet): (NameSpot & Point)[] {
  return sourcesOf(tileSet, tileSet.maxZoom).flatMap(tile => {
    const { sideDp, origin, read } = openTile(tileSet, tile, 0);
    return read<NameSpot>('names').flatMap(({ fields, parts: [[{ x, y }]] }) =>
      Math.min(x, y) >= 0 && Math.max(x, y) < sideDp
        ? [{ ...fields, x: origin.x + x, y: origin.y + y }]
        : [],
    );
  });
}
