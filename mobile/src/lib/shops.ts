import { compareNames } from '@park-guide/core';
import { useMemo } from 'react';
import { useList } from './lists';

/** The published shops, by name. */
export function useShops() {
  const list = useList('shops');
  const rows = useMemo(
    () => [...list.rows].sort((a, b) => compareNames(a.name, b.name)),
    [list.rows],
  );
  return { ...list, rows };
}
