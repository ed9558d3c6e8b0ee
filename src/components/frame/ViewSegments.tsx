import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/src/data/fields/field';
import { spacing } from '@/src/theme';
import { Segments } from '../ui/Segments';

interface Props<T> {
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** What a module with several views gives `ModuleFrame` as its `viewSwitch`. */
export function ViewSegments<T>(props: Props<T>): ReactNode {
  return (
    <View style={styles.margin}>
      <Segments label="View" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
