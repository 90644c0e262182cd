import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Bounds } from '@park-guide/core';
import { codeOf } from '../../errors';
import {
  UnusableExtract,
  type Findings,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './elements';
import { checkBytes, LIMITS, tooLarge } from './limits';
import { readPbf } from './readPbf';
import { readXml } from './readXml';

export interface Extract {
  /** The area that the file says it covers. */
  bounds?: Bounds;
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: Map<number, OsmRelation>;
}

/** Goes by the first bytes, since downloads often come with no extension or the wrong one. */
async function openExtract(file: string): Promise<Findings> {
  const found = await stat(file);
  if (!found.isFile() || found.size === 0) {
    throw new UnusableExtract(found.isFile() ? 'is empty.' : 'is not a file.');
  }
  const head = await buffer(createReadStream(file, { end: 255 }));
  if (head.includes('OSMHeader')) {
    checkBytes(found.size, 'pbf');
    return readPbf(file);
  }
  checkBytes(found.size, 'xml');
  const gzipped = head[0] === 0x1f && head[1] === 0x8b;
  if (gzipped || head.toString().trimStart().startsWith('<')) {
    return readXml(file, gzipped);
  }
  throw new UnusableExtract(
    'is not an OpenStreetMap extract: expected .osm (UTF-8 XML), .osm.gz or .osm.pbf.',
  );
}

function faultOf(error: Error): string {
  if (error instanceof UnusableExtract) {
    return error.message;
  }
  switch (codeOf(error)) {
    case 'ENOENT':
      return 'does not exist.';
    case 'EACCES':
      return 'may not be read by this user.';
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return 'is not UTF-8 text, as OpenStreetMap XML must be.';
    default:
      return `is cut short or damaged (${error.message}). Download it again.`;
  }
}

// Overpass repeats an element without its tags when another refers to it.
function keep<T extends { id: number; tags?: object }>(
  kept: Map<number, T>,
  element: T,
) {
  if (element.tags || !kept.has(element.id)) {
    kept.set(element.id, element);
  }
}

// JOSM lists a box for each download that went into the file.
const cover = (a: Bounds, b: Bounds = a): Bounds => ({
  west: Math.min(a.west, b.west),
  south: Math.min(a.south, b.south),
  east: Math.max(a.east, b.east),
  north: Math.max(a.north, b.north),
});

export async function readExtract(file: string): Promise<Extract> {
  const extract: Extract = {
    nodes: new Map(),
    ways: new Map(),
    relations: new Map(),
  };
  const { nodes, ways, relations } = extract;
  try {
    for await (const batch of await openExtract(file)) {
      for (const found of batch) {
        if (found.type === 'node') {
          keep(nodes, found);
        } else if (found.type === 'way') {
          keep(ways, found);
        } else if (found.type === 'relation') {
          keep(relations, found);
        } else {
          extract.bounds = cover(found.bounds, extract.bounds);
        }
      }
      if (nodes.size + ways.size + relations.size > LIMITS.elements) {
        throw tooLarge(
          `${LIMITS.elements.toLocaleString('en')} nodes, ways and relations`,
        );
      }
    }
    if (nodes.size === 0) {
      throw new UnusableExtract('is empty: it holds no map data.');
    }
  } catch (cause) {
    throw new Error(`${file} ${faultOf(cause as Error)}`, { cause });
  }
  return extract;
}
