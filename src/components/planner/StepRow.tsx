import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { noteName } from '@/src/theory/time/noteValue';
import { describeStep, stepWorking } from '@/src/theory/time/planner/describe';
import type { Step } from '@/src/theory/time/planner/plan';
import { formatBpm } from '@/src/theory/time/tempo';
import { NoteGlyph } from '../notation/NoteGlyph';
import { PivotMarking } from '../notation/PivotMarking';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const CAPTION_NOTE_SIZE = 18;

interface Props {
  number: number;
  step: Step;
  /** The tempo that it lands on. */
  arrival: string;
  /** The intermediate tempo that the step visits, as it was asked for. */
  viaBpm: number | null;
  reachesTarget: boolean;
}

/** A line that broke inside 133 1/3 would seem to end on 133. */
function breakingAtSigns(working: string): string {
  return working.replace(/ (?![×=≈])/g, '\u00a0');
}

export function StepRow({ number, step, arrival, viaBpm, reachesTarget }: Props): ReactNode {
  const via = viaBpm === null ? null : `Via ${formatBpm(viaBpm)}`;
  const words = [
    `Step ${number}`,
    describeStep(step, noteName),
    stepWorking(step),
    via,
    reachesTarget && 'Target',
  ];
  return (
    <Row label={words.filter(Boolean).join('. ')}>
      <View style={styles.number}>
        <Text variant="number" color={colors.accent}>
          {number}
        </Text>
      </View>
      <View style={styles.pivot}>
        <PivotMarking pivot={step.pivot} />
        <View style={styles.sentence}>
          <Text variant="caption">New</Text>
          <NoteGlyph note={step.pivot.row} size={CAPTION_NOTE_SIZE} color={colors.textSecondary} />
          <Text variant="caption">=</Text>
          <NoteGlyph
            note={step.pivot.column}
            size={CAPTION_NOTE_SIZE}
            color={colors.textSecondary}
          />
          <Text variant="caption">of the old tempo</Text>
        </View>
        <Text variant="smallNumber">{breakingAtSigns(stepWorking(step))}</Text>
      </View>
      <View style={styles.arrival}>
        <Text variant="value" color={reachesTarget ? colors.teal : colors.text}>
          {arrival}
        </Text>
        {via !== null && <Badge label={via} color={colors.textSecondary} />}
        {reachesTarget && <Badge label="Target" color={colors.teal} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    borderRadius: 14,
    backgroundColor: colors.accentTint,
  },
  pivot: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xs,
  },
  arrival: { alignItems: 'flex-end', gap: 2 },
});
