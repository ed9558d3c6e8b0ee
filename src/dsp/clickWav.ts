import { mixClicks, silenceAt, type MixState, type Voice } from './clickMixer';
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

/** The sound that is struck at a stretch's start, and the others that still ring. */
function voicesIn({ ringing }: MixState, struck: Float32Array | undefined): Voice[] {
  if (!struck) return ringing;
  return [...ringing.filter(({ sound }) => sound !== struck), { sound: struck, startFrame: 0 }];
}

/** A track is the same few stretches over and over, so each is mixed once and then copied. */
function createStretchMixer(): StretchMixer {
  const bank = createClickBank(SAMPLE_RATE, FULL_SCALE);
  const sounds: Float32Array[] = [];
  const kept = new Map<string, Stretch>();

  function keyOf({ sound, startFrame }: Voice): string {
    if (!sounds.includes(sound)) sounds.push(sound);
    return `${sounds.indexOf(sound)}@${startFrame}`;
  }

  return (state, click, frameCount) => {
    const voices = voicesIn(state, click && bank(click.soundSetId, click.role));
    const ends = voices.map(({ sound, startFrame }) => startFrame + sound.length);
    const soundingFrames = Math.min(frameCount, Math.max(0, ...ends));
    const key = [...voices.map(keyOf), state.limiterGain, soundingFrames].join();
    const known = kept.get(key);
    if (known) return known;

    const clicks = click ? [{ ...click, frame: 0 }] : [];
    const { samples, next } = mixClicks(state, clicks, soundingFrames, bank, FULL_SCALE);
    const bytes = new Uint8Array(new Int16Array(samples).buffer);
    const stretch = { bytes, next: movedBack(next, frameCount) };
    if (kept.size === MAX_KEPT_STRETCHES) kept.clear();
    kept.set(key, stretch);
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
