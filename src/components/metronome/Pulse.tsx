import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors, sizes, spacing } from '@/src/theme';
import { ACCENTS, type Accent } from '@/src/theory/time/metronome';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LEVELS = [3, 2, 1];
const ACCENT_COLORS: Record<Accent, string> = {
  strong: colors.accent,
  medium: colors.accentMedium,
  off: colors.accentMuted,
  mute: colors.label,
};

interface FaceProps {
  pulse: number;
  accent: Accent;
  blockHeight: number;
  /** Writes the accent under the number. */
  named: boolean;
}

interface Props extends FaceProps {
  width: number;
  litPulse: DerivedValue<number | null>;
  onPress(pulse: number): void;
}

/** Its lit face lies over the plain one, so that lighting it only sets an opacity on the UI thread. */
export function Pulse({ width, litPulse, onPress, ...face }: Props): ReactNode {
  const { pulse, accent } = face;
  const light = useAnimatedStyle(() => ({ opacity: litPulse.get() === pulse ? 1 : 0 }));

  return (
    <Touchable
      accessibilityLabel={`Pulse ${pulse + 1}`}
      accessibilityValue={{ text: accent === 'off' ? 'accent off' : accent }}
      accessibilityHint="Changes the accent"
      onPress={() => onPress(pulse)}
      style={{ width }}
    >
      <PulseFace {...face} lit={false} />
      <Animated.View aria-hidden testID="pulse-light" style={[styles.light, light]}>
        <PulseFace {...face} lit />
      </Animated.View>
    </Touchable>
  );
}

function PulseFace({
  pulse,
  accent,
  blockHeight,
  named,
  lit,
}: FaceProps & { lit: boolean }): ReactNode {
  const color = lit ? colors.text : ACCENT_COLORS[accent];
  const ink = lit ? colors.text : colors.label;
  const borderRadius = Math.min(sizes.smallRadius, blockHeight / 4);
  return (
    <View style={styles.face}>
      <View style={styles.blocks}>
        {LEVELS.map((level) => {
          const backgroundColor = level <= ACCENTS.indexOf(accent) ? color : colors.surface;
          return (
            <View key={level} style={{ height: blockHeight, borderRadius, backgroundColor }} />
          );
        })}
        {accent === 'mute' && (
          <View style={styles.mute}>
            <Icon name="volume-mute" size={18} color={color} />
          </View>
        )}
      </View>
      <Text variant={named ? 'value' : 'number'} color={ink}>
        {pulse + 1}
      </Text>
      {named && (
        <Text variant="label" color={ink} fit>
          {accent}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  light: { position: 'absolute', inset: 0, backgroundColor: colors.stage },
  face: { alignItems: 'center', gap: spacing.xs },
  blocks: { alignSelf: 'stretch', gap: 3, marginHorizontal: 2.5 },
  mute: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
