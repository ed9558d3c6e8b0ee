import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Meter } from '@/src/theory/time/meter';
import { Chip, ChipRow } from '../ui/Chip';
import { chunks } from '../ui/chunks';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  choices: Meter[];
  /** The chip with `meter`'s label is selected, and a tap on it leaves `meter` as it is. */
  labelOf(meter: Meter): string;
  meter: Meter;
  onChoose(meter: Meter): void;
  /** How many stand in a row. Without it, as many as fit. */
  across?: number;
}

export function MeterChips({ title, choices, labelOf, meter, onChoose, across }: Props): ReactNode {
  const rows = chunks(choices, across ?? choices.length);
  const isSelected = (choice: Meter): boolean => labelOf(choice) === labelOf(meter);
  return (
    <View style={styles.section}>
      <Text variant="label" accessibilityRole="header">
        {title}
      </Text>
      {rows.map((row, index) => (
        <ChipRow key={index}>
          {row.map((choice) => (
            <Chip
              key={labelOf(choice)}
              label={labelOf(choice)}
              numeric
              selected={isSelected(choice)}
              onPress={() => onChoose(isSelected(choice) ? meter : choice)}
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
