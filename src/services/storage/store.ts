import { z } from 'zod';
import type { Slot } from '@/src/data/slot';
import { parseJson } from '@/src/theory/parse/json';
import { createEmitter } from '../emitter';

/** The part of Async Storage that the store uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Write {
  slot: Slot<unknown>;
  before: unknown;
  after: unknown;
}

/** Everything saved, held in memory. A change is made there first and then written. */
export interface Store {
  load(): Promise<void>;
  get<T>(slot: Slot<T>): T;
  /** Resolves to whether the value reached the disk. Memory keeps it either way. */
  set<T>(slot: Slot<T>, value: T): Promise<boolean>;
  /** Resolves to whether the data is gone. If it is not, memory is left as it was. */
  clear(): Promise<boolean>;
  /** For a change to anything. Each of these four returns its unsubscribe. */
  subscribe(listener: () => void): () => void;
  /** For a change to one slot. */
  watch<T>(slot: Slot<T>, listener: (value: T) => void): () => void;
  /** For each `set`, with the value that it replaces. */
  onWrite(listener: (write: Write) => void): () => void;
  /** The message is for the user. */
  onFailed(listener: (message: string) => void): () => void;
}

const KEY_PREFIX = 'sesqui.';
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function createStore(storage: KeyValueStorage): Store {
  /** Carries the slot's key, or null when everything changed. */
  const changed = createEmitter<string | null>();
  const written = createEmitter<Write>();
  const failed = createEmitter<string>();
  /** As loaded. Each is checked against its schema when it is first asked for. */
  const loaded = new Map<string, unknown>();
  const values = new Map<string, unknown>();
  /** What could not be read may still be whole on disk, so nothing is written over it. */
  const unreadKeys = new Set<string>();
  let keysAreKnown = false;

  async function storedKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function loadKey(key: string): Promise<void> {
    unreadKeys.add(key);
    const envelope = envelopeSchema.safeParse(parseJson((await storage.getItem(key)) ?? '')).data;
    const isFromLaterRelease = envelope && envelope.version > FORMAT_VERSION;
    if (isFromLaterRelease) return;
    loaded.set(key, envelope?.data);
    unreadKeys.delete(key);
  }

  async function attempt(work: () => Promise<void>, failure: string): Promise<boolean> {
    try {
      await work();
      return true;
    } catch {
      failed.emit(failure);
      return false;
    }
  }

  function get<T>(slot: Slot<T>): T {
    const key = KEY_PREFIX + slot.key;
    if (!values.has(key)) {
      values.set(key, loaded.has(key) ? slot.fromStored(loaded.get(key)) : slot.initial);
    }
    return values.get(key) as T;
  }

  return {
    async load() {
      await attempt(async () => {
        await Promise.allSettled((await storedKeys()).map(loadKey));
        keysAreKnown = true;
        if (unreadKeys.size > 0) throw new Error('A key was not read');
      }, 'Some saved data couldn’t be read. Reopen Sesqui to try again.');
    },

    get,

    set(slot, value) {
      const key = KEY_PREFIX + slot.key;
      written.emit({ slot, before: get(slot), after: value });
      values.set(key, value);
      changed.emit(slot.key);
      return attempt(async () => {
        if (!keysAreKnown || unreadKeys.has(key)) throw new Error('The key was not read');
        const envelope = { version: FORMAT_VERSION, data: slot.toStored(value) };
        await storage.setItem(key, JSON.stringify(envelope));
      }, 'Couldn’t save. Your change lasts until you close Sesqui.');
    },

    clear() {
      return attempt(async () => {
        await storage.multiRemove(await storedKeys());
        [loaded, values, unreadKeys].forEach((collection) => collection.clear());
        keysAreKnown = true;
        changed.emit(null);
      }, 'Couldn’t delete the saved data. Try again.');
    },

    watch(slot, listener) {
      return changed.subscribe((key) => {
        if (key === null || key === slot.key) listener(get(slot));
      });
    },

    subscribe: changed.subscribe,
    onWrite: written.subscribe,
    onFailed: failed.subscribe,
  };
}
