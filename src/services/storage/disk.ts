import { z } from 'zod';
import { FORMAT_VERSION, migrate } from '@/src/data/migrations';
import { parseJson } from '@/src/theory/parse/json';

/** The part of Async Storage that Sesqui uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Sesqui's keys, each holding `{ version, data }`. Every call rejects if it fails. */
interface Disk {
  keys(): Promise<string[]>;
  /** In today's shape, or undefined if the text is damaged. What a later release wrote rejects. */
  read(key: string): Promise<unknown>;
  write(key: string, data: unknown): Promise<void>;
  /** Copies a key's text to where nothing reads it or writes over it. */
  keepAside(key: string): Promise<void>;
  erase(): Promise<void>;
}

const PREFIX = 'sesqui.';
const ASIDE_PREFIX = `${PREFIX}damaged.`;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function createDisk(storage: KeyValueStorage): Disk {
  async function ownKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  }

  async function textOf(key: string): Promise<string> {
    return (await storage.getItem(PREFIX + key)) ?? '';
  }

  return {
    async keys() {
      const inUse = (await ownKeys()).filter((key) => !key.startsWith(ASIDE_PREFIX));
      return inUse.map((key) => key.slice(PREFIX.length));
    },

    async read(key) {
      const envelope = envelopeSchema.safeParse(parseJson(await textOf(key))).data;
      if (!envelope) return undefined;
      if (envelope.version > FORMAT_VERSION) throw new Error('A later release wrote this key');
      return migrate(key, envelope.data, envelope.version);
    },

    write(key, data) {
      return storage.setItem(PREFIX + key, JSON.stringify({ version: FORMAT_VERSION, data }));
    },

    async keepAside(key) {
      await storage.setItem(`${ASIDE_PREFIX}${key}.${Date.now()}`, await textOf(key));
    },

    async erase() {
      await storage.multiRemove(await ownKeys());
    },
  };
}
