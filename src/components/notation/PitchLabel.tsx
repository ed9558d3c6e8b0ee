import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { isBeat } from '@/src/theory/pitch/combinationTones';
import { isAudible, nearestPitch } from '@/src/theory/pitch/frequency';
import { pitchName } from '@/src/theory/pitch/names';
import { Text } from '../ui/Text';

interface Props {
  hz: number;
}

/** For a table: the nearest pitch, with its cents in small figures. Dimmed if it cannot be heard. */
export function PitchLabel({ hz }: Props): ReactNode {
  const { a4Hz, spelling } = usePitchReference();
  const { midi, cents } = nearestPitch(hz, a4Hz);
  const color = isAudible(hz) ? undefined : colors.textDimmed;
  if (isBeat(hz)) return <Text variant="caption">A beat</Text>;
  return (
    <View style={styles.label}>
      <Text variant="number" color={color}>
        {pitchName(midi, spelling)}
      </Text>
      <Text variant="smallNumber" color={color}>
        {formatSigned(cents, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
});
