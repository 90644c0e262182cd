import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from './keychain.types';

const service = 'park-guide.tokens';

export const keychain: Keychain = {
  async read() {
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  write: secret =>
    setGenericPassword('editor', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  erase: () => resetGenericPassword({ service }),
};
