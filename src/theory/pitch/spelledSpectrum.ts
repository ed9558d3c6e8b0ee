import {
  isSounded,
  REINFORCING_CENTS,
  sourcesOf,
  spectrumOf,
  type CombinationTone,
  type SpectrumPitch,
} from './combinationTones';
import { centsBetween, frequencyToHz, isAudible, type Frequency, type Pitch } from './frequency';
import { oddPart, partialInterval, seriesPartial } from './harmonicSeries';
import type { ImpliedFundamental } from './impliedFundamental';
import {
  inSemitones,
  noteAt,
  noteFrom,
  type Notation,
  type Spelled,
  type SpelledNote,
} from './spelledNote';
import { midiOf, spellingAmong } from './spelledPitch';

export interface SpelledSpectrum {
  inputs: SpelledNote[];
  tones: Spelled<CombinationTone>[];
  fundamentals: Spelled<ImpliedFundamental>[];
  pitches: Spelled<SpectrumPitch>[];
  noteheads: Spelled<SpectrumPitch>[];
  /** The fundamental that any Helmholtz–Ellis signs count from. */
  justRootHz: number | undefined;
}

/** The highest implied fundamental. */
interface Root {
  hz: number;
  pitch: Required<Pitch>;
  /** The inputs are its exact partials. */
  isJust: boolean;
}

export type ChordChoice = 'inputs' | 'all' | 'selected';

/** A pitch typed to a tenth of a cent lies this close to the ratio that it stands for. */
const JUST_CENTS = 0.1;
/** A difference tone magnifies that error. */
const JUST_TONE_CENTS = 2;

function isNamed(input: Frequency): input is Pitch {
  return typeof input !== 'number';
}

function isJustOver({ hz, harmonics }: ImpliedFundamental, inputsHz: number[]): boolean {
  return harmonics.every(
    (harmonic, index) => Math.abs(centsBetween(harmonic * hz, inputsHz[index])) < JUST_CENTS,
  );
}

/** Spelled from its simplest partial, a named one if any is: D and F imply B♭, and not A♯. */
function pitchOf(
  { hz, harmonics }: ImpliedFundamental,
  inputs: Frequency[],
  notation: Notation,
): Root['pitch'] {
  const partials = inputs
    .map((input, index) => ({ input, number: harmonics[index] }))
    .sort((a, b) => oddPart(a.number) - oddPart(b.number));
  const { input, number } = partials.find((partial) => isNamed(partial.input)) ?? partials[0];
  const below = seriesPartial(input, 'subharmonic', number, inSemitones(notation));
  const { alteration, cents } = below.written;
  return { midi: midiOf(below.written), alteration, cents: cents + centsBetween(below.hz, hz) };
}

/** Null for a tone that is neither the root nor a partial of a just chord's root. */
function spellAsPartial(hz: number, root: Root, notation: Notation): SpelledNote | null {
  const number = Math.round(hz / root.hz);
  const isOnPartial = Math.abs(centsBetween(number * root.hz, hz)) <= JUST_TONE_CENTS;
  if (!isOnPartial || (number > 1 && !root.isJust)) return null;
  const { factors } = partialInterval('harmonic', number);
  return noteFrom(root.pitch, { cents: centsBetween(root.hz, hz), factors }, notation);
}

/**
 * A just chord's tones are spelled as partials of its root, if an input has a name to spell from.
 * Helmholtz–Ellis writes any just chord so, the inputs too.
 */
export function spellSpectrum(inputs: Frequency[], notation: Notation): SpelledSpectrum {
  const inputsHz = inputs.map((input) => frequencyToHz(input, notation.a4Hz));
  const { tones, fundamentals, pitches, noteheads } = spectrumOf(inputsHz);
  const highest: ImpliedFundamental | undefined = fundamentals[0];
  const root: Root | undefined = highest && {
    hz: highest.hz,
    pitch: pitchOf(highest, inputs, notation),
    isJust: isJustOver(highest, inputsHz),
  };
  const named = inputs.filter(isNamed);
  const hasNames = named.length > 0;
  const hasJustSigns = notation.accidentals === 'just' && root?.isJust;
  const spelling = spellingAmong(
    (root && hasNames ? [root.pitch, ...named] : named).map(({ alteration = 0 }) => alteration),
    notation.spelling,
  );

  /** A tone on an input's notehead takes that input's name. Null for any other tone. */
  function spellAsInput(hz: number): SpelledNote | null {
    const distances = inputsHz.map((inputHz) => Math.abs(inputHz - hz));
    const nearest = distances.indexOf(Math.min(...distances));
    const cents = centsBetween(inputsHz[nearest], hz);
    if (Math.abs(cents) > REINFORCING_CENTS) return null;
    const input = inputs[nearest];
    return noteAt(isNamed(input) ? { ...input, cents: input.cents + cents } : hz, notation);
  }

  function spell<T extends { hz: number }>(item: T): Spelled<T> {
    const spellsFromRoot = root && (hasNames || hasJustSigns);
    const partial = spellsFromRoot ? spellAsPartial(item.hz, root, notation) : null;
    const note =
      spellAsInput(item.hz) ??
      (hasNames && partial ? partial : noteAt(item.hz, { ...notation, spelling }));
    return { ...note, ...item, written: hasJustSigns && partial ? partial.written : note.written };
  }

  return {
    inputs: inputsHz.map((hz) => spell({ hz })),
    tones: tones.map(spell),
    fundamentals: fundamentals.map(spell),
    pitches: pitches.map(spell),
    noteheads: noteheads.map(spell),
    justRootHz: hasJustSigns ? root.hz : undefined,
  };
}

/** A difference is named from the higher input, so 'b−a' is 'a−b' once a is raised above b. */
function hasSource(pitch: SpectrumPitch, source: string): boolean {
  const turned = source.replace(/^(.)−(.)$/, '$2−$1');
  return sourcesOf(pitch).some((each) => each === source || each === turned);
}

function isSelected(pitch: SpectrumPitch, selected: string[]): boolean {
  return selected.some((source) => hasSource(pitch, source));
}

/** A selection lists sources, such as 'b−a', so that it follows a change of the inputs. */
export function toggleTone(selected: string[], pitch: SpectrumPitch): string[] {
  return isSelected(pitch, selected)
    ? selected.filter((source) => !hasSource(pitch, source))
    : [...selected, ...sourcesOf(pitch)];
}

/** The chosen noteheads, as far as they can be heard. */
export function chordOf(
  { noteheads }: SpelledSpectrum,
  choice: ChordChoice,
  selected: string[],
): Spelled<SpectrumPitch>[] {
  const heard = noteheads.filter((pitch) => isSounded(pitch) && isAudible(pitch.hz));
  switch (choice) {
    case 'inputs':
      return heard.filter(({ inputLetters }) => inputLetters.length > 0);
    case 'selected':
      return heard.filter((pitch) => isSelected(pitch, selected));
    case 'all':
      return heard;
  }
}
