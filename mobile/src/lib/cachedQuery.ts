import { queryOptions, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { confirmEntry, readEntry, writeEntry } from '../offline/listCache';
import { request, send } from './api';

export interface Fetched<T> {
  value: T;
  fetchedAt: string;
  etag: string | null;
}

export type LoadState = 'loading' | 'ready' | 'failed';

export function loadState({ data, isError }: UseQueryResult): LoadState {
  if (data) {
    return 'ready';
  }
  return isError ? 'failed' : 'loading';
}

export const PUBLISHED = ['published'];

let comingEtags: Promise<Record<string, string>> | undefined;

/** Lists that refresh in one tick share a request. None joins one already sent, which may predate a write. */
function askForEtags() {
  if (!comingEtags) {
    comingEtags = Promise.resolve().then(() => {
      comingEtags = undefined;
      return request('GET', '/etags');
    });
    // With nothing stored yet, no list waits for the answer.
    comingEtags.catch(() => {});
  }
  return comingEtags;
}

/**
 * A visitor's `GET /{key}`: the stored copy shows at once and is refreshed
 * behind. A damaged or full store costs only the offline copy.
 */
export function cachedQuery<T>(key: string, schema: z.ZodType<T>) {
  const parse = (json: string) => schema.parse(JSON.parse(json));
  const stored = () =>
    readEntry(key)
      .then(({ json, fetchedAt, etag }) => ({
        value: parse(json),
        fetchedAt,
        etag,
      }))
      .catch(() => undefined);

  return queryOptions({
    queryKey: [...PUBLISHED, key],
    async queryFn({ client, queryKey, signal }): Promise<Fetched<T>> {
      const etags = askForEtags();
      const held =
        client.getQueryData<Fetched<T>>(queryKey) ??
        client.setQueryData<Fetched<T>>(queryKey, await stored());
      const fetchedAt = new Date().toISOString();
      if (held && held.etag === (await etags)[key]) {
        confirmEntry({ key, etag: held.etag, fetchedAt }).catch(() => {});
        return { ...held, fetchedAt };
      }
      const { text, etag = null } = await send('GET', `/${key}`);
      const value = parse(text);
      // A fetch that a newer one has replaced must not overwrite what that one stores.
      if (!signal.aborted) {
        writeEntry({ key, json: text, etag, fetchedAt }).catch(() => {});
      }
      return { value, etag, fetchedAt };
    },
  });
}
