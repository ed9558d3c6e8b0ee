import { nearestKey } from './frequency';
import type { Spelling } from './names';
import { isBlackKey, MAX_ALTERATION, midiOf, spellPitch, type SpelledPitch } from './spelledPitch';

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

/** For a pitch whose letter means nothing. A quarter tone is written from the white key beside it. */
export function roundFreely(
  pitch: SpelledPitch,
  fraction: ToneFraction,
  spelling: Spelling,
): SpelledPitch {
  const { midi, cents } = nearestKey({ midi: midiOf(pitch), cents: pitch.cents });
  const rounded = roundOnLetter(spellPitch({ midi, cents }, spelling), fraction);
  if (rounded.microtone?.kind !== 'quarter') return rounded;
  const [down, up] = cents < 0 ? [-1, 0] : [0, 1];
  const [usual, other] = spelling === 'sharps' ? [down, up] : [up, down];
  const shift = isBlackKey(midi + usual) ? other : usual;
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
  const centsOfSign = Math.round(100 * pitch.alteration + pitch.cents - rounded.cents);
  const hasSign = Math.abs(centsOfSign) <= 100 * MAX_ALTERATION;
  return hasSign ? rounded : roundFreely(pitch, fraction, spelling);
}
