import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { findNodeHandle, Share } from 'react-native';
import type { Sharing } from './sharing';

export const systemSharing: Sharing = {
  async copy(text) {
    await setStringAsync(text);
  },

  async shareText(text, anchor) {
    await Share.share({ message: text }, { anchor: findNodeHandle(anchor) ?? undefined });
  },

  async shareFile(name, bytes, anchor) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await Share.share({ url: file.uri }, { anchor: findNodeHandle(anchor) ?? undefined });
  },
};
