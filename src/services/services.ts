import type { Access } from './access/access';
import type { AudioFiles } from './analyses/audioFiles';
import { createIntake, type Intake } from './analyses/intake';
import type { TapeDeck } from './analyses/tapeDeck';
import type { AudioEngine } from './audio/audioEngine';
import { createMetronomePlayer, type MetronomePlayer } from './audio/metronomePlayer';
import type { Sharing } from './sharing/sharing';
import type { Store } from './storage/store';

/** The device, as the app sees it. Each entry point builds one, and so does each test. */
export interface Services {
  access: Access;
  audio: AudioEngine;
  audioFiles: AudioFiles;
  tapeDeck: TapeDeck;
  intake: Intake;
  metronome: MetronomePlayer;
  sharing: Sharing;
  store: Store;
}

/** Adds the services that need nothing of the device but the other services. */
export function createServices(device: Omit<Services, 'intake' | 'metronome'>): Services {
  return {
    ...device,
    intake: createIntake(device),
    metronome: createMetronomePlayer(device.audio, device.store),
  };
}
