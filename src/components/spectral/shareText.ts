import { toneLetter, type Spectrum } from '@/src/theory/pitch/combinationTones';
import { FIT_CENTS } from '@/src/theory/pitch/impliedFundamental';
import { describeFrequency, type PitchReference } from '@/src/theory/pitch/names';
import { describeFundamental, describeTone, KIND_TITLES } from './toneText';

function section(title: string, lines: string[]): string {
  return [title, ...(lines.length > 0 ? lines : ['None'])].join('\n');
}

export function spectralText(
  { inputsHz, tones, fundamentals }: Spectrum,
  reference: PitchReference,
): string {
  return [
    section(
      `Spectral, at A4 = ${reference.a4Hz} Hz`,
      inputsHz.map((hz, index) => `${toneLetter(index)} = ${describeFrequency(hz, reference)}`),
    ),
    section(
      `Implied fundamentals, within ${FIT_CENTS} cents`,
      fundamentals.map((fundamental) => describeFundamental(fundamental, reference)),
    ),
    ...Object.entries(KIND_TITLES).map(([kind, title]) =>
      section(
        title,
        tones.filter((tone) => tone.kind === kind).map((tone) => describeTone(tone, reference)),
      ),
    ),
  ].join('\n\n');
}
