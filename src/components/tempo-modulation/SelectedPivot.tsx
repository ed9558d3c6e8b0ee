import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { colors, spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import {
  describeMarking,
  describePivot,
  describeTempoChange,
  pivotEquation,
} from '@/src/theory/time/pivot';
import { formatBpm } from '@/src/theory/time/tempo';
import type { MatrixCell } from '@/src/theory/time/tempoMatrix';
import { PivotMarking } from '../notation/PivotMarking';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { PivotStrip } from './PivotStrip';

/** How many characters of the two tempos fit beside the marking at full size. */
const LONGEST_HEADLINE = 6;

interface Props {
  startBpm: number;
  cell: MatrixCell;
  moment: LiveMoment;
  onContinue(): void;
}

export function SelectedPivot({ startBpm, cell, moment, onContinue }: Props): ReactNode {
  const from = formatBpm(startBpm);
  const to = formatBpm(cell.bpm);
  const variant = from.length + to.length > LONGEST_HEADLINE ? 'figure' : 'headline';
  return (
    <Inset>
      <Card>
        <View aria-hidden style={styles.headline}>
          <View style={styles.tempos}>
            <Text variant={variant} color={colors.textSecondary}>
              {from}
            </Text>
            <Icon name="arrow-forward" color={colors.label} />
            <Text variant={variant} color={colors.accent}>
              {to}
            </Text>
          </View>
          <View style={styles.marking}>
            <PivotMarking pivot={cell} size={36} newTempoColor={colors.accent} />
            <Text variant="label">Old = new</Text>
          </View>
        </View>
        <View style={styles.words}>
          <Text>{capitalize(describePivot(cell))}</Text>
          <Text variant="caption">{describeMarking(cell)}</Text>
          <Text variant="caption">{describeTempoChange(startBpm, cell.bpm)}</Text>
          <Text variant="number" color={colors.textSecondary}>
            {pivotEquation(startBpm, cell)}
          </Text>
        </View>
        <PivotStrip pivot={cell} moment={moment} />
        <Button
          label="Continue from here"
          icon="return-down-forward"
          disabled={cell.outOfRange}
          onPress={onContinue}
        />
        {cell.outOfRange && <Text variant="caption">This tempo is outside 20–400 BPM.</Text>}
      </Card>
    </Inset>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tempos: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  marking: { alignItems: 'center', gap: spacing.xs },
  words: { gap: spacing.xs },
});
