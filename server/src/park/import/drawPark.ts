import path from 'node:path';
import * as z from 'zod';
import type { OnProgress } from '../atlas';
import { closed } from '../features';
import { readJsonFile, readParkFile } from '../folder';
import { replaceEntries } from '../replaceEntries';
import { curve } from './curve';
import { checkArea } from './limits';
import { writeMap } from './writeMap';

const degrees = (most: number) =>
  z
    .number()
    .refine(
      deg => Math.abs(deg) <= most,
      'must be in degrees (WGS 84), longitude first',
    );
const point = z
  .tuple([degrees(180), degrees(90)], z.number())
  .transform(([lng, lat]) => [lng, lat]);
const line = z.array(point).min(2, 'must have at least 2 points');
const polygon = z
  .array(z.array(point).min(4, 'must have at least 4 points').transform(closed))
  .min(1);
const shape = <Type extends string, Points extends z.ZodType>(
  type: Type,
  coordinates: Points,
) => z.object({ type: z.literal(type), coordinates });

const drawing = z.object({
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.discriminatedUnion('type', [
        shape('Point', point),
        shape('MultiPoint', z.array(point).min(1)),
        shape('LineString', line),
        shape('MultiLineString', z.array(line).min(1)),
        shape('Polygon', polygon),
        shape('MultiPolygon', z.array(polygon).min(1)),
      ]),
    }),
    'must be a list, as in a GeoJSON FeatureCollection',
  ),
});

// A GIS gives every feature every column, with null or nothing where it does not apply.
const toTags = (properties: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(properties)
      .filter(([, value]) => value !== null && value !== '')
      .map(([key, value]) => [
        key,
        typeof value === 'boolean' ? (value ? 'yes' : 'no') : String(value),
      ]),
  );

/** Remakes a park folder's tiles and footpaths from its own `drawing.geojson`. */
export async function drawPark(dir: string, onProgress: OnProgress = () => {}) {
  const { bounds } = await readParkFile(dir);
  checkArea(bounds, 'Change the bounds in park.json.');
  const drawn = await readJsonFile(path.join(dir, 'drawing.geojson'), drawing);
  const features = drawn.features.map(({ properties, geometry }) => {
    const tags = toTags(properties ?? {});
    return {
      tags,
      geometry: tags.curved === 'yes' ? curve(geometry) : geometry,
    };
  });
  await replaceEntries(dir, scratch =>
    writeMap(scratch, features, bounds, onProgress),
  );
}
