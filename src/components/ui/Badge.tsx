import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, withOpacity } from '@/src/theme';
import { Text } from './Text';

interface Props {
  label: string;
  color: string;
}

export function Badge({ label, color }: Props): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: withOpacity(color, 0.15) }]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: sizes.smallRadius },
});
