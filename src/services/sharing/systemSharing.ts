import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { findNodeHandle, Share } from 'react-native';
import { accept, refuse } from '@/src/theory/parse/parsed';
import type { OutgoingFile, Sharing } from './sharing';

function createFile(name: string): OutgoingFile {
  const file = new File(Paths.cache, name);
  let isCreated = false;
  return {
    append(bytes) {
      if (!isCreated) file.create({ overwrite: true });
      isCreated = true;
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async share(anchor) {
      await Share.share({ url: file.uri }, { anchor: findNodeHandle(anchor) ?? undefined });
    },
    remove() {
      if (file.exists) file.delete();
    },
  };
}

export const systemSharing: Sharing = {
  async copy(text) {
    await setStringAsync(text);
  },

  async shareText(text, anchor) {
    await Share.share({ message: text }, { anchor: findNodeHandle(anchor) ?? undefined });
  },

  async shareFile(name, bytes, anchor) {
    const file = createFile(name);
    file.append(bytes);
    await file.share(anchor);
  },

  createFile,

  async pickFile(maxMegabytes) {
    // iOS has already made the app a copy. Asking for one in the caches would leave that behind.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    try {
      if (copy.size > 1e6 * maxMegabytes) return refuse(`That file is over ${maxMegabytes} MB.`);
      return accept({ name: assets[0].name, bytes: await copy.bytes() });
    } finally {
      copy.delete();
    }
  },
};
