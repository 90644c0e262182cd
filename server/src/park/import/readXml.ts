import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Bounds } from '@park-guide/core';
import { SaxesParser } from 'saxes';
import {
  UnusableExtract,
  type Findings,
  type OsmElement,
  type OsmNode,
} from './elements';
import { checkBytes } from './limits';

type Attributes = Record<string, string>;

/** Reads OSM XML as the website, Overpass, JOSM and osmium write it. */
export async function* readXml(file: string, gzipped: boolean): Findings {
  const parser = new SaxesParser();
  const found: (OsmElement | { type: 'bounds'; bounds: Bounds })[] = [];
  const open: string[] = [];
  let element: OsmElement | undefined;

  function numberIn(attributes: Attributes, name: string, most = Infinity) {
    const value = Number(attributes[name]?.trim() || NaN);
    if (!(Math.abs(value) <= most)) {
      throw new UnusableExtract(
        `has no usable ${name} on line ${parser.line}: "${(attributes[name] ?? '').slice(0, 40)}".`,
      );
    }
    return value;
  }

  const nodeIn = (attributes: Attributes, idName: string): OsmNode => ({
    type: 'node',
    id: numberIn(attributes, idName),
    lat: numberIn(attributes, 'lat', 90),
    lon: numberIn(attributes, 'lon', 180),
  });

  function begin(name: string, attributes: Attributes): OsmElement | undefined {
    if (attributes.action === 'delete' || attributes.visible === 'false') {
      return undefined;
    }
    switch (name) {
      case 'node':
        return nodeIn(attributes, 'id');
      case 'way':
        return { type: name, id: numberIn(attributes, 'id'), refs: [] };
      case 'relation':
        return { type: name, id: numberIn(attributes, 'id'), members: [] };
      case 'bounds': {
        const [west, south, east, north] = [
          'minlon',
          'minlat',
          'maxlon',
          'maxlat',
        ].map(side => numberIn(attributes, side, 180));
        found.push({ type: name, bounds: { west, south, east, north } });
      }
    }
  }

  function addTo(parent: OsmElement, name: string, attributes: Attributes) {
    if (name === 'tag') {
      (parent.tags ??= {})[attributes.k] = attributes.v;
    } else if (name === 'nd' && parent.type === 'way') {
      parent.refs.push(numberIn(attributes, 'ref'));
      if (attributes.lat) {
        found.push(nodeIn(attributes, 'ref'));
      }
    } else if (name === 'member' && parent.type === 'relation') {
      const { type, role } = attributes;
      parent.members.push({ type, role, ref: numberIn(attributes, 'ref') });
    }
  }

  parser.on('opentag', ({ name, attributes }) => {
    const depth = open.push(name);
    if (depth === 1 && name !== 'osm') {
      throw new UnusableExtract(
        `is not an OpenStreetMap extract: it starts with <${name.slice(0, 40)}>, not <osm>.`,
      );
    } else if (depth === 2) {
      element = begin(name, attributes);
    } else if (element) {
      addTo(element, name, attributes);
    }
  });
  parser.on('closetag', () => {
    open.pop();
    if (open.length === 1 && element) {
      found.push(element);
    }
  });
  // Overpass ends a download that it gave up on with a remark, and closes the file as if whole.
  parser.on('text', text => {
    if (open[1] === 'remark' && text.includes('error')) {
      throw new UnusableExtract(
        `is cut short. Its server said: ${text.trim().slice(0, 200)}`,
      );
    }
  });

  const stored = createReadStream(file);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let bytes = 0;
  for await (const chunk of gzipped
    ? pipeline(stored, createGunzip(), () => {})
    : stored) {
    checkBytes((bytes += chunk.length), 'xml');
    parser.write(decoder.decode(chunk, { stream: true }));
    yield found.splice(0);
  }
  parser.close();
}
