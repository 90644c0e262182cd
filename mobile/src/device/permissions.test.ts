import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { devicePermissions } from '../testing/devicePermissions';
import { permissions } from './permissions';

test.each([
  ['ios', 'granted', 'granted', 'granted'],
  ['ios', 'blocked', 'blocked', 'blocked'],
  ['ios', 'unavailable', 'unavailable', 'unavailable'],
  ['android', 'approximate', 'granted', 'granted'],
  ['android', 'denied', 'denied', 'unasked'],
  ['android', 'blocked', 'blocked', 'unasked'],
])(
  'on %s the answer %s is %s, and a later check says %s',
  async (os, answer, requested, checked) => {
    Platform.OS = os;
    devicePermissions.willAnswer('location', answer);
    expect(await permissions.check('location')).toBe('unasked');
    expect(await permissions.request('location')).toBe(requested);
    expect(await permissions.check('location')).toBe(checked);
  },
);

test('Android is asked for fine and coarse location together', async () => {
  Platform.OS = 'android';
  await permissions.request('location');
  expect(requestMultiple).toHaveBeenLastCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});
