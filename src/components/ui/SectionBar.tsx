import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Text } from './Text';

interface Props {
  title: string;
  note?: string;
}

export function SectionBar({ title, note }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <Text variant="section" accessibilityRole="header">
        {title}
      </Text>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 32,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
});
