import { mainSourceOf, type SpectrumPitch } from '../pitch/combinationTones';
import type { Notation, Spelled } from '../pitch/spelledNote';
import type { SpelledSpectrum } from '../pitch/spelledSpectrum';
import { pitchScore, type LabeledNote } from './pitchScore';
import type { Score } from './score';

/** The chord, and then each input, combination tone and implied fundamental. */
export function spectrumScore(
  { noteheads, justRootHz }: SpelledSpectrum,
  chord: Spelled<SpectrumPitch>[],
  notation: Notation,
): Score {
  function labeled(pitch: Spelled<SpectrumPitch>): LabeledNote {
    const labels = [mainSourceOf(pitch)];
    if (justRootHz && pitch.written.microtone?.kind === 'just') {
      labels.push(`${Math.round(pitch.hz / justRootHz)}/1`);
    }
    return { ...pitch, labels };
  }

  const pitches = { chord: chord.map(labeled), row: noteheads.map(labeled) };
  return pitchScore('Combination tones', pitches, notation);
}
