import { wavData, wavHeader } from '@/src/dsp/files/writeWav';
import { levelDb } from '@/src/dsp/pitch/level';
import type { TapeDeck } from '@/src/services/analyses/tapeDeck';
import { audioElementFor, browserAudioFiles } from './browserAudioFiles';
import { browserMicrophone } from './browserMicrophone';

/** Records to and plays from the browser's stand-in for the audio folder. */
export const browserTapeDeck: TapeDeck = {
  requestPermission: browserMicrophone.requestPermission,

  async record(maxMs) {
    const chunks: Uint8Array[] = [];
    let header = wavHeader(0, 48_000);
    let frameCount = 0;
    let status = { isRecording: true, elapsedMs: 0, levelDb: -Infinity };

    const microphone = await browserMicrophone.start(
      (samples, sampleRate) => {
        if (!status.isRecording) return;
        chunks.push(wavData(samples));
        frameCount += samples.length;
        header = wavHeader(frameCount, sampleRate);
        const elapsedMs = (1000 * frameCount) / sampleRate;
        status = { isRecording: elapsedMs < maxMs, elapsedMs, levelDb: levelDb(samples) };
      },
      () => (status = { ...status, isRecording: false }),
    );

    return {
      status: () => status,
      async finish(path) {
        await microphone.stop();
        [header, ...chunks].forEach((bytes) => browserAudioFiles.append(path, bytes));
      },
    };
  },

  salvage() {
    // A take is held in memory here, and goes with its page.
  },

  async play({ path, fromMs, volume, onEnded }) {
    const audio = audioElementFor(path);
    audio.volume = volume;
    audio.currentTime = fromMs / 1000;
    audio.onended = onEnded;
    await audio.play();
    return {
      positionMs: () => audio.currentTime * 1000,
      stop() {
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
};
