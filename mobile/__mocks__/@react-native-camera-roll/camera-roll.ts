import { Platform } from 'react-native';
import { devicePermissions } from '../../src/testing/devicePermissions';

export const CameraRoll = {
  saveAsset: jest.fn(async uri => {
    if (
      Platform.OS === 'ios' &&
      devicePermissions.states.photos.answer !== 'granted'
    ) {
      throw Object.assign(new Error('Access to photo library was denied'), {
        code: 'E_PHOTO_LIBRARY_AUTH_DENIED',
      });
    }
    return { node: { id: '1', image: { uri } } };
  }),
};
