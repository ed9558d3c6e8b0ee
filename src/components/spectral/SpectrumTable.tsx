import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNotation } from '@/src/hooks/useNotation';
import { colors } from '@/src/theme';
import type { CombinationKind, SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { NARROW_WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { NearestPitch } from './NearestPitch';
import { ToneTable } from './ToneTable';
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
  SOURCES,
];
const MICROTONE_COLUMNS: PitchColumn[] = [
  { ...HZ, width: 60 },
  { title: 'Pitch', width: 40, cell: (pitch) => <NearestPitch tone={pitch} stacked /> },
  NARROW_WRITTEN_COLUMN,
  SOURCES,
];

interface Props {
  spectrum: SpelledSpectrum;
}

/** The combination tones on a phone: a row for each pitch, from the lowest up. */
export function SpectrumTable({ spectrum: { pitches, noteheads } }: Props): ReactNode {
  const { accidentals } = useNotation();
  const reinforcedCount = noteheads.filter((pitch) => pitch.reinforced).length;
  return (
    <>
      <SectionBar title="Combination tones" note={`${reinforcedCount} reinforced`} />
      <ToneTable<Spelled<SpectrumPitch>>
        columns={accidentals === 'semitone' ? SEMITONE_COLUMNS : MICROTONE_COLUMNS}
        items={pitches.filter((pitch) => pitch.tones.length > 0)}
        describe={describePitch}
        nameOf={describeSources}
      />
      <Hint>{TABLE_FOOTNOTE}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { maxWidth: '100%' },
});
