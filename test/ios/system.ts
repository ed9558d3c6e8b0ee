import { createEmitter } from '@/src/services/emitter';

type Notification =
  | { name: 'interruption'; type: 'began' | 'ended' }
  | { name: 'routeChange'; reason: 'NewDeviceAvailable' | 'OldDeviceUnavailable' }
  | { name: 'samples'; samples: Float32Array; count: number }
  | { name: 'microphoneLost' };

interface System {
  /** The one AVAudioSession, which both audio libraries set. */
  session: { category: string; mode: string; options: string[]; isActive: boolean };
  routeSampleRate: number;
  isMicAllowed: boolean;
  /** By another app. */
  isMicTaken: boolean;
  /** Each recorder, of either library, that is taking sound. */
  micUsers: Set<object>;
  /** Each file player that is sounding. */
  players: Set<{ currentTime: number; volume: number }>;
  notifications: ReturnType<typeof createEmitter<Notification>>;
  /** By URI, with no slash at the end. */
  disk: Map<string, Uint8Array | 'folder'>;
  /** What the user picks in Files. They cancel if there is none. */
  pickedFile?: { name: string; bytes: Uint8Array };
}

export const FOLDERS = {
  document: 'file:///App/Documents',
  cache: 'file:///App/Caches',
  inbox: 'file:///App/Inbox',
};

function freshSystem(): System {
  return {
    session: { category: 'soloAmbient', mode: 'default', options: [], isActive: false },
    routeSampleRate: 48_000,
    isMicAllowed: true,
    isMicTaken: false,
    micUsers: new Set(),
    players: new Set(),
    notifications: createEmitter(),
    disk: new Map(Object.values(FOLDERS).map((uri) => [uri, 'folder'])),
    pickedFile: undefined,
  };
}

/** The parts of iOS that the mocked libraries share. A test sets them up, and looks at them after. */
export const ios = freshSystem();

export function resetIos(): void {
  Object.assign(ios, freshSystem());
}

export function beginCall(): void {
  ios.session.isActive = false;
  ios.micUsers.clear();
  ios.players.clear();
  ios.notifications.emit({ name: 'interruption', type: 'began' });
}

export function endCall(): void {
  ios.notifications.emit({ name: 'interruption', type: 'ended' });
}
