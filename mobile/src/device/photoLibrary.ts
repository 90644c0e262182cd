import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { SavePhoto } from './photoLibrary.types';

const IOS_REFUSALS = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

// From Android 10 an app adds pictures without a permission.
const ANDROID_10 = 29;

export const savePhoto: SavePhoto = async uri => {
  const mustAsk = Platform.OS === 'android' && Platform.Version < ANDROID_10;
  if (
    mustAsk &&
    (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) !== 'granted'
  ) {
    return 'denied';
  }
  try {
    await CameraRoll.saveAsset(uri, { type: 'photo' });
    return 'saved';
  } catch (error) {
    if (IOS_REFUSALS.includes((error as { code: string }).code)) {
      return 'denied';
    }
    throw error;
  }
};
