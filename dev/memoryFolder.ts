import { bytesOf } from './bytesOf';
import type { AudioFiles } from '@/src/services/analyses/audioFiles';

export type Contents = Map<string, Uint8Array<ArrayBuffer>>;

/** Leaves room to grow, so that writing a long file in chunks does not copy it each time. */
function extended(content: Uint8Array<ArrayBuffer>, more: Uint8Array): Uint8Array<ArrayBuffer> {
  const length = content.length + more.length;
  let room = new Uint8Array(content.buffer);
  if (room.length < length) {
    room = new Uint8Array(length + content.length);
    room.set(content);
  }
  room.set(more, content.length);
  return room.subarray(0, length);
}

/** An audio folder held in `contents`, for the browser and for tests. */
export function memoryFolder(
  contents: Contents,
): Omit<AudioFiles, 'pick' | 'durationSeconds' | 'decode'> {
  function filesAt(path: string): [string, Uint8Array<ArrayBuffer>][] {
    return [...contents].filter(([each]) => each === path || each.startsWith(`${path}/`));
  }

  function remove(path: string): void {
    filesAt(path).forEach(([each]) => contents.delete(each));
  }

  return {
    open(path) {
      const content = contents.get(path);
      return content ? bytesOf(content) : null;
    },
    list(folder) {
      const prefix = folder && `${folder}/`;
      const paths = [...contents.keys()].filter((path) => path.startsWith(prefix));
      return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))];
    },
    append(path, bytes) {
      contents.set(path, extended(contents.get(path) ?? new Uint8Array(), bytes));
    },
    move(fromPath, toPath) {
      for (const [path, content] of filesAt(fromPath)) {
        contents.delete(path);
        contents.set(toPath + path.slice(fromPath.length), content);
      }
    },
    remove,
    freeBytes: () => Infinity,
    deleteAll: async () => contents.clear(),
  };
}
