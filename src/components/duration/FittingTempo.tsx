import type { Fraction } from 'fraction.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { BPM_RANGE, inRange } from '@/src/theory/range';
import { solveTempo } from '@/src/theory/time/duration';
import { BEAT_UNITS } from '@/src/theory/time/noteValue';
import { formatBpm } from '@/src/theory/time/tempo';
import { OpenTempoButton } from '../frame/OpenTempoButton';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { solverWorking } from './shareText';

interface Props {
  durationMs: number;
  beats: Fraction;
  onUse(bpm: number): void;
}

export function FittingTempo({ durationMs, beats, onUse }: Props): ReactNode {
  const bpm = solveTempo(durationMs, beats);
  return (
    <Card>
      <View accessible accessibilityLabel={`Tempo that fits: ${formatBpm(bpm)}`}>
        <Text variant="label">Tempo that fits</Text>
        <View style={styles.row}>
          <NoteGlyph note={BEAT_UNITS.quarter} size={34} color={colors.textSecondary} />
          <Text variant="figure" color={colors.textSecondary}>
            =
          </Text>
          <Text variant={inRange(bpm, BPM_RANGE) ? 'headline' : 'figure'} color={colors.accent}>
            {formatBpm(bpm)}
          </Text>
        </View>
      </View>
      <Text variant="number" color={colors.textSecondary}>
        {solverWorking(durationMs, beats)}
      </Text>
      {inRange(bpm, BPM_RANGE) ? (
        <View style={styles.row}>
          <Button label="Use this tempo" flex={1} onPress={() => onUse(bpm)} />
          <OpenTempoButton from="duration" bpm={bpm} flex={1} />
        </View>
      ) : (
        <Text variant="caption" color={colors.warning}>
          That is outside 20–400 BPM. Try another note value or count.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});
