import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors, spacing } from '@/src/theme';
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
  /** Small, to stand beside the staff. */
  stacked?: boolean;
}

/** The implied fundamental. A tap opens it in another module. */
export function Fundamental({ hz, stacked }: Props): ReactNode {
  const reference = usePitchReference();
  const layout = stacked ? styles.stacked : styles.across;
  const label = stacked && <Text variant="label">Fundamental</Text>;

  if (hz === undefined) {
    return (
      <View accessible accessibilityLabel="Implied fundamental: none" style={layout}>
        <Text variant="figure" color={colors.textSecondary}>
          None
        </Text>
        {label}
        {!stacked && (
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
      <Text
        variant={stacked ? 'value' : 'headline'}
        color={colors.teal}
        fit
        style={!stacked && styles.filling}
      >
        {summary}
      </Text>
      <View style={styles.name}>
        <Text variant={stacked ? 'value' : 'figure'} color={colors.text}>
          {name}
        </Text>
        <Icon name="open-outline" size={stacked ? 14 : 16} color={colors.label} />
      </View>
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 78,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.stage,
  },
  stacked: { minWidth: 104, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  filling: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
