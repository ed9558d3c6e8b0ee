import type { ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { background: colors.accent, ink: colors.onAccent },
  secondary: { background: colors.border, ink: colors.text },
  destructive: { background: colors.border, ink: colors.error },
  plain: { background: colors.clear, ink: colors.accent },
};

export type ButtonLook = keyof typeof LOOKS;

interface Props {
  label: string;
  onPress(event: GestureResponderEvent): void;
  icon?: IconName;
  /** Where there is no room for the label. VoiceOver still reads it. */
  iconOnly?: boolean;
  /** For VoiceOver, where another button in view has the same label. */
  spokenLabel?: string;
  look?: ButtonLook;
  disabled?: boolean;
  /** Its share of a row of buttons. */
  flex?: number;
  /** Names an action that a double tap must do only once. */
  once?: string;
}

export function Button({
  label,
  onPress,
  icon,
  iconOnly,
  spokenLabel = label,
  look = 'secondary',
  disabled,
  flex,
  once,
}: Props): ReactNode {
  const { background, ink } = LOOKS[look];
  return (
    <Touchable
      accessibilityLabel={spokenLabel}
      disabled={disabled}
      once={once}
      onPress={onPress}
      style={[
        styles.button,
        iconOnly && styles.square,
        { backgroundColor: background, flexGrow: flex },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      {!iconOnly && (
        <Text variant="strong" color={ink} fit style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.radius,
  },
  square: { minWidth: sizes.touchTarget },
  label: { flexShrink: 1 },
});
