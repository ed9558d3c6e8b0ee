import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stream } from '@/src/data/streams';
import { useStreams } from '@/src/hooks/polyrhythm/useStreams';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  stream: Stream;
  index: number;
}

/** A stream's mute and solo keys, as on a mixing desk. */
export function MixerKeys({ stream, index }: Props): ReactNode {
  const { changeStream } = useStreams();
  const { compact } = useLayout();
  return (
    <View style={[styles.keys, !compact && styles.roomy]}>
      <Key
        letter="M"
        label={`Mute stream ${index + 1}`}
        color={colors.warning}
        on={stream.muted}
        onChange={(muted) => changeStream(index, { muted })}
      />
      <Key
        letter="S"
        label={`Solo stream ${index + 1}`}
        color={colors.green}
        on={stream.solo}
        onChange={(solo) => changeStream(index, { solo })}
      />
    </View>
  );
}

interface KeyProps {
  letter: string;
  label: string;
  /** What it lights up in. */
  color: string;
  on: boolean;
  onChange(on: boolean): void;
}

function Key({ letter, label, color, on, onChange }: KeyProps): ReactNode {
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
  keys: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  roomy: { paddingVertical: spacing.md },
  key: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.border,
  },
});
