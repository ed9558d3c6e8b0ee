import type { Analysis } from '@/src/data/analyses';
import type { Moment, PartialPeak } from '@/src/dsp/spectrum/moment';
import { formatGrouped } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import { describeFrequency } from '@/src/theory/pitch/names';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { formatTime } from '@/src/theory/time/clock';
import {
  describePartial,
  FUNDAMENTAL_REMARKS,
  listingRule,
  summarizeAnalysis,
} from './analysisText';

function findings(moment: Moment, selection: PartialPeak[], notation: Notation): string[] {
  const { partials, fundamental } = moment;
  if (partials.length === 0) return ['Silence: no partials.'];
  const remark = fundamental && FUNDAMENTAL_REMARKS[fundamental.kind];
  return [
    `Implied fundamental: ${fundamental ? describeFrequency(fundamental.hz, notation) : 'none'}`,
    ...(remark ? [remark] : []),
    '',
    ...(selection.length > 0 ? ['Selected:', ...selection.map(describePartial), ''] : []),
    `${listingRule(moment)}:`,
    ...partials.map(describePartial),
  ];
}

export function spectrogramText(
  analysis: Analysis,
  moment: Moment,
  selection: PartialPeak[],
  notation: Notation,
): string {
  return [
    `Spectrogram of “${analysis.name}” at ${formatTime(moment.timeMs)}`,
    ...findings(moment, selection, notation),
    '',
    `${summarizeAnalysis(analysis)} · FFT ${formatGrouped(analysis.fftSize)}, Hann window`,
    `A4 = ${formatHz(notation.a4Hz)} Hz. A full-scale sine is 0 dB.`,
  ].join('\n');
}
