import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';
import type { Keychain } from './keychain';

const KEY = 'sesqui.entitlement';
// A trial can end while sound plays behind the lock screen.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const deviceKeychain: Keychain = {
  read: () => getItem(KEY, OPTIONS),
  write: (text) => setItem(KEY, text, OPTIONS),
};
