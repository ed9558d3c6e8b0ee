import { wavFile } from '@/src/dsp/files/writeWav';
import type { AudioFiles } from '@/src/services/analyses/audioFiles';
import type { PlayRequest, TapeDeck } from '@/src/services/analyses/tapeDeck';
import { tone } from './signals';

/** Low, so that ten minutes of it are quick to make. */
const SAMPLE_RATE = 8000;

interface FakeTapeDeck extends TapeDeck {
  denyMic(): void;
  isRecording(): boolean;
  playing(): PlayRequest | null;
}

/** Its microphone hears A4 for as long as it records, by `Date.now()`. */
export function createFakeTapeDeck(files: AudioFiles): FakeTapeDeck {
  let isAllowed = true;
  let openTakes = 0;
  let playing: PlayRequest | null = null;

  return {
    requestPermission: async () => isAllowed,

    async record(maxMs) {
      const startMs = Date.now();
      const elapsedMs = (): number => Math.min(maxMs, Date.now() - startMs);
      openTakes += 1;
      return {
        status: () => ({ isRecording: elapsedMs() < maxMs, elapsedMs: elapsedMs(), levelDb: -15 }),
        async finish(path) {
          openTakes -= 1;
          const span = { sampleRate: SAMPLE_RATE, length: (elapsedMs() * SAMPLE_RATE) / 1000 };
          files.append(path, wavFile(tone(440, span, { partials: [1] }), SAMPLE_RATE));
        },
      };
    },

    async play(request) {
      const startMs = Date.now();
      playing = request;
      return {
        positionMs: () => request.fromMs + Date.now() - startMs,
        stop() {
          if (playing === request) playing = null;
        },
      };
    },

    denyMic() {
      isAllowed = false;
    },
    isRecording: () => openTakes > 0,
    playing: () => playing,
  };
}
