import { AudioContext, AudioManager, type SessionOptions } from 'react-native-audio-api';
import type { AudioDevice, SessionMode } from './audioDevice';

/** Both categories play with the silent switch on and with the screen locked. */
const SESSION_OPTIONS: Record<SessionMode, SessionOptions> = {
  playback: { iosCategory: 'playback', iosMode: 'default' },
  playAndRecord: {
    iosCategory: 'playAndRecord',
    // The other modes filter for speech, which removes low notes.
    iosMode: 'measurement',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  },
};

export const nativeAudioDevice: AudioDevice = {
  activate(mode) {
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
    return AudioManager.setAudioSessionActivity(true);
  },
  deactivate: () => AudioManager.setAudioSessionActivity(false),
  createContext: () => new AudioContext(),
  onInterrupted(listener) {
    // Unless interruptions are observed, the library restarts sound and microphone when one ends.
    AudioManager.observeAudioInterruptions(true);
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener();
    });
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener();
    });
  },
};
