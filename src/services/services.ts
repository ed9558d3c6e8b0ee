import type { Access } from './access/access';
import type { AudioFiles } from './analyses/audioFiles';
import type { TapeDeck } from './analyses/tapeDeck';
import type { AudioEngine } from './audio/audioEngine';
import type { Sharing } from './sharing/sharing';
import type { Store } from './storage/store';

/** The device, as the app sees it. Each entry point builds one, and so does each test. */
export interface Services {
  access: Access;
  audio: AudioEngine;
  audioFiles: AudioFiles;
  tapeDeck: TapeDeck;
  sharing: Sharing;
  store: Store;
}
