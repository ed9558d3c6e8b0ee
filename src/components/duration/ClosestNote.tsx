import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { capitalize, formatDecimal, formatSigned } from '@/src/theory/format';
import { beatsIn, byCloseness, type NoteLength } from '@/src/theory/time/duration';
import { noteName } from '@/src/theory/time/noteValue';
import { formatBpm } from '@/src/theory/time/tempo';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Card } from '../ui/Card';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';
import { NearbyNotes } from './NearbyNotes';

const NOTES_DRAWN = 4;

interface Props {
  durationMs: number;
  bpm: number;
  table: NoteLength[];
}

export function ClosestNote({ durationMs, bpm, table }: Props): ReactNode {
  const nearby = byCloseness(table, durationMs).slice(0, NOTES_DRAWN);
  const { note, ms } = nearby[0];
  const difference = formatSigned(durationMs - ms, 1);
  return (
    <Card>
      <Text variant="label">Closest note value at {formatBpm(bpm)} BPM</Text>
      <View accessible accessibilityLabel={`Closest: ${noteName(note)}`} style={styles.name}>
        <NoteGlyph note={note} size={38} color={colors.accent} />
        <Text variant="heading" fit>
          {capitalize(noteName(note))}
        </Text>
      </View>
      <NearbyNotes durationMs={durationMs} notes={nearby} />
      <View style={styles.stats}>
        <Stat label="Lasts" value={`${formatDecimal(ms, 2)} ms`} />
        <Stat
          label="Difference"
          value={`${difference} ms`}
          color={difference === '0.0' ? colors.green : colors.warning}
        />
      </View>
      <Text variant="caption">
        In quarter-note beats, {formatDecimal(durationMs, 3)} ms is{' '}
        {formatDecimal(beatsIn(durationMs, bpm), 3)}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
