import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { integersFrom } from '@/src/theory/range';
import type { Meter } from '@/src/theory/time/meter';
import { Chip, ChipRow } from '../ui/Chip';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  choices: Meter[];
  /** The choice that has the same label as `meter` is the selected one. */
  labelOf(meter: Meter): string;
  meter: Meter;
  onChoose(meter: Meter): void;
  /** How many stand in a row. Without it, as many as fit. */
  across?: number;
}

export function MeterChips({ title, choices, labelOf, meter, onChoose, across }: Props): ReactNode {
  const rowLength = across ?? choices.length;
  const rows = integersFrom(0, Math.ceil(choices.length / rowLength) - 1);
  return (
    <View style={styles.section}>
      <Text variant="label" accessibilityRole="header">
        {title}
      </Text>
      {rows.map((row) => (
        <ChipRow key={row}>
          {choices.slice(row * rowLength, (row + 1) * rowLength).map((choice) => (
            <Chip
              key={labelOf(choice)}
              label={labelOf(choice)}
              numeric
              selected={labelOf(choice) === labelOf(meter)}
              onPress={() => onChoose(choice)}
            />
          ))}
        </ChipRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
