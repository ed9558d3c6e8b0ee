import { wavData, wavHeader } from '@/src/dsp/files/writeWav';
import type { AudioFiles } from '@/src/services/analyses/audioFiles';
import type { PlayRequest, TapeDeck } from '@/src/services/analyses/tapeDeck';
import { tone } from './signals';

/** Low, so that ten minutes of it are quick to make. */
const SAMPLE_RATE = 8000;
const RUNNING_PATH = 'recorder/take.wav';
/** A whole number of cycles of A4, so that one follows another without a click. */
const BLOCK_MS = 25;
const BLOCK = wavData(
  tone(
    440,
    { sampleRate: SAMPLE_RATE, length: (SAMPLE_RATE * BLOCK_MS) / 1000 },
    { partials: [1] },
  ),
);

interface FakeTapeDeck extends TapeDeck {
  denyMic(): void;
  isRecording(): boolean;
  playing(): PlayRequest | null;
}

/**
 * Its microphone hears A4 for as long as it records, by `Date.now()`. It writes as it goes, under a
 * header that gives no length, as a recorder does until it is stopped.
 */
export function createFakeTapeDeck(files: AudioFiles): FakeTapeDeck {
  let isAllowed = true;
  let openTakes = 0;
  let playing: PlayRequest | null = null;

  return {
    requestPermission: async () => isAllowed,

    async record(maxMs) {
      const startMs = Date.now();
      const elapsedMs = (): number => Math.min(maxMs, Date.now() - startMs);
      let writtenMs = 0;

      function write(): void {
        for (; writtenMs < elapsedMs(); writtenMs += BLOCK_MS) files.append(RUNNING_PATH, BLOCK);
      }

      files.append(RUNNING_PATH, wavHeader(0, SAMPLE_RATE));
      openTakes += 1;
      return {
        status() {
          write();
          return { isRecording: elapsedMs() < maxMs, elapsedMs: elapsedMs(), levelDb: -15 };
        },
        async finish(path) {
          openTakes -= 1;
          write();
          files.move(RUNNING_PATH, path);
        },
      };
    },

    salvage(newPath) {
      if (files.open(RUNNING_PATH)) files.move(RUNNING_PATH, newPath());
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
