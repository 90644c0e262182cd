import { compareNames, matchesSearch, type Resource } from '@park-guide/core';
import { useMemo } from 'react';
import { indexMedia } from '../../lib/media';
import { usePark } from '../../lib/park';
import { useDrafts } from '../../lib/writes';
import { summarise, type Summary } from './summaries';

/** A resource's records, drafts included, as the editor's lists show them. */
export function useSummaries(resource: Resource) {
  const list = useDrafts(resource);
  const posts = useDrafts('posts').rows;
  const exhibitions = useDrafts('exhibitions').rows;
  const buildings = useDrafts('buildings').rows;
  const media = useDraftMedia();
  const offsets = usePark()?.offsets;

  const summaries = useMemo(() => {
    const named = [
      ...posts.map(({ id, title, published }) => ({
        id,
        name: title,
        published,
      })),
      ...exhibitions,
      ...buildings,
    ];
    const parents = new Map(named.map(parent => [parent.id, parent]));
    return list.rows.map(record =>
      summarise(resource, record, { parents, media, offsets }),
    );
  }, [resource, list.rows, posts, exhibitions, buildings, media, offsets]);
  return { list, summaries };
}

export function useDraftMedia() {
  const { rows } = useDrafts('media');
  return useMemo(() => indexMedia(rows), [rows]);
}

export const matching = (summaries: readonly Summary[], search: string) =>
  search.trim()
    ? summaries.filter(({ title, detail, published }) =>
        matchesSearch(`${title} ${detail} ${published ? '' : 'draft'}`, search),
      )
    : summaries;

export const inOrder = (summaries: readonly Summary[]) =>
  [...summaries].sort(
    (a, b) => compareNames(a.order, b.order) || (a.id < b.id ? -1 : 1),
  );
