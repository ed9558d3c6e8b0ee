import { sum } from '../sum';
import {
  isSounded,
  spectrumOf,
  type CombinationTone,
  type SpectrumPitch,
} from './combinationTones';
import { centsBetween, frequencyToHz, isAudible, type Frequency } from './frequency';
import { seriesPartial } from './harmonicSeries';
import type { ImpliedFundamental } from './impliedFundamental';
import type { Spelling } from './names';
import { noteAt, type Notation, type Spelled, type SpelledNote } from './spelledNote';
import type { SpelledPitch } from './spelledPitch';

export interface SpelledSpectrum {
  inputs: SpelledNote[];
  tones: Spelled<CombinationTone>[];
  fundamentals: Spelled<ImpliedFundamental>[];
  pitches: Spelled<SpectrumPitch>[];
  noteheads: Spelled<SpectrumPitch>[];
  /** The fundamental that any Helmholtz–Ellis signs count from. */
  justRootHz: number | undefined;
}

/** A pitch typed to a tenth of a cent lies this close to the ratio that it stands for. */
const JUST_CENTS = 0.1;
/** A difference tone magnifies that error. */
const JUST_TONE_CENTS = 2;

/** What arises from B♭, D and F is named with flats. */
function spellingOf(inputs: Frequency[], usual: Spelling): Spelling {
  const sharps = sum(
    inputs.map((input) => (typeof input === 'number' ? 0 : (input.alteration ?? 0))),
  );
  if (sharps === 0) return usual;
  return sharps > 0 ? 'sharps' : 'flats';
}

function isJustOver({ hz, harmonics }: ImpliedFundamental, inputsHz: number[]): boolean {
  return harmonics.every(
    (harmonic, index) => Math.abs(centsBetween(harmonic * hz, inputsHz[index])) < JUST_CENTS,
  );
}

/** Null for a tone that is not a partial of the root. */
function writeAsPartial(hz: number, rootHz: number, notation: Notation): SpelledPitch | null {
  const number = Math.round(hz / rootHz);
  const errorCents = centsBetween(number * rootHz, hz);
  if (Math.abs(errorCents) > JUST_TONE_CENTS) return null;
  const { written } = seriesPartial(rootHz, 'harmonic', number, notation);
  return { ...written, cents: written.cents + errorCents };
}

/** In Helmholtz–Ellis, a just chord and its tones are written as partials of its fundamental. */
export function spellSpectrum(frequencies: Frequency[], notation: Notation): SpelledSpectrum {
  const inputsHz = frequencies.map((frequency) => frequencyToHz(frequency, notation.a4Hz));
  const { tones, fundamentals, pitches, noteheads } = spectrumOf(inputsHz);
  const derived = { ...notation, spelling: spellingOf(frequencies, notation.spelling) };
  const root: ImpliedFundamental | undefined = fundamentals[0];
  const justRoot =
    notation.accidentals === 'just' && root && isJustOver(root, inputsHz) ? root : null;

  function spell<T extends { hz: number }>(item: T): Spelled<T> {
    const input = inputsHz.indexOf(item.hz);
    const note = input < 0 ? noteAt(item.hz, derived) : noteAt(frequencies[input], notation);
    const asPartial = justRoot && writeAsPartial(item.hz, justRoot.hz, derived);
    return { ...item, nearest: note.nearest, written: asPartial ?? note.written };
  }

  return {
    inputs: inputsHz.map((hz) => spell({ hz })),
    tones: tones.map(spell),
    fundamentals: fundamentals.map(spell),
    pitches: pitches.map(spell),
    noteheads: noteheads.map(spell),
    justRootHz: justRoot?.hz,
  };
}

/** The noteheads of the inputs, or of all that can be heard. */
export function chordOf(
  { noteheads }: SpelledSpectrum,
  which: 'inputs' | 'all',
): Spelled<SpectrumPitch>[] {
  const heard = noteheads.filter((pitch) => isSounded(pitch) && isAudible(pitch.hz));
  return which === 'all' ? heard : heard.filter(({ inputLetters }) => inputLetters.length > 0);
}
