import { randomInt, randomUUID } from 'node:crypto';
import {
  InvalidInput,
  MARKER_ALPHABET,
  MARKER_LENGTH,
  RESOURCES,
  resources,
} from '@park-guide/core';

export class Refusal extends Error {
  status;

  constructor(status, detail) {
    super(detail);
    this.status = status;
  }
}

export const newCode = () =>
  Array.from(
    { length: MARKER_LENGTH },
    () => MARKER_ALPHABET[randomInt(MARKER_ALPHABET.length)],
  ).join('');

const parents = {
  postId: 'posts',
  exhibitionId: 'exhibitions',
  buildingId: 'buildings',
};

const servedValues = {
  posts: () => ({ markerCode: newCode(), markerDesign: 'classic' }),
  facilities: () => ({ source: 'manual' }),
  media: (id, { kind = 'image' }) => ({
    kind,
    url: `/files/${id}.${{ image: 'jpg', video: 'mp4', model: 'glb' }[kind]}`,
    thumbUrl: `/files/${id}-thumb.jpg`,
    postId: null,
    exhibitionId: null,
    width: 1200,
    height: 800,
    durationSec: kind === 'video' ? 5 : null,
  }),
};

/** The tables, with the rules that the real database holds as constraints. */
export function createContent() {
  const tables = Object.fromEntries(
    RESOURCES.map(resource => [resource, new Map()]),
  );
  const all = resource => [...tables[resource].values()];
  let writes = 0;

  const isVisible = row =>
    row.published &&
    Object.entries(parents).every(
      ([field, table]) =>
        !row[field] || isVisible(tables[table].get(row[field])),
    );

  function check(resource, row) {
    const invalid = (field, message) => new InvalidInput([{ field, message }]);
    for (const [field, table] of Object.entries(parents)) {
      if (row[field] && !tables[table].has(row[field])) {
        throw invalid(field, 'does not exist');
      }
    }
    if (
      resource === 'performances' &&
      Date.parse(row.endsAt) <= Date.parse(row.startsAt)
    ) {
      throw invalid('endsAt', 'must be later than the start');
    }
    if (
      resource === 'shops' &&
      !tables.buildings.get(row.buildingId).floors.includes(row.floor)
    ) {
      throw invalid('floor', "must be one of the building's floors");
    }
    if (
      resource === 'buildings' &&
      all('shops').some(
        shop => shop.buildingId === row.id && !row.floors.includes(shop.floor),
      )
    ) {
      throw new Refusal(409, 'A floor that has shops cannot be removed.');
    }
  }

  function put(resource, values) {
    const row = {
      ...values,
      updatedAt: new Date(Date.UTC(2027, 0, 1) + ++writes).toISOString(),
    };
    check(resource, row);
    tables[resource].set(row.id, row);
    return row;
  }

  function find(resource, id) {
    if (!tables[resource].has(id)) {
      throw new Refusal(404, 'No such record.');
    }
    return tables[resource].get(id);
  }

  return {
    all,
    visible: resource => all(resource).filter(isVisible),
    create(resource, values) {
      const id = values.id ?? randomUUID();
      const order = resource === 'media' && { sortOrder: tables.media.size };
      return put(resource, {
        ...resources[resource].defaults,
        ...servedValues[resource]?.(id, values),
        ...order,
        ...values,
        id,
      });
    },
    update(resource, id, { updatedAt, ...changes }) {
      const row = find(resource, id);
      if (updatedAt && updatedAt !== row.updatedAt) {
        throw new Refusal(
          409,
          'Someone else has changed this record since you opened it.',
        );
      }
      return put(resource, { ...row, ...changes });
    },
    remove(resource, id) {
      find(resource, id);
      if (all('ar-games').some(game => game.modelMediaId === id)) {
        throw new Refusal(409, 'A model that a game uses cannot be removed.');
      }
      for (const table of Object.values(tables)) {
        for (const row of table.values()) {
          if (
            row.id === id ||
            Object.keys(parents).some(field => row[field] === id)
          ) {
            table.delete(row.id);
          }
          for (const field of ['coverMediaId', 'photoFrameMediaId'].filter(
            name => row[name] === id,
          )) {
            row[field] = null;
          }
        }
      }
    },
  };
}
