import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Module } from '@/src/data/modules';
import { colors, spacing } from '@/src/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { LockBadge } from './LockBadge';
import { ModuleArt } from './ModuleArt';

interface Props {
  module: Module;
  locked?: boolean;
  onPress(): void;
}

export function ModuleRow({ module, locked, onPress }: Props): ReactNode {
  return (
    <Row label={locked ? `${module.title}, locked` : module.title} onPress={onPress}>
      <ModuleArt moduleId={module.id} width={52} />
      <View style={styles.words}>
        <Text variant="strong">{module.title}</Text>
        <Text variant="caption">{module.blurb}</Text>
      </View>
      {locked && <LockBadge />}
      <Icon name="chevron-forward" size={16} color={colors.label} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2, padding: spacing.sm },
});
