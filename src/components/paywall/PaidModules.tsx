import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODULES, type Module } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { ModuleArt } from '../catalog/ModuleArt';
import { Text } from '../ui/Text';

interface Props {
  requested: Module | undefined;
}

export function PaidModules({ requested }: Props): ReactNode {
  const { compact } = useLayout();
  return (
    <View style={styles.list}>
      {MODULES.filter(({ free }) => !free).map((module) => {
        const selected = module === requested;
        return (
          <View
            key={module.id}
            accessible
            accessibilityLabel={module.name}
            accessibilityState={{ selected }}
            style={[styles.item, compact && styles.narrowItem, selected && styles.selected]}
          >
            <ModuleArt moduleId={module.id} width={compact ? 34 : 42} />
            <Text
              variant={compact ? 'control' : 'strong'}
              color={selected ? colors.accent : colors.text}
              style={styles.name}
            >
              {module.name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 3,
    alignContent: 'stretch',
    padding: spacing.xs,
    borderRadius: sizes.radius,
    backgroundColor: colors.background,
  },
  item: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 34,
    paddingLeft: spacing.md,
    borderRadius: spacing.sm,
  },
  narrowItem: { gap: 6, paddingLeft: 6 },
  selected: { backgroundColor: colors.accentTint },
  name: { flexShrink: 1, fontWeight: '500' },
});
