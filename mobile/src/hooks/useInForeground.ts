import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Stays true under a system dialog, which iOS reports as "inactive". */
export const useInForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
