import { randomUUID } from 'node:crypto';
import type { ParkFile, RecordOf, Resource } from '@park-guide/core';
import type { Database } from '../db/database';
import { insertRecord } from '../db/records';

export const TEST_PARK: ParkFile = {
  name: 'Test Lake',
  centre: { lat: 60.18, lng: 24.93 },
  bounds: { west: 24.9, south: 60.16, east: 24.96, north: 60.2 },
  timeZone: 'Europe/Helsinki',
  holidays: ['2027-12-06'],
};

const place = TEST_PARK.centre;

/** Makes valid, published records, with whatever parents they need. */
export function examples(db: Database) {
  const idOfNew = async (resource: Resource, given = {}): Promise<string> =>
    (await create(resource, given)).id;

  const required = {
    posts: async () => ({ title: 'Fish steps', section: 'ecology', ...place }),
    exhibitions: async () => ({ name: 'City Archive', ...place }),
    facilities: async () => ({ kind: 'toilet', name: 'Kiosk', ...place }),
    buildings: async () => ({ name: 'Arcade', floors: ['B1', '1F'], ...place }),
    'smart-items': async () => ({ category: 'safety', title: 'Thin ice' }),
    performances: async () => ({
      venue: 'floating_stage',
      title: 'Evening brass',
      startsAt: '2027-06-25T16:00:00.000Z',
      endsAt: '2027-06-25T17:00:00.000Z',
    }),
    shops: async given => ({
      buildingId: given.buildingId ?? (await idOfNew('buildings')),
      floor: '1F',
      name: 'Bakery',
    }),
    media: async given => ({
      postId: given.exhibitionId
        ? null
        : (given.postId ?? (await idOfNew('posts'))),
      kind: 'image',
      url: `/files/${randomUUID()}.jpg`,
      thumbUrl: `/files/${randomUUID()}.jpg`,
      width: 4,
      height: 3,
    }),
    'ar-games': async given => {
      const postId = given.postId ?? (await idOfNew('posts'));
      const modelMediaId =
        given.modelMediaId ??
        (await idOfNew('media', { postId, kind: 'model' }));
      return { postId, modelMediaId, targetCount: 5 };
    },
  };

  /** The fields of a record that is not saved yet. */
  const fields = async (resource: Resource, given = {}) => ({
    ...(await required[resource](given)),
    published: true,
    ...given,
  });

  /** A media row made here has no files. */
  async function create<R extends Resource>(resource: R, given = {}) {
    const record = (await fields(resource, given)) as Partial<RecordOf<R>>;
    return db.transaction('editor', sql => insertRecord(sql, resource, record));
  }

  return { fields, create };
}
