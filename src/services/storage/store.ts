import type { Slot } from '@/src/data/slot';
import { createEmitter } from '../emitter';
import { createDisk, type KeyValueStorage } from './disk';
import { createHistory, type History } from './history';

/** Everything saved, held in memory. A change is made there first and then written. */
export interface Store {
  load(): Promise<void>;
  get<T>(slot: Slot<T>): T;
  /** Resolves to whether the value reached the disk. Memory keeps it either way. */
  set<T>(slot: Slot<T>, value: T): Promise<boolean>;
  /** Resolves to whether the data is gone. If it is not, memory is left as it was. */
  clear(): Promise<boolean>;
  /** Tells of each change to `slot`, and returns its unsubscribe. */
  watch<T>(slot: Slot<T>, listener: (value: T) => void): () => void;
  /** The message is for the user. Returns its unsubscribe. */
  onFailed(listener: (message: string) => void): () => void;
  history: History;
}

const UNREADABLE = 'Some saved data couldn’t be read. Reopen Sesqui to try again.';
const DAMAGED = 'Some saved data is damaged and can’t be opened. Sesqui has kept a copy of it.';
const NOT_SAVED = 'Couldn’t save. Your change lasts until you close Sesqui.';
const NOT_DELETED = 'Couldn’t delete the saved data. Try again.';

export function createStore(storage: KeyValueStorage): Store {
  const disk = createDisk(storage);
  const history = createHistory();
  /** Carries the slot's key, or null when everything changed. */
  const changed = createEmitter<string | null>();
  const failed = createEmitter<string>();
  /** As loaded. Each is checked against its schema when it is first asked for. */
  const loaded = new Map<string, unknown>();
  const values = new Map<string, unknown>();
  /** These hold more on disk than memory has, so nothing is written over them. */
  const unreadKeys = new Set<string>();
  let keysAreKnown = false;
  let lastJob = Promise.resolve(true);

  /** Work on the disk is done one job at a time, so that writes land in order. */
  function inTurn(job: () => Promise<void>, failure: string): Promise<boolean> {
    lastJob = lastJob.then(job).then(
      () => true,
      () => {
        failed.emit(failure);
        return false;
      },
    );
    return lastJob;
  }

  async function loadKey(key: string): Promise<void> {
    unreadKeys.add(key);
    loaded.set(key, await disk.read(key));
    unreadKeys.delete(key);
  }

  async function write<T>(slot: Slot<T>): Promise<void> {
    if (!keysAreKnown || unreadKeys.has(slot.key)) throw new Error('The key was not read');
    await disk.write(slot.key, slot.toStored(get(slot)));
  }

  /** Keeps the damaged text, and only then puts what could be read of it in its place. */
  function salvage<T>(slot: Slot<T>): void {
    if (unreadKeys.has(slot.key)) return;
    unreadKeys.add(slot.key);
    inTurn(async () => {
      await disk.keepAside(slot.key);
      unreadKeys.delete(slot.key);
      await write(slot);
      failed.emit(DAMAGED);
    }, UNREADABLE);
  }

  function get<T>(slot: Slot<T>): T {
    const { key } = slot;
    if (loaded.has(key)) {
      values.set(
        key,
        slot.fromStored(loaded.get(key), () => salvage(slot)),
      );
      loaded.delete(key);
    }
    return values.has(key) ? (values.get(key) as T) : slot.initial;
  }

  return {
    async load() {
      await inTurn(async () => {
        await Promise.allSettled((await disk.keys()).map(loadKey));
        keysAreKnown = true;
        if (unreadKeys.size > 0) throw new Error('A key was not read');
      }, UNREADABLE);
    },

    get,

    set(slot, value) {
      if (value !== get(slot)) {
        values.set(slot.key, value);
        changed.emit(slot.key);
      }
      return inTurn(() => write(slot), NOT_SAVED);
    },

    clear() {
      return inTurn(async () => {
        await disk.erase();
        [loaded, values, unreadKeys, history].forEach((each) => each.clear());
        keysAreKnown = true;
        changed.emit(null);
      }, NOT_DELETED);
    },

    watch(slot, listener) {
      return changed.subscribe((key) => {
        if (key === null || key === slot.key) listener(get(slot));
      });
    },

    onFailed: failed.subscribe,
    history,
  };
}
