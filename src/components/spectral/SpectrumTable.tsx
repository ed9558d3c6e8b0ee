import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import type { CombinationKind, SpectrumPitch } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import { PitchLabel } from '../notation/PitchLabel';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { ToneTable } from './ToneTable';
import { describePitch, sourcesOf, TABLE_FOOTNOTE } from './toneText';
import { WithReinforcedBadge } from './WithReinforcedBadge';

const SHORT_KINDS: Record<CombinationKind, string> = {
  difference: 'Tartini',
  sum: 'Sum',
  secondOrder: '2nd order',
};

const COLUMNS: Column<SpectrumPitch>[] = [
  {
    title: 'Hz',
    width: 68,
    cell: ({ hz }) => formatHz(hz),
    color: ({ reinforced }) => (reinforced ? colors.teal : undefined),
  },
  { title: 'Pitch', width: 68, cell: ({ hz }) => <PitchLabel hz={hz} /> },
  {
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
  },
];

interface Props {
  pitches: SpectrumPitch[];
}

/** The combination tones on a phone: a row for each pitch, from the lowest up. */
export function SpectrumTable({ pitches }: Props): ReactNode {
  const reference = usePitchReference();
  const reinforcedCount = pitches.filter((pitch) => pitch.reinforced).length;
  return (
    <>
      <SectionBar title="Combination tones" note={`${reinforcedCount} reinforced`} />
      <ToneTable
        columns={COLUMNS}
        items={pitches.filter((pitch) => pitch.tones.length > 0)}
        describe={(pitch) => describePitch(pitch, reference)}
        nameOf={sourcesOf}
      />
      <Hint>{TABLE_FOOTNOTE}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { maxWidth: '100%' },
});
