import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { colors, sizes } from '@/src/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  letter: string;
  label: string;
  /** What it lights up in. */
  color: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** A mute or solo key, as on a mixing desk. */
export function MixerKey({ letter, label, color, on, onChange }: Props): ReactNode {
  const tick = useHapticTick();
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityState={{ checked: on }}
      onPress={() => {
        tick();
        onChange(!on);
      }}
      style={[styles.key, on && { backgroundColor: color }]}
    >
      <Text variant="strong" color={on ? colors.onAccent : colors.textSecondary}>
        {letter}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.border,
  },
});
