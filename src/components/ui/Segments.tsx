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
  /** A sheet has the usual track's color, so there it is darker. */
  onSheet?: boolean;
}

export function Segments<T>({ label, options, value, onChange, onSheet }: Props<T>): ReactNode {
  const trackColor = onSheet ? colors.background : colors.surface;
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            accessibilityState={{ checked }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { borderColor: trackColor }, checked && styles.checked]}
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
  track: { flexDirection: 'row', borderRadius: sizes.radius },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: 3,
  },
  checked: { backgroundColor: colors.accentTint },
});
