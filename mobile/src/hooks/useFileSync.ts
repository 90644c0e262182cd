import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listQuery, useList } from '../lib/lists';
import { indexMedia } from '../lib/media';
import { syncFiles } from '../offline/fileCache';

/** Brings the stored files into line with the media list, each time that the server has confirmed it. */
export function useFileSync(): void {
  const { data, isSuccess, isFetching } = useQuery(listQuery('media'));
  const confirmed = isSuccess && !isFetching ? data : undefined;
  const exhibitions = useList('exhibitions').rows;
  const posts = useList('posts').rows;

  useEffect(() => {
    if (confirmed) {
      const { coverOf } = indexMedia(confirmed.value);
      void syncFiles(
        confirmed.value.flatMap(({ url, thumbUrl }) => [url, thumbUrl]),
        [...exhibitions, ...posts].flatMap(
          owner => coverOf(owner)?.thumbUrl ?? [],
        ),
      );
    }
  }, [confirmed, exhibitions, posts]);
}
