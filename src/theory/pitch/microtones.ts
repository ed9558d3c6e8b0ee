import { nearestKey } from './frequency';
import type { Spelling } from './names';
import { MAX_ALTERATION, midiOf, spellPitch, type SpelledPitch } from './spelledPitch';

export type ToneFraction = 'quarter' | 'sixth' | 'eighth';

const PARTS_PER_SEMITONE: Record<ToneFraction, number> = { quarter: 2, sixth: 3, eighth: 4 };

/** Keeps the letter. A quarter tone has a sign of its own, and a smaller fraction is an arrow. */
function roundOnLetter(pitch: SpelledPitch, fraction: ToneFraction): SpelledPitch {
  const parts = PARTS_PER_SEMITONE[fraction];
  const centsFromLetter = 100 * pitch.alteration + pitch.cents;
  const semitones = Math.round((centsFromLetter * parts) / 100) / parts;
  const isQuarterTone = Math.abs(semitones % 1) === 0.5;
  const alteration = (isQuarterTone ? Math.trunc(semitones) : Math.round(semitones)) || 0;
  const kind = isQuarterTone ? 'quarter' : fraction;
  const direction = semitones > alteration ? 1 : -1;
  return {
    ...pitch,
    alteration,
    microtone: semitones === alteration ? null : { kind, direction },
    cents: centsFromLetter - 100 * semitones,
  };
}

/** For a pitch whose letter means nothing. A quarter tone goes the way of the sharps or the flats. */
export function roundFreely(
  pitch: SpelledPitch,
  fraction: ToneFraction,
  spelling: Spelling,
): SpelledPitch {
  const { midi, cents } = nearestKey({ midi: midiOf(pitch), cents: pitch.cents });
  const rounded = roundOnLetter(spellPitch({ midi, cents }, spelling), fraction);
  if (rounded.microtone?.kind !== 'quarter') return rounded;
  const shift = spelling === 'sharps' ? Math.floor(cents / 100) : Math.ceil(cents / 100);
  return roundOnLetter(
    spellPitch({ midi: midi + shift, cents: cents - 100 * shift }, spelling),
    fraction,
  );
}

/** Rounds a pitch in semitones to a fraction of a tone, on its own letter as far as the signs go. */
export function roundPitch(
  pitch: SpelledPitch,
  fraction: ToneFraction,
  spelling: Spelling,
): SpelledPitch {
  const rounded = roundOnLetter(pitch, fraction);
  const { alteration, microtone } = rounded;
  const direction = microtone && microtone.kind !== 'just' ? microtone.direction : 0;
  const hasSign = Math.abs(alteration + direction) <= MAX_ALTERATION;
  return hasSign ? rounded : roundFreely(pitch, fraction, spelling);
}
