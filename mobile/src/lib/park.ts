import { parkRecord } from '@park-guide/core';
import { useQuery } from '@tanstack/react-query';
import { send } from './api';
import { cachedQuery, loadState } from './cachedQuery';
import { queryClient } from './queryClient';

export const parkQuery = cachedQuery('park', parkRecord);

export function useParkState() {
  const query = useQuery(parkQuery);
  return { park: query.data?.value, state: loadState(query) };
}

/** Undefined until the app has reached its server once. */
export const usePark = () => useParkState().park;

export async function saveHolidays(holidays: string[]): Promise<void> {
  await send('PATCH', '/park', { body: { holidays } });
  await queryClient.invalidateQueries({ queryKey: parkQuery.queryKey });
}
