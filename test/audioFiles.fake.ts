import { memoryFolder, type Contents } from '@/dev/memoryFolder';
import type { AudioFiles, DecodedAudio } from '@/src/services/analyses/audioFiles';

/** What the decoder makes of a compressed file. Without it, the decoder fails. */
interface Encoded {
  durationSeconds: number;
  decode(sampleRate: number): DecodedAudio | Promise<DecodedAudio>;
}

interface FakeAudioFiles extends AudioFiles {
  /** What is on the "disk". */
  contents: Contents;
  /** The file that the user will pick. Until there is one, they cancel. */
  offer(name: string, bytes: Uint8Array, encoded?: Encoded): void;
}

export function createFakeAudioFiles(capacityBytes = Infinity): FakeAudioFiles {
  const contents: Contents = new Map();
  const folder = memoryFolder(contents);
  let offered: { name: string; bytes: Uint8Array; encoded?: Encoded } | undefined;

  function freeBytes(): number {
    return [...contents.values()].reduce((free, { length }) => free - length, capacityBytes);
  }

  function append(path: string, bytes: Uint8Array): void {
    if (bytes.length > freeBytes()) throw new Error('No space left on device');
    folder.append(path, bytes);
  }

  function encoded(): Encoded {
    if (!offered?.encoded) throw new Error('Failed to open file');
    return offered.encoded;
  }

  return {
    ...folder,
    append,
    freeBytes,
    async pick(path) {
      if (offered) append(path, offered.bytes);
      return offered?.name ?? null;
    },
    durationSeconds: async () => encoded().durationSeconds,
    decode: async (_, sampleRate) => encoded().decode(sampleRate),

    contents,
    offer(name, bytes, encoded) {
      offered = { name, bytes, encoded };
    },
  };
}
