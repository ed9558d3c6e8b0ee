import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '@/src/theme';
import type { PrimePower } from '@/src/theory/pitch/factors';
import { formatPrimeFactors } from '@/src/theory/pitch/ratioText';
import { fittedSize } from '../ui/FittedNumber';
import { Text } from '../ui/Text';

interface Props {
  factors: PrimePower[] | null;
  width: number;
}

/** There may be dozens, so they shrink a little and then wrap. */
export function PrimeFactors({ factors, width }: Props): ReactNode {
  const text = formatPrimeFactors(factors);
  const size = fittedSize(text.length, width, typography.figure.fontSize);
  return (
    <View accessible accessibilityLabel={`Prime factors: ${text}`} style={styles.factors}>
      <Text
        variant="figure"
        style={[
          styles.text,
          { maxWidth: width, fontSize: Math.max(typography.number.fontSize, size) },
        ]}
      >
        {text}
      </Text>
      <Text variant="label">Prime factors</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  factors: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  text: { textAlign: 'center' },
});
