import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors, sizes, spacing } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { detunedName } from '@/src/theory/pitch/names';
import { offerHandovers } from '../frame/OpenInButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function inHertz(hz: number): string {
  return `${formatDecimal(hz, 1)} Hz`;
}

function openElsewhere(hz: number): void {
  offerHandovers({
    from: 'spectrogram',
    kind: 'frequency',
    value: String(hz),
    summary: inHertz(hz),
  });
}

interface Props {
  hz: number | undefined;
  /** On one line with its label. */
  small?: boolean;
}

/** The implied fundamental. A tap opens it in another module. */
export function FundamentalReadout({ hz, small }: Props): ReactNode {
  const reference = usePitchReference();
  const layout = small ? styles.small : styles.across;
  const label = small && (
    <Text variant="section" style={styles.filling}>
      Fundamental
    </Text>
  );

  if (hz === undefined) {
    return (
      <View accessible accessibilityLabel="Implied fundamental: none" style={layout}>
        {label}
        <Text variant="figure" color={colors.textSecondary}>
          None
        </Text>
        {!small && (
          <Text variant="caption" style={styles.filling}>
            Too few peaks lie on one series.
          </Text>
        )}
      </View>
    );
  }

  const summary = inHertz(hz);
  const name = detunedName(hz, reference);
  return (
    <Touchable
      accessibilityLabel={`Implied fundamental: ${summary} (${name})`}
      accessibilityHint="Opens it in another module"
      onPress={() => openElsewhere(hz)}
      style={layout}
    >
      {label}
      <Text
        variant={small ? 'value' : 'headline'}
        color={colors.teal}
        fit
        style={!small && styles.filling}
      >
        {summary}
      </Text>
      <View style={styles.name}>
        <Text variant={small ? 'value' : 'figure'} color={colors.text}>
          {name}
        </Text>
        <Icon name="open-outline" size={small ? 14 : 16} color={colors.label} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.stage,
  },
  small: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  filling: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
