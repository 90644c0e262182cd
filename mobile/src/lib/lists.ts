import {
  RESOURCES,
  resources,
  type RecordOf,
  type Resource,
} from '@park-guide/core';
import {
  onlineManager,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import {
  cachedQuery,
  loadState,
  PUBLISHED,
  type Fetched,
  type LoadState,
} from './cachedQuery';
import { queryClient } from './queryClient';

export interface List<T> {
  resource: Resource;
  rows: readonly T[];
  state: LoadState;
  /** When the rows were fetched, if they could not be refreshed since. */
  staleSince: string | null;
  refresh(): Promise<unknown>;
}

const queries = Object.fromEntries(
  RESOURCES.map(resource => [
    resource,
    cachedQuery<unknown>(resource, resources[resource].record.array()),
  ]),
);

export const listQuery = <R extends Resource>(resource: R) =>
  queries[resource] as unknown as ReturnType<typeof cachedQuery<RecordOf<R>[]>>;

/** Lists refer to each other, so they are refreshed together; only the changed ones are fetched. */
export const refreshPublished = () =>
  queryClient.invalidateQueries({ queryKey: PUBLISHED });

const NONE: readonly never[] = [];
const watchOnline = (listener: () => void) => onlineManager.subscribe(listener);

export function useListOf<T>(
  resource: Resource,
  query: UseQueryResult<Fetched<T[]>>,
  refresh: () => Promise<unknown>,
): List<T> {
  const online = useSyncExternalStore(watchOnline, () =>
    onlineManager.isOnline(),
  );
  const { data, isError } = query;
  return {
    resource,
    rows: data?.value ?? NONE,
    state: loadState(query),
    staleSince: data && (isError || !online) ? data.fetchedAt : null,
    refresh,
  };
}

/** A resource's published records. */
export const useList = <R extends Resource>(resource: R): List<RecordOf<R>> =>
  useListOf(resource, useQuery(listQuery(resource)), refreshPublished);
