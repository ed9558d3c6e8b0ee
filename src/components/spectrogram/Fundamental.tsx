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

interface Props {
  hz: number | null;
  /** Small, to stand beside the staff. */
  stacked?: boolean;
}

/** The implied fundamental. A tap opens it in another module. */
export function Fundamental({ hz, stacked }: Props): ReactNode {
  const reference = usePitchReference();
  const layout = stacked ? styles.stacked : styles.across;
  const label = stacked && <Text variant="label">Fundamental</Text>;

  if (hz === null) {
    return (
      <View accessible accessibilityLabel="Implied fundamental: none" style={layout}>
        <Text variant="figure" color={colors.textSecondary}>
          None
        </Text>
        {label || (
          <Text variant="caption" style={styles.filling}>
            No one harmonic series fits these peaks.
          </Text>
        )}
      </View>
    );
  }

  const summary = `${formatDecimal(hz, 1)} Hz`;
  const name = detunedName(hz, reference);
  return (
    <Touchable
      accessibilityLabel={`Implied fundamental: ${summary} (${name})`}
      accessibilityHint="Opens it in another module"
      onPress={() =>
        offerHandovers({ from: 'spectrogram', kind: 'frequency', value: String(hz), summary })
      }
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
        <Text variant={stacked ? 'value' : 'figure'}>{name}</Text>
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
