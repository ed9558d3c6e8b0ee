import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { Text } from '../ui/Text';
import { PitchName } from './PitchName';

interface Props {
  pitch: SpelledPitch;
  color?: string;
  centsColor?: string;
  /** With the cents under the name, for a narrow column. */
  stacked?: boolean;
}

/** For a table: a pitch, with its cents in small figures. */
export function PitchLabel({ pitch, color, centsColor = color, stacked }: Props): ReactNode {
  return (
    <View style={!stacked && styles.label}>
      <PitchName pitch={pitch} variant="number" color={color} />
      <Text variant="smallNumber" color={centsColor}>
        {formatSigned(pitch.cents, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    width: 80,
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
