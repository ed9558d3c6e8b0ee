import { capitalize, formatDecimal } from '@/src/theory/format';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { describeFrequency, detunedName, type PitchReference } from '@/src/theory/pitch/names';
import { seriesChord } from '@/src/theory/pitch/seriesChord';
import { describeSteps } from './chordText';

function selectionLines(
  selection: SeriesPartial[],
  mode: SeriesMode,
  reference: PitchReference,
): string[] {
  if (selection.length === 0) return [];
  const { proportion, name, steps } = seriesChord(
    selection.map(({ number }) => number),
    mode,
  );
  return [
    `Selected: ${proportion}${name === null ? '' : `, ${name}`}`,
    selection.map(({ hz }) => detunedName(hz, reference, 1)).join(', '),
    ...(steps.length > 0 ? [describeSteps(steps, mode)] : []),
    '',
  ];
}

export function harmonicSeriesText(
  series: SeriesPartial[],
  selection: SeriesPartial[],
  mode: SeriesMode,
  reference: PitchReference,
): string {
  const fundamentalHz = series[0].hz;
  return [
    `${capitalize(mode)} series of ${detunedName(fundamentalHz, reference, 1)}, at A4 = ${reference.a4Hz} Hz`,
    `Partial n = ${formatDecimal(fundamentalHz, 4)} Hz ${mode === 'harmonic' ? '×' : '÷'} n`,
    '',
    ...selectionLines(selection, mode, reference),
    ...series.map(({ number, hz }) => `${number}: ${describeFrequency(hz, reference)}`),
  ].join('\n');
}
