import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNotation } from '@/src/hooks/useNotation';
import { colors } from '@/src/theme';
import type { CombinationKind, SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import { WRITTEN_COLUMN } from '../notation/writtenColumn';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { NearestPitch } from './NearestPitch';
import { ToneTable } from './ToneTable';
import { describePitch, sourcesOf, TABLE_FOOTNOTE } from './toneText';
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
const PITCH: PitchColumn = {
  title: 'Pitch',
  cell: (pitch) => <NearestPitch tone={pitch} />,
};
const SOURCES: PitchColumn = {
  title: 'From',
  cell: (pitch) => (
    <WithReinforcedBadge tone={pitch}>
      <Text variant="smallNumber" style={styles.sources}>
        {sourcesOf(pitch)}
      </Text>
      {!pitch.reinforced && (
        <Text variant="caption" fit>
          {SHORT_KINDS[pitch.tones[0].kind]}
        </Text>
      )}
    </WithReinforcedBadge>
  ),
};
const SEMITONE_COLUMNS: PitchColumn[] = [HZ, { ...PITCH, width: 68 }, SOURCES];
const MICROTONE_COLUMNS: PitchColumn[] = [
  HZ,
  { ...PITCH, width: 42 },
  { ...WRITTEN_COLUMN, width: 60 },
  SOURCES,
];

interface Props {
  pitches: Spelled<SpectrumPitch>[];
}

/** The combination tones on a phone: a row for each pitch, from the lowest up. */
export function SpectrumTable({ pitches }: Props): ReactNode {
  const { accidentals } = useNotation();
  const reinforcedCount = pitches.filter((pitch) => pitch.reinforced).length;
  return (
    <>
      <SectionBar title="Combination tones" note={`${reinforcedCount} reinforced`} />
      <ToneTable
        columns={accidentals === 'semitone' ? SEMITONE_COLUMNS : MICROTONE_COLUMNS}
        items={pitches.filter((pitch) => pitch.tones.length > 0)}
        describe={describePitch}
        nameOf={(pitch) => sourcesOf(pitch)}
      />
      <Hint>{TABLE_FOOTNOTE}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { maxWidth: '100%' },
});
