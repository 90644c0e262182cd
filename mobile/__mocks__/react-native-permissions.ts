import type { Permission, PermissionStatus } from 'react-native-permissions';
import { devicePermissions } from '../src/testing/devicePermissions';

export const { PERMISSIONS, RESULTS } = jest.requireActual(
  'react-native-permissions/mock',
);

function stateOf(permission: Permission) {
  const { camera, location, photos } = devicePermissions.states;
  if (permission.includes('CAMERA')) {
    return camera;
  }
  return permission.includes('LOCATION') ? location : photos;
}

function statusOf(permission: Permission): PermissionStatus {
  const { now } = stateOf(permission);
  if (now === 'approximate') {
    return permission.includes('FINE') ? 'denied' : 'granted';
  }
  return now === 'unasked' ? 'denied' : now;
}

export const check = jest.fn(async (permission: Permission) => {
  const status = statusOf(permission);
  // On Android only a request can tell that a permission is blocked.
  return status === 'blocked' && permission.startsWith('android')
    ? 'denied'
    : status;
});

export const request = jest.fn(async (permission: Permission) => {
  const state = stateOf(permission);
  state.now = state.answer;
  return statusOf(permission);
});

const forEach = (ask: typeof check) =>
  jest.fn(async (permissions: Permission[]) =>
    Object.fromEntries(
      await Promise.all(permissions.map(async one => [one, await ask(one)])),
    ),
  );

export const checkMultiple = forEach(check);
export const requestMultiple = forEach(request);
export const openSettings = jest.fn(async () => {});
