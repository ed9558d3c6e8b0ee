import type { ReactNode } from 'react';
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
}

export function MeterChips({ title, choices, labelOf, meter, onChoose }: Props): ReactNode {
  return (
    <>
      <Text variant="label" accessibilityRole="header">
        {title}
      </Text>
      <ChipRow>
        {choices.map((choice) => (
          <Chip
            key={labelOf(choice)}
            label={labelOf(choice)}
            numeric
            selected={labelOf(choice) === labelOf(meter)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </ChipRow>
    </>
  );
}
