import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { permissions } from '../device/permissions';
import type {
  PermissionAnswer,
  PermissionName,
} from '../device/permissions.types';
import { toast } from '../lib/prompts';

export type PermissionStatus = PermissionAnswer | 'checking' | 'asking';

const unchecked = (): Record<PermissionName, PermissionStatus> => ({
  camera: 'checking',
  location: 'checking',
});

const listeners = new Set<() => void>();
let statuses = unchecked();
let stopFollowing = () => {};
// Android answers a second request with a refusal while the first one's dialog is up.
let lastRequest = Promise.resolve();

function set(name: PermissionName, status: PermissionStatus) {
  statuses[name] = status;
  listeners.forEach(listener => listener());
}

export async function recheckPermission(name: PermissionName): Promise<void> {
  const answer = await permissions.check(name);
  const known = statuses[name];
  // Android's check cannot tell a refusal from a question never put.
  const hidesRefusal =
    answer === 'unasked' && (known === 'denied' || known === 'blocked');
  const stillAsking = known === 'asking' && answer !== 'granted';
  if (!hidesRefusal && !stillAsking) {
    set(name, answer);
  }
}

function request(name: PermissionName): Promise<void> {
  if (statuses[name] !== 'asking' && statuses[name] !== 'granted') {
    set(name, 'asking');
    lastRequest = lastRequest
      .then(() => permissions.request(name))
      .then(
        answer => set(name, answer),
        () => set(name, 'denied'),
      );
  }
  return lastRequest;
}

/** For a browser, which cannot open its own settings. */
async function askAgain(name: PermissionName) {
  await request(name);
  if (statuses[name] !== 'granted') {
    toast('The site settings are behind the icon beside the address bar.');
  }
}

function follow() {
  const recheck = () => {
    void recheckPermission('camera');
    void recheckPermission('location');
  };
  const returning = AppState.addEventListener('change', state => {
    if (state === 'active') {
      recheck();
    }
  });
  const stopChanges = permissions.onChange?.(recheck);
  recheck();
  return () => {
    returning.remove();
    stopChanges?.();
    statuses = unchecked();
    lastRequest = Promise.resolve();
  };
}

function subscribe(listener: () => void) {
  if (listeners.add(listener).size === 1) {
    stopFollowing = follow();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopFollowing();
    }
  };
}

/** One answer for the whole app, checked again on each return to the foreground. */
export function usePermission(name: PermissionName) {
  const status = useSyncExternalStore(subscribe, () => statuses[name]);
  const actions = useMemo(
    () => ({
      request: () => request(name),
      asksAtOnce: permissions.asksAtOnce ?? false,
      canOpenSettings: permissions.openSettings !== undefined,
      openSettings: () => permissions.openSettings?.() ?? askAgain(name),
    }),
    [name],
  );
  return useMemo(() => ({ status, ...actions }), [status, actions]);
}
