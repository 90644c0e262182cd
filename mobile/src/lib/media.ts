import type { Media } from '@park-guide/core';
import { useList } from './lists';

interface Owner {
  id: string;
  coverMediaId?: string | null;
  photoFrameMediaId?: string | null;
}

const NONE: readonly Media[] = [];

export function indexMedia(rows: readonly Media[]) {
  const ids = new Map(rows.map(media => [media.id, media]));
  const owners = new Map<string | null, Media[]>();
  for (const media of [...rows].sort((a, b) => a.sortOrder - b.sortOrder)) {
    const owner = media.postId ?? media.exhibitionId;
    owners.set(owner, [...(owners.get(owner) ?? []), media]);
  }

  const byId = (id: string | null | undefined) =>
    id ? ids.get(id) : undefined;
  const of = (ownerId: string) => owners.get(ownerId) ?? NONE;
  const picturesOf = (owner: Owner) =>
    of(owner.id).filter(
      ({ id, kind }) => kind === 'image' && id !== owner.photoFrameMediaId,
    );
  const coverOf = (owner: Owner): Media | undefined =>
    byId(owner.coverMediaId) ?? picturesOf(owner)[0];
  return { byId, of, picturesOf, coverOf };
}

const indexes = new WeakMap<readonly Media[], ReturnType<typeof indexMedia>>();

/** The published media by id and by owner, indexed once for all who ask. */
export function useMediaIndex() {
  const { rows } = useList('media');
  const index = indexes.get(rows) ?? indexMedia(rows);
  indexes.set(rows, index);
  return index;
}
