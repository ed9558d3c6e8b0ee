import type { Slot } from '@/src/data/slot';
import type { Store, Write } from './store';

/** Runs `change`, and returns all that it wrote, with whatever followed from it. */
export function recordWrites(store: Store, change: () => void): Write[] {
  const writes: Write[] = [];
  const stop = store.onWrite((write) => writes.push(write));
  change();
  stop();
  return writes;
}

/** Takes them all back, unless something else has written to their slots. Returns whether it did. */
export function undoWrites(store: Store, writes: Write[]): boolean {
  const restored = new Map<Slot<unknown>, unknown>();
  for (const { slot, before, after } of [...writes].reverse()) {
    if ((restored.get(slot) ?? store.get(slot)) !== after) return false;
    restored.set(slot, before);
  }
  restored.forEach((value, slot) => store.set(slot, value));
  return restored.size > 0;
}
