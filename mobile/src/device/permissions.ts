import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionAnswer,
  PermissionName,
  Permissions,
} from './permissions.types';

function systemNames(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

// The best answer counts, since Android may grant coarse location alone.
function best(statuses: Record<string, PermissionStatus>): PermissionAnswer {
  const given = Object.values(statuses);
  const ranked = ['granted', 'denied', 'blocked'] as const;
  return ranked.find(status => given.includes(status)) ?? 'unavailable';
}

export const permissions: Permissions = {
  async check(name) {
    // From a check, "denied" only means that the app may ask.
    const answer = best(await checkMultiple(systemNames(name)));
    return answer === 'denied' ? 'unasked' : answer;
  },
  request: async name => best(await requestMultiple(systemNames(name))),
  openSettings: () => openSettings('application'),
};
