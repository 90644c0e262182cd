import { MINUTE_MS, RESOURCES } from '@park-guide/core';
import { focusManager, onlineManager, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../device/network';
import { account } from '../lib/account';
import { listQuery } from '../lib/lists';
import { parkQuery } from '../lib/park';
import { forgetDrafts } from '../lib/writes';

const queries = [parkQuery, ...RESOURCES.map(listQuery)].map(query => ({
  ...query,
  notifyOnChangeProps: [],
  refetchInterval: ({ state }: { state: { status: string } }) =>
    state.status === 'error' ? MINUTE_MS / 2 : 5 * MINUTE_MS,
}));

/** Fetches every list at launch and keeps it fresh, so that a screen never opened still works offline. */
export function useContentSync(): void {
  useQueries({ queries });

  useEffect(() => {
    onlineManager.setEventListener(watchConnection);
    const foreground = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => foreground.remove();
  }, []);

  useEffect(
    () => account.subscribe(() => account.get().tokens || forgetDrafts()),
    [],
  );
}
