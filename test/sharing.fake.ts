import type { Sharing } from '@/src/services/sharing/sharing';
import { accept } from '@/src/theory/parse/parsed';

const WRITE_MS = 50;

interface FakeSharing extends Sharing {
  clipboard: string | null;
  sharedText: string | null;
  sharedFile: { name: string; bytes: Uint8Array } | null;
  /** What the user will pick. Null is Cancel. */
  fileToPick: Uint8Array | null;
  /** The slices of each long file that is on the disk, by name. */
  filesOnDisk: Map<string, Uint8Array[]>;
  freeBytes: number;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    clipboard: null,
    sharedText: null,
    sharedFile: null,
    fileToPick: null,
    filesOnDisk: new Map(),
    freeBytes: Infinity,
    async copy(text) {
      sharing.clipboard = text;
    },
    async shareText(text) {
      sharing.sharedText = text;
    },
    async shareFile(name, bytes) {
      sharing.sharedFile = { name, bytes };
    },
    createFile(name) {
      const slices: Uint8Array[] = [];
      return {
        append(bytes) {
          sharing.filesOnDisk.set(name, slices);
          sharing.freeBytes -= bytes.length;
          if (sharing.freeBytes < 0) throw new Error('No space left on device');
          slices.push(bytes);
          jest.setSystemTime(Date.now() + WRITE_MS);
        },
        share: (anchor) => sharing.shareFile(name, new Uint8Array(Buffer.concat(slices)), anchor),
        remove: () => sharing.filesOnDisk.delete(name),
      };
    },
    pickFile: async () =>
      sharing.fileToPick && accept({ name: 'Picked', bytes: sharing.fileToPick }),
  };
  return sharing;
}
