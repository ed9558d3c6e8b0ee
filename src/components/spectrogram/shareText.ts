import type { Analysis } from '@/src/data/analyses';
import type { Moment } from '@/src/dsp/spectrum/moment';
import { formatGrouped } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import { describeFrequency, type PitchReference } from '@/src/theory/pitch/names';
import { formatTimecode } from '@/src/theory/time/timecode';
import { describePartial, listingRule, summarizeAnalysis } from './analysisText';

function findings(moment: Moment, reference: PitchReference): string[] {
  const { partials, fundamentalHz, soundingHz } = moment;
  if (partials.length === 0) return ['Silence: no partials.'];
  return [
    `Implied fundamental: ${fundamentalHz === null ? 'none' : describeFrequency(fundamentalHz, reference)}`,
    ...(soundingHz === null ? [] : [`Sounds as: ${describeFrequency(soundingHz, reference)}`]),
    '',
    `${listingRule(moment)}:`,
    ...partials.map((partial) => describePartial(partial, reference)),
  ];
}

export function spectrogramText(
  analysis: Analysis,
  moment: Moment,
  reference: PitchReference,
): string {
  return [
    `Spectrogram of “${analysis.name}” at ${formatTimecode(moment.timeMs)}`,
    ...findings(moment, reference),
    '',
    `${summarizeAnalysis(analysis)} · FFT ${formatGrouped(analysis.fftSize)}, Hann window`,
    `A4 = ${formatHz(reference.a4Hz)} Hz. A full-scale sine is 0 dB.`,
  ].join('\n');
}
