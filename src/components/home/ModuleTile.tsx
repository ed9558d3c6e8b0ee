import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Module } from '@/src/data/modules';
import { colors, sizes, spacing } from '@/src/theme';
import { moduleHref } from '../navigation/routes';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ModuleArt } from './ModuleArt';

/** The drawing stands over the words, beside them, or small over the name alone. */
export type TileShape = 'tall' | 'broad' | 'small';

interface Props {
  module: Module;
  shape: TileShape;
}

export function ModuleTile({ module, shape }: Props): ReactNode {
  const small = shape === 'small';
  return (
    <Touchable
      accessibilityLabel={module.name}
      accessibilityHint={module.blurb}
      onPress={() => router.navigate(moduleHref(module.id))}
      style={[styles.tile, styles[shape]]}
    >
      <View style={shape === 'tall' && styles.centeredArt}>
        <ModuleArt moduleId={module.id} width={small ? 72 : 130} />
      </View>
      <View style={styles.words}>
        <Text variant={small ? 'control' : 'title'} color={colors.text} fit>
          {module.name}
        </Text>
        {!small && <Text variant="caption">{module.blurb}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: sizes.radius, backgroundColor: colors.surface },
  tall: { gap: spacing.sm, padding: spacing.lg },
  broad: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  small: { justifyContent: 'space-evenly', gap: spacing.xs, minHeight: 100, padding: 10 },
  centeredArt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1, gap: 2 },
});
