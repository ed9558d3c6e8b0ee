import { toneLetter, type SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { FIT_CENTS } from '@/src/theory/pitch/impliedFundamental';
import { describeNote, type PitchReference } from '@/src/theory/pitch/names';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { describeFundamental, describePitch, describeTone, KIND_TITLES } from './toneText';

function section(title: string, lines: string[]): string {
  return [title, ...(lines.length > 0 ? lines : ['None'])].join('\n');
}

export function spectralText(
  { inputs, tones, fundamentals }: SpelledSpectrum,
  selection: Spelled<SpectrumPitch>[],
  reference: PitchReference,
): string {
  return [
    section(
      `Spectral, at A4 = ${reference.a4Hz} Hz`,
      inputs.map((input, index) => `${toneLetter(index)} = ${describeNote(input)}`),
    ),
    ...(selection.length > 0 ? [section('Selected', selection.map(describePitch))] : []),
    section(
      `Implied fundamentals, within ${FIT_CENTS} cents`,
      fundamentals.map(describeFundamental),
    ),
    ...Object.entries(KIND_TITLES).map(([kind, title]) =>
      section(title, tones.filter((tone) => tone.kind === kind).map(describeTone)),
    ),
  ].join('\n\n');
}
