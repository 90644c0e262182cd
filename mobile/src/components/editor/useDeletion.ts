import { countOf, type Resource } from '@park-guide/core';
import { nouns } from '../../config/nouns';
import { announceFailure } from '../../lib/failures';
import type { List } from '../../lib/lists';
import { askFirst, toast } from '../../lib/prompts';
import { deleteRecord, useDrafts } from '../../lib/writes';

/** Gives a function that asks, saying what goes with the record, and tells whether it was deleted. */
export function useDeletion(resource: Resource) {
  const posts = useDrafts('posts');
  const media = useDrafts('media');
  const games = useDrafts('ar-games');
  const shops = useDrafts('shops');

  function consequencesOf(id: string) {
    function its<T>(
      { resource: child, rows, state }: List<T>,
      parentKey: keyof T,
    ) {
      const { one, many } =
        child === 'media'
          ? { one: 'media file', many: 'media files' }
          : nouns[child];
      const count = rows.filter(row => row[parentKey] === id).length;
      return state === 'ready'
        ? count > 0 && `its ${countOf(count, one, many)}`
        : `any ${many} that it has`;
    }
    const children: Partial<Record<Resource, (string | false)[]>> = {
      posts: [its(media, 'postId'), its(games, 'postId')],
      exhibitions: [its(media, 'exhibitionId')],
      buildings: [its(shops, 'buildingId')],
    };
    const lost = children[resource]?.filter(Boolean).join(' and ');
    return [
      lost && `This also deletes ${lost}.`,
      resource === 'posts' && 'Its printed markers will stop working.',
      posts.rows.some(post => post.photoFrameMediaId === id) &&
        'Its post will no longer be a photo zone.',
      "This can't be undone.",
    ];
  }

  return async (id: string): Promise<boolean> => {
    const confirmed = await askFirst({
      title: `Delete this ${nouns[resource].one}?`,
      message: consequencesOf(id).filter(Boolean).join(' '),
      action: 'Delete',
      destructive: true,
    });
    try {
      if (confirmed) {
        await deleteRecord(resource, id);
        toast('Deleted');
      }
      return confirmed;
    } catch (error) {
      announceFailure(error as Error);
      return false;
    }
  };
}
