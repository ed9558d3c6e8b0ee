import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { clamp, type Range } from '@/src/theory/range';
import { noteName } from '@/src/theory/time/noteValue';
import { shapesOfSameLength } from '@/src/theory/time/rhythm/edits';
import type { TimedTuplet } from '@/src/theory/time/rhythm/timing';
import {
  DIVISIONS,
  formatTuplet,
  M_RANGE,
  N_RANGE,
  type TupletShape,
} from '@/src/theory/time/rhythm/tree';
import { describeTuplet } from '@/src/theory/time/rhythm/words';
import { Chip, ChipRow } from '../ui/Chip';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { StepButton } from '../ui/StepButton';
import { Text } from '../ui/Text';

const DIVISION_ROWS = [DIVISIONS.slice(0, 4), DIVISIONS.slice(4)];

interface Props {
  shape: TupletShape;
  /** The tuplet as the rhythm has it, which differs from `shape` while there is a problem. */
  saved: TimedTuplet;
  problem: string | null;
  onChange(shape: TupletShape): void;
}

export function ShapeEditor({ shape, saved, problem, onChange }: Props): ReactNode {
  const alternatives = shapesOfSameLength(saved.item);
  return (
    <Inset>
      <View style={styles.status}>
        {problem === null ? (
          <Text variant="number" color={colors.accent} style={styles.centered}>
            {describeTuplet(saved)}
          </Text>
        ) : (
          <Problem message={problem} style={styles.centered} />
        )}
      </View>
      <View style={styles.counts}>
        <Count
          label="Notes"
          value={shape.n}
          range={N_RANGE}
          onChange={(n) => onChange({ ...shape, n })}
        />
        <Count
          label="In the time of"
          value={shape.m}
          range={M_RANGE}
          onChange={(m) => onChange({ ...shape, m })}
        />
      </View>

      <Text variant="section" accessibilityRole="header">
        Value
      </Text>
      <View style={styles.values}>
        {DIVISION_ROWS.map((divisions) => (
          <ChipRow key={divisions[0]}>
            {divisions.map((division) => (
              <Chip
                key={division}
                label={capitalize(noteName({ division }))}
                selected={division === shape.division}
                onPress={() => onChange({ ...shape, division })}
              />
            ))}
          </ChipRow>
        ))}
      </View>

      {alternatives.length > 0 && (
        <>
          <Text variant="section" accessibilityRole="header">
            In the same time
          </Text>
          <ChipRow>
            {alternatives.map((other) => (
              <Chip
                key={formatTuplet(other)}
                label={formatTuplet(other)}
                numeric
                selected={problem === null && formatTuplet(other) === formatTuplet(shape)}
                onPress={() => onChange(other)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Inset>
  );
}

interface CountProps {
  label: string;
  value: number;
  range: Range;
  onChange(value: number): void;
}

function Count({ label, value, range, onChange }: CountProps): ReactNode {
  const step = (direction: 1 | -1): void => onChange(clamp(value + direction, range));
  return (
    <View style={styles.count}>
      <View style={styles.stepper}>
        <StepButton subject={label} direction={-1} size={sizes.touchTarget} onStep={step} />
        <Text variant="figure" accessibilityLabel={`${label}: ${value}`} style={styles.figure}>
          {value}
        </Text>
        <StepButton subject={label} direction={1} size={sizes.touchTarget} onStep={step} />
      </View>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines tall, so that a message does not move the steppers under the finger.
  status: { minHeight: 36, justifyContent: 'center' },
  centered: { textAlign: 'center' },
  values: { gap: 6 },
  counts: { flexDirection: 'row', justifyContent: 'space-around' },
  count: { alignItems: 'center', gap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  figure: { minWidth: 44, textAlign: 'center' },
});
