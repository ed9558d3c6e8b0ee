import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  IOSOutputFormat,
  RecordingPresets,
  type AudioRecorder,
  type NativeAudioModule,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { nativeMicrophone } from '../audio/nativeMicrophone';
import { entriesIn, fileAt, moveEntry, recorderFolder } from './nativeAudioFiles';
import type { TapeDeck } from './tapeDeck';

/** Uncompressed, because a lossy encoder drops the quiet partials. */
const MONO_WAV: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: '.wav',
  // iOS may empty the caches before a killed take is salvaged.
  directory: 'document',
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 48_000 * 16,
  isMeteringEnabled: true,
  ios: {
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.MAX,
    linearPCMBitDepth: 16,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
};

/** Outside its hook, the recorder takes the platform's options beside the common ones. */
function createRecorder(library: NativeAudioModule): AudioRecorder {
  return new library.AudioRecorder({ ...MONO_WAV, ...MONO_WAV.ios });
}

/**
 * It leaves the audio session as the engine has set it. So it never calls `setAudioModeAsync`, which
 * picks a headset's call microphone, or `prepareToRecordAsync`, which turns voice filtering on.
 *
 * expo-audio resumes whatever is only paused, so each recorder and player is released after use.
 */
export const nativeTapeDeck: TapeDeck = {
  requestPermission: nativeMicrophone.requestPermission,

  async record(maxMs) {
    const recorder = createRecorder(AudioModule);
    try {
      // Given a duration, the library goes straight to iOS's recorder, which prepares itself.
      recorder.record({ forDuration: maxMs / 1000 });
      // The library's own status says that it records even when iOS has refused.
      if (!recorder.isRecording) throw new Error('The recorder did not start');
    } catch (error) {
      recorder.release();
      throw error;
    }

    return {
      status() {
        const { durationMillis: elapsedMs, metering: levelDb = -Infinity } = recorder.getStatus();
        return { isRecording: recorder.isRecording, elapsedMs, levelDb };
      },
      async finish(path) {
        try {
          await recorder.stop();
          if (recorder.uri) moveEntry(new File(recorder.uri), fileAt(path));
        } finally {
          recorder.release();
        }
      },
    };
  },

  salvage(newPath) {
    entriesIn(recorderFolder()).forEach((file) => moveEntry(file, fileAt(newPath())));
  },

  async play({ path, fromMs, volume, onEnded, onFailed }) {
    // Otherwise it ends the session 100 ms after stopping, under whichever tone has started since.
    const player = createAudioPlayer(fileAt(path).uri, { keepAudioSessionActive: true });
    player.volume = volume;
    let phase: 'loading' | 'seeking' | 'playing' | 'stopped' = 'loading';

    async function begin(): Promise<void> {
      phase = 'seeking';
      // Without tolerances of zero, iOS may start anywhere nearby.
      await player.seekTo(fromMs / 1000, 0, 0);
      if (phase !== 'seeking') return;
      phase = 'playing';
      player.play();
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onFailed();
      else if (status.didJustFinish) onEnded();
      else if (status.isLoaded && phase === 'loading') begin().catch(onFailed);
    });

    return {
      positionMs: () => (phase === 'playing' ? player.currentTime * 1000 : fromMs),
      stop() {
        phase = 'stopped';
        subscription.remove();
        player.pause();
        player.release();
      },
    };
  },
};
