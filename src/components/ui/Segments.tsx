import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/src/data/fields/field';
import { colors, sizes, spacing } from '@/src/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function Segments<T>({ label, options, value, onChange }: Props<T>): ReactNode {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            accessibilityState={{ checked }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text variant="control" color={checked ? colors.accent : undefined} fit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: sizes.radius, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  checked: { backgroundColor: colors.accentTint },
});
