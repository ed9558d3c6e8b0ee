import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/src/theme';
import { Icon } from '../ui/Icon';

const SIZE = 24;

interface Props {
  style?: StyleProp<ViewStyle>;
}

export function LockBadge({ style }: Props): ReactNode {
  return (
    <View style={[styles.badge, style]}>
      <Icon name="lock-closed-outline" size={13} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colors.border,
  },
});
