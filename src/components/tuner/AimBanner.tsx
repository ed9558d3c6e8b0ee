import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tunerInputs } from '@/src/data/modules/tuner';
import { describeTargets } from '@/src/data/tunerState';
import { useInputs } from '@/src/hooks/useInputs';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Says which strings or scale the Tuner aims at, and leads back to Chromatic. */
export function AimBanner(): ReactNode {
  const [state, change] = useInputs(tunerInputs);
  const { spelling } = usePitchReference();
  return (
    <View style={styles.banner}>
      <View accessible style={styles.words}>
        <Text variant="label" color={colors.teal}>
          Aiming at
        </Text>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {describeTargets(state, spelling)}
        </Text>
      </View>
      <Touchable
        accessibilityLabel="Return to Chromatic"
        once="chromatic"
        onPress={() => change({ instrumentId: 'chromatic' })}
        style={styles.button}
      >
        <Icon name="close" size={16} color={colors.teal} />
        <Text variant="control" color={colors.teal}>
          Chromatic
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tealTint,
  },
  words: { flex: 1, gap: 2 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: withOpacity(colors.teal, 0.3),
  },
});
