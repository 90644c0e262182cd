import type { InputOf, PatchOf, RecordOf, Resource } from '@park-guide/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from './account';
import { request, send } from './api';
import type { Fetched } from './cachedQuery';
import { ApiError } from './http';
import { refreshPublished, useList, useListOf, type List } from './lists';
import { queryClient } from './queryClient';

const DRAFTS = ['drafts'];

const refreshDrafts = () => queryClient.invalidateQueries({ queryKey: DRAFTS });

/** Drafts are held in memory only, so this takes them off the device. */
export const forgetDrafts = () =>
  queryClient.removeQueries({ queryKey: DRAFTS });

/** All of a resource's records for an editor, and the published ones for anyone else. */
export function useDrafts<R extends Resource>(resource: R): List<RecordOf<R>> {
  const { isEditor } = useAccount();
  const query = useQuery({
    queryKey: [...DRAFTS, resource],
    enabled: isEditor,
    staleTime: 0,
    queryFn: async (): Promise<Fetched<RecordOf<R>[]>> => ({
      value: await request('GET', `/${resource}?include=drafts`),
      fetchedAt: new Date().toISOString(),
      etag: null,
    }),
  });
  const drafts = useListOf(resource, query, refreshDrafts);
  const published = useList(resource);
  return isEditor ? drafts : published;
}

/** Shows an acknowledged write at once (no record: it was deleted), then refreshes all that it may have touched. */
export function noteWrite(
  resource: Resource,
  id: string,
  record?: { id: string },
): void {
  queryClient.setQueryData<Fetched<{ id: string }[]>>(
    [...DRAFTS, resource],
    held =>
      held && {
        ...held,
        value: held.value.filter(row => row.id !== id).concat(record ?? []),
      },
  );
  void refreshDrafts();
  void refreshPublished();
}

/** Pass the same `key` when the editor tries again, so that a save whose answer was lost is not made twice. */
export async function createRecord<R extends Resource>(
  resource: R,
  body: Partial<InputOf<R>>,
  key?: string,
) {
  const headers = key ? { 'Idempotency-Key': key } : undefined;
  const record = await request<RecordOf<R>>('POST', `/${resource}`, {
    body,
    headers,
  });
  noteWrite(resource, record.id, record);
  return record;
}

const recordPath = (resource: Resource, id: string) =>
  `/${resource}/${encodeURIComponent(id)}`;

export async function updateRecord<R extends Resource>(
  resource: R,
  id: string,
  body: PatchOf<R>,
) {
  const record = await request<RecordOf<R>>('PATCH', recordPath(resource, id), {
    body,
  });
  noteWrite(resource, id, record);
  return record;
}

export async function deleteRecord(
  resource: Resource,
  id: string,
): Promise<void> {
  await send('DELETE', recordPath(resource, id)).catch(error => {
    // Already gone: by another editor, or by a first try whose answer was lost.
    if (!(error instanceof ApiError && error.status === 404)) {
      throw error;
    }
  });
  noteWrite(resource, id);
}
