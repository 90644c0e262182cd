import type { Resource } from '@park-guide/core';

/** What the screens call one record and several. */
export const nouns: Record<Resource, { one: string; many: string }> = {
  posts: { one: 'post', many: 'posts' },
  media: { one: 'file', many: 'media' },
  'ar-games': { one: 'AR game', many: 'AR games' },
  facilities: { one: 'facility', many: 'facilities' },
  buildings: { one: 'building', many: 'buildings' },
  shops: { one: 'shop', many: 'shops' },
  exhibitions: { one: 'exhibition', many: 'exhibitions' },
  performances: { one: 'performance', many: 'performances' },
  'smart-items': { one: 'smart service', many: 'smart services' },
};
