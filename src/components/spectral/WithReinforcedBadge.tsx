import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { isAudible } from '@/src/theory/pitch/frequency';
import { Badge } from '../ui/Badge';

interface Props {
  tone: { hz: number; reinforced: boolean };
  children: ReactNode;
}

/** The last cell of a row, with a badge if its tone is reinforced. Short of room, the badge drops a line. */
export function WithReinforcedBadge({ tone, children }: Props): ReactNode {
  return (
    <View style={styles.cell}>
      {children}
      {tone.reinforced && (
        <Badge label="Reinforced" color={isAudible(tone.hz) ? colors.teal : colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
