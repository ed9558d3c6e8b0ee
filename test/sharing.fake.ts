import type { Sharing } from '@/src/services/sharing/sharing';

interface FakeSharing extends Sharing {
  clipboard: string | null;
  sharedText: string | null;
  sharedFile: { name: string; bytes: Uint8Array } | null;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    clipboard: null,
    sharedText: null,
    sharedFile: null,
    async copy(text) {
      sharing.clipboard = text;
    },
    async shareText(text) {
      sharing.sharedText = text;
    },
    async shareFile(name, bytes) {
      sharing.sharedFile = { name, bytes };
    },
  };
  return sharing;
}
