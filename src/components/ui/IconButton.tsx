import type { ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { sizes } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(event: GestureResponderEvent): void;
  color?: string;
  size?: number;
  disabled?: boolean;
  /** Names an action that a double tap must do only once. */
  once?: string;
}

export function IconButton({ icon, label, color, size = 24, ...touch }: Props): ReactNode {
  return (
    <Touchable accessibilityLabel={label} style={styles.button} {...touch}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
