import { capitalize, formatDecimal } from '@/src/theory/format';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { describeNote, nameAndCents, type PitchReference } from '@/src/theory/pitch/names';
import { seriesChord } from '@/src/theory/pitch/seriesChord';
import { describeSteps } from './chordText';

function selectionLines(selection: SeriesPartial[], mode: SeriesMode): string[] {
  if (selection.length === 0) return [];
  const { proportion, name, steps } = seriesChord(
    selection.map(({ number }) => number),
    mode,
  );
  return [
    `Selected: ${proportion}${name === null ? '' : `, ${name}`}`,
    selection.map(({ written }) => nameAndCents(written, 1)).join(', '),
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
  const [fundamental] = series;
  return [
    `${capitalize(mode)} series of ${nameAndCents(fundamental.written, 1)}, at A4 = ${reference.a4Hz} Hz`,
    `Partial n = ${formatDecimal(fundamental.hz, 4)} Hz ${mode === 'harmonic' ? '×' : '÷'} n`,
    '',
    ...selectionLines(selection, mode),
    ...series.map((partial) => `${partial.number}: ${describeNote(partial)}`),
  ].join('\n');
}
