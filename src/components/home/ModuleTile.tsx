import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canOpen } from '@/src/data/entitlement';
import type { Module } from '@/src/data/modules';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { colors, sizes, spacing } from '@/src/theme';
import { LockBadge } from '../catalog/LockBadge';
import { ModuleArt } from '../catalog/ModuleArt';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A broad tile has its drawing beside the words, and the others over them. */
export type TileShape = 'tall' | 'broad' | 'small';

interface Props {
  module: Module;
  shape: TileShape;
}

export function ModuleTile({ module, shape }: Props): ReactNode {
  const locked = !canOpen(module, useEntitlement());
  const openModule = useOpenModule();
  const small = shape === 'small';
  return (
    <Touchable
      accessibilityLabel={locked ? `${module.name}, locked` : module.name}
      accessibilityHint={module.blurb}
      onPress={() => openModule(module.id)}
      style={[styles.tile, styles[shape]]}
    >
      <View style={shape === 'tall' && styles.centeredArt}>
        <ModuleArt moduleId={module.id} width={small ? 64 : 130} />
      </View>
      <View style={styles.words}>
        <Text
          variant={small ? 'control' : 'title'}
          color={colors.text}
          fit
          numberOfLines={module.name.includes(' ') ? 2 : 1}
        >
          {module.name}
        </Text>
        <Text variant={small ? 'footnote' : 'caption'}>{module.blurb}</Text>
      </View>
      {locked && <LockBadge style={small ? styles.tightCorner : styles.corner} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: sizes.radius, backgroundColor: colors.surface },
  tall: { gap: spacing.sm, padding: spacing.lg },
  broad: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  small: { gap: 2, paddingHorizontal: 10, paddingVertical: spacing.sm },
  centeredArt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', top: spacing.md, right: spacing.md },
  tightCorner: { position: 'absolute', top: 6, right: 6 },
  words: { flexShrink: 1, gap: 2 },
});
