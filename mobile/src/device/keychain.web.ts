import type { Keychain } from './keychain.types';

const KEY = 'park-guide.tokens';

// A browser has no keychain, so a sign-in lasts only as long as its tab.
export const keychain: Keychain = {
  read: async () => window.sessionStorage.getItem(KEY),
  write: async secret => window.sessionStorage.setItem(KEY, secret),
  erase: async () => window.sessionStorage.removeItem(KEY),
};
