import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Keeps the screen from locking for as long as it is rendered. */
export function StayAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
