import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { devicePermissions } from '../testing/devicePermissions';
import { savePhoto } from './photoLibrary';

test.each([
  ['android', 28, 'granted', 'saved'],
  ['android', 28, 'denied', 'denied'],
  ['android', 29, 'denied', 'saved'],
  ['ios', '18.0', 'granted', 'saved'],
  ['ios', '18.0', 'blocked', 'denied'],
])(
  'on %s %s with the permission %s, a photo is %s',
  async (os, version, answer, outcome) => {
    Platform.OS = os;
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    devicePermissions.willAnswer('photos', answer);
    expect(await savePhoto('file:///photo.jpg')).toBe(outcome);
  },
);

test('a failure is not taken for a refusal', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce(new Error('No space left'));
  await expect(savePhoto('file:///photo.jpg')).rejects.toThrow('No space');
});
