import { isMarkerCode, UNKNOWN_MARKER } from '@park-guide/core';
import { writeEntry } from '../offline/listCache';
import { request } from './api';
import { ApiError } from './http';
import { listQuery, refreshPublished } from './lists';
import { queryClient } from './queryClient';

const ASK_SERVER_MS = 2000;
const CANNOT_CHECK = "This marker can't be checked without a connection";

export type MarkerAnswer = { postId: string } | { refusal: string };

const { queryKey } = listQuery('posts');
const cachedPosts = () => queryClient.getQueryData(queryKey)?.value ?? [];
const cachedHolder = (code: string) =>
  cachedPosts().find(post => post.markerCode === code);

/** Forgets a withdrawn code at once, as the signal may not last for a refresh. */
function evict(code: string) {
  const held = queryClient.getQueryData(queryKey);
  if (held && cachedHolder(code)) {
    const value = held.value.map(post =>
      post.markerCode === code ? { ...post, markerCode: '' } : post,
    );
    const entry = { fetchedAt: held.fetchedAt, etag: null };
    queryClient.setQueryData(queryKey, { ...entry, value });
    void writeEntry({
      ...entry,
      key: 'posts',
      json: JSON.stringify(value),
    }).then(refreshPublished, refreshPublished);
  }
}

/** The post that a code opens. The server's word wins; without it, cached codes serve. */
export async function lookUpMarker(code: string): Promise<MarkerAnswer> {
  if (!isMarkerCode(code)) {
    return { refusal: UNKNOWN_MARKER };
  }
  try {
    const { postId } = await request<{ postId: string }>(
      'GET',
      `/markers/${code}`,
      { timeoutMs: ASK_SERVER_MS, retry: false },
    );
    if (!cachedHolder(code)) {
      void refreshPublished();
    }
    if (!cachedPosts().some(post => post.id === postId)) {
      await queryClient.prefetchQuery(listQuery('posts'));
    }
    return { postId };
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      evict(code);
      return { refusal: UNKNOWN_MARKER };
    }
    const post = cachedHolder(code);
    return post ? { postId: post.id } : { refusal: CANNOT_CHECK };
  }
}
