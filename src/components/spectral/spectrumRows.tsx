import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import type { CombinationKind, SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { NARROW_WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { GUTTER, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { NearestPitch } from './NearestPitch';
import { toneRows } from './toneRows';
import { describePitch, describeSources, TABLE_FOOTNOTE } from './toneText';
import { WithReinforcedBadge } from './WithReinforcedBadge';

const SHORT_KINDS: Record<CombinationKind, string> = {
  difference: 'Tartini',
  sum: 'Sum',
  secondOrder: '2nd order',
};

type PitchColumn = Column<Spelled<SpectrumPitch>>;

const HZ: PitchColumn = {
  title: 'Hz',
  width: 68,
  cell: ({ hz }) => formatHz(hz),
  color: ({ reinforced }) => (reinforced ? colors.teal : undefined),
};
const SOURCES: PitchColumn = {
  title: 'From',
  cell: (pitch) => (
    <WithReinforcedBadge tone={pitch}>
      <Text variant="smallNumber" style={styles.sources}>
        {describeSources(pitch)}
      </Text>
      {!pitch.reinforced && (
        <Text variant="caption" fit>
          {SHORT_KINDS[pitch.tones[0].kind]}
        </Text>
      )}
    </WithReinforcedBadge>
  ),
};
const SEMITONE_COLUMNS: PitchColumn[] = [
  HZ,
  { title: 'Pitch', width: 68, cell: (pitch) => <NearestPitch tone={pitch} /> },
  GUTTER,
  SOURCES,
];
const MICROTONE_COLUMNS: PitchColumn[] = [
  HZ,
  { title: 'Pitch', width: 40, cell: (pitch) => <NearestPitch tone={pitch} stacked /> },
  NARROW_WRITTEN_COLUMN,
  SOURCES,
];

/** The combination tones on a phone: a row for each pitch, from the lowest up. */
export function spectrumRows(
  { pitches, noteheads }: SpelledSpectrum,
  hasMicrotones: boolean,
): ReactElement[] {
  const reinforcedCount = noteheads.filter((pitch) => pitch.reinforced).length;
  return [
    <SectionBar key="title" title="Combination tones" note={`${reinforcedCount} reinforced`} />,
    ...toneRows<Spelled<SpectrumPitch>>({
      columns: hasMicrotones ? MICROTONE_COLUMNS : SEMITONE_COLUMNS,
      items: pitches.filter((pitch) => pitch.tones.length > 0),
      describe: describePitch,
      nameOf: describeSources,
    }),
    <Hint key="footnote">{TABLE_FOOTNOTE}</Hint>,
  ];
}

const styles = StyleSheet.create({
  sources: { maxWidth: '100%' },
});
