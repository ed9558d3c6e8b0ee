import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { fittedSize, typography } from '@/src/theme';
import type { PrimePower } from '@/src/theory/pitch/factors';
import { formatPrimeFactors, SUPERSCRIPT_DIGITS } from '@/src/theory/pitch/ratioText';
import { Text } from '../ui/Text';

/** These are set tighter, since the mono font gives each small digit a whole cell. */
const SUPERSCRIPT_RUN = new RegExp(`([⁻${SUPERSCRIPT_DIGITS}]+)`);

interface Props {
  factors: PrimePower[] | null;
  width: number;
}

/** There may be dozens, so they shrink a little and then wrap. */
export function PrimeFactors({ factors, width }: Props): ReactNode {
  const text = formatPrimeFactors(factors);
  const size = fittedSize(text.length, width, typography.figure.fontSize);
  const fontSize = Math.max(typography.number.fontSize, size);
  return (
    <View accessible accessibilityLabel={`Prime factors: ${text}`} style={styles.factors}>
      <Text variant="figure" style={[styles.text, { maxWidth: width, fontSize }]}>
        {text.split(SUPERSCRIPT_RUN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <NativeText key={index} style={{ letterSpacing: -0.12 * fontSize }}>
              {part}
            </NativeText>
          ),
        )}
      </Text>
      <Text variant="label">Prime factors</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  factors: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  text: { textAlign: 'center' },
});
