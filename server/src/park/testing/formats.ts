import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

const escaped = value =>
  String(value).replace(/[<>&"\n]/g, mark => `&#${mark.charCodeAt(0)};`);

const element = (name, attributes, children = []) =>
  `<${name}${Object.keys(attributes)
    .map(key => ` ${key}="${escaped(attributes[key])}"`)
    .join('')}>${children.join('')}</${name}>\n`;

export function toXml({ bounds, nodes, ways, relations }) {
  const withTags = ({ type, id, tags }, attributes, children = []) =>
    element(type, { id, ...attributes }, [
      ...children,
      ...Object.entries(tags).map(([k, v]) => element('tag', { k, v })),
    ]);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${element(
    'osm',
    { version: 0.6 },
    [
      bounds &&
        element('bounds', {
          minlon: bounds.west,
          minlat: bounds.south,
          maxlon: bounds.east,
          maxlat: bounds.north,
        }),
      ...[...nodes.values()].map(node =>
        withTags(node, { lat: node.lat, lon: node.lng }),
      ),
      ...ways.map(way =>
        withTags(
          way,
          {},
          way.refs.map(ref => element('nd', { ref })),
        ),
      ),
      ...relations.map(relation =>
        withTags(
          relation,
          {},
          relation.members.map(member => element('member', member)),
        ),
      ),
    ],
  )}`;
}

/** A Protocol Buffers message, from `[field number, writer, value]` rows. */
function message(...fields) {
  const pbf = new PbfWriter();
  fields.forEach(([number, kind, value]) => pbf[`write${kind}`](number, value));
  return pbf.finish();
}

function block(type, content) {
  const blob = message(
    [2, 'VarintField', content.length],
    [3, 'BytesField', deflateSync(content)],
  );
  const header = message(
    [1, 'StringField', type],
    [3, 'VarintField', blob.length],
  );
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

const deltas = values => values.map((value, n) => value - (values[n - 1] ?? 0));

/** The header, node, way and relation blocks of an `.osm.pbf`. */
export function toPbfBlocks({ bounds, nodes, ways, relations }) {
  const strings = [''];
  const indexOf = text => strings.push(text) - 1;
  const common = ({ id, tags }, idKind = 'VarintField') => [
    [1, idKind, id],
    [2, 'PackedVarint', Object.keys(tags).map(indexOf)],
    [3, 'PackedVarint', Object.values(tags).map(indexOf)],
  ];
  const groups = {
    1: [...nodes.values()].map(node =>
      message(
        ...common(node, 'SVarintField'),
        [8, 'SVarintField', Math.round(node.lat * 1e7)],
        [9, 'SVarintField', Math.round(node.lng * 1e7)],
      ),
    ),
    3: ways.map(way =>
      message(...common(way), [8, 'PackedSVarint', deltas(way.refs)]),
    ),
    4: relations.map(({ members, ...relation }) =>
      message(
        ...common(relation),
        [8, 'PackedVarint', members.map(({ role }) => indexOf(role))],
        [9, 'PackedSVarint', deltas(members.map(({ ref }) => ref))],
        [
          10,
          'PackedVarint',
          members.map(({ type }) => ['node', 'way'].indexOf(type)),
        ],
      ),
    ),
  };
  const table = message(...strings.map(text => [1, 'StringField', text]));
  const box = message(
    ...['west', 'east', 'north', 'south'].map((side, n) => [
      n + 1,
      'SVarintField',
      Math.round(bounds[side] * 1e9),
    ]),
  );
  return [
    block(
      'OSMHeader',
      message([1, 'BytesField', box], [4, 'StringField', 'OsmSchema-V0.6']),
    ),
    ...Object.entries(groups).map(([number, elements]) =>
      block(
        'OSMData',
        message(
          [1, 'BytesField', table],
          [
            2,
            'BytesField',
            message(
              ...elements.map(bytes => [Number(number), 'BytesField', bytes]),
            ),
          ],
        ),
      ),
    ),
  ];
}

export const toPbf = town => Buffer.concat(toPbfBlocks(town));
