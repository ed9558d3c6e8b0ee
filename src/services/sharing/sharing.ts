import type { View } from 'react-native';

/** The view that the share sheet points at on an iPad, or its native tag. */
type Anchor = View | number | null;

export interface SharedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The ways that a result leaves the app. */
export interface Sharing {
  copy(text: string): Promise<void>;
  shareText(text: string, anchor: Anchor): Promise<void>;
  shareFile(name: string, bytes: Uint8Array<ArrayBuffer>, anchor: Anchor): Promise<void>;
}
