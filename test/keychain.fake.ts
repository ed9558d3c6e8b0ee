import { keychainText, type Install } from '@/dev/install';
import type { Keychain } from '@/src/services/access/keychain';

interface FakeKeychain extends Keychain {
  text: string | null;
  failing: 'read' | 'write' | null;
}

export function createFakeKeychain(install: Install): FakeKeychain {
  const keychain: FakeKeychain = {
    text: install === 'fresh' ? null : keychainText(install),
    failing: null,
    read() {
      if (keychain.failing === 'read') throw new Error('The keychain can’t be read.');
      return keychain.text;
    },
    write(text) {
      if (keychain.failing === 'write') throw new Error('The keychain can’t be written.');
      keychain.text = text;
    },
  };
  return keychain;
}
