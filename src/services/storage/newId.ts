import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function newId(): string {
  // Hermes has no crypto.getRandomValues for uuid to find.
  return v4({ random: getRandomBytes(16) });
}
