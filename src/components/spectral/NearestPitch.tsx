import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { isBeat } from '@/src/theory/pitch/combinationTones';
import { isAudible } from '@/src/theory/pitch/frequency';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { PitchLabel } from '../notation/PitchLabel';
import { Text } from '../ui/Text';

interface Props {
  tone: SpelledNote;
  stacked?: boolean;
}

export function NearestPitch({ tone: { hz, nearest }, stacked }: Props): ReactNode {
  if (isBeat(hz))
    return (
      <Text variant="caption" fit>
        A beat
      </Text>
    );
  return (
    <PitchLabel
      pitch={nearest}
      stacked={stacked}
      color={isAudible(hz) ? undefined : colors.textDimmed}
    />
  );
}
