import type { Keychain } from '@/src/services/access/keychain';

// Outside the store's prefix, so that "Delete all saved data" leaves it alone.
const KEY = 'keychain.entitlement';

export const browserKeychain: Keychain = {
  read: () => localStorage.getItem(KEY),
  write: (text) => localStorage.setItem(KEY, text),
};
