import { mixClicks, silenceAt, type MixState } from './clickMixer';
import { clicksBetween, type Click, type ClickSequence } from './clickSequence';
import { createClickBank } from './clickSynthesis';
import { WAV_BYTES_PER_FRAME, wavHeader } from './files/writeWav';

export const MAX_WAV_SECONDS = 30 * 60;

const SAMPLE_RATE = 48_000;
/** Mixed at the file's own scale, samples become integers in one native copy, not in a loop. */
const FULL_SCALE = 0x8000;
const SLICE_FRAMES = 2 * SAMPLE_RATE;
/** Under 8 MiB, even of the longest sound. */
const MAX_KEPT_STRETCHES = 200;

/** What sounds from one click up to the next, without the silence at its end. */
interface Stretch {
  bytes: Uint8Array;
  /** Its frames count from the next stretch's start. */
  next: MixState;
}

type StretchMixer = (state: MixState, click: Click | undefined, frameCount: number) => Stretch;

function movedBack({ ringing, limiterGain }: MixState, frameCount: number): MixState {
  const moved = ringing.map(({ sound, startFrame }) => ({
    sound,
    startFrame: startFrame - frameCount,
  }));
  return { frame: 0, ringing: moved, limiterGain };
}

/** A track is the same few stretches over and over, so each is mixed once and then copied. */
function createStretchMixer(): StretchMixer {
  const bank = createClickBank(SAMPLE_RATE, FULL_SCALE);
  const sounds: Float32Array[] = [];
  const kept = new Map<string, Stretch>();

  return (state, click, frameCount) => {
    const clicks = click ? [{ ...click, frame: 0 }] : [];
    const struck = clicks.map(({ soundSetId, role }) => bank(soundSetId, role));
    sounds.push(...struck.filter((sound) => !sounds.includes(sound)));
    const stillRinging = state.ringing.filter(({ sound }) => !struck.includes(sound));
    const voices = [...stillRinging, ...struck.map((sound) => ({ sound, startFrame: 0 }))];
    const ends = voices.map(({ sound, startFrame }) => startFrame + sound.length);
    const soundingFrames = Math.min(frameCount, Math.max(0, ...ends));

    const voiceKeys = voices.map(
      ({ sound, startFrame }) => `${sounds.indexOf(sound)}@${startFrame}`,
    );
    const key = [...voiceKeys, state.limiterGain, soundingFrames].join();
    let stretch = kept.get(key);
    if (!stretch) {
      const { samples, next } = mixClicks(state, clicks, soundingFrames, bank, FULL_SCALE);
      const bytes = new Uint8Array(new Int16Array(samples).buffer);
      stretch = { bytes, next: movedBack(next, frameCount) };
      if (kept.size === MAX_KEPT_STRETCHES) kept.clear();
      kept.set(key, stretch);
    }
    return stretch;
  };
}

export interface SlicedFile {
  size: number;
  /** The file's bytes, in order, each slice made when it is asked for. */
  slices: Generator<Uint8Array>;
}

/** A sequence that ends, as a mono WAV file at 48 kHz. */
export function clickWav(sequence: ClickSequence): SlicedFile {
  const frameCount = Math.round(sequence.durationSeconds * SAMPLE_RATE);
  const header = wavHeader(frameCount, SAMPLE_RATE);

  function* slices(): Generator<Uint8Array> {
    yield header;
    const mixStretch = createStretchMixer();
    let state = silenceAt(0);
    for (let fromFrame = 0; fromFrame < frameCount; fromFrame += SLICE_FRAMES) {
      const toFrame = Math.min(frameCount, fromFrame + SLICE_FRAMES);
      const clicks = clicksBetween(sequence, SAMPLE_RATE, fromFrame, toFrame);
      const slice = new Uint8Array((toFrame - fromFrame) * WAV_BYTES_PER_FRAME);
      // The first stretch has no click: it is whatever still rings from the slice before.
      [undefined, ...clicks].forEach((click, index) => {
        const frame = click?.frame ?? fromFrame;
        const stretch = mixStretch(state, click, (clicks[index]?.frame ?? toFrame) - frame);
        slice.set(stretch.bytes, (frame - fromFrame) * WAV_BYTES_PER_FRAME);
        state = stretch.next;
      });
      yield slice;
    }
  }

  return { size: header.length + frameCount * WAV_BYTES_PER_FRAME, slices: slices() };
}
