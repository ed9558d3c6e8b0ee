import { router } from 'expo-router';
import type { Fraction } from 'fraction.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fittedSize, spacing, stageTextSizes } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { abridgeTerm, ratioName } from '@/src/theory/pitch/ratioText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_TERM_LENGTH = 13;

interface Props {
  ratio: Fraction;
  width: number;
  large: boolean;
}

/** The result over its name. One too long to show opens the sheet that has every digit. */
export function BigFraction({ ratio, width, large }: Props): ReactNode {
  const [above, below] = [ratio.n, ratio.d].map((term) => abridgeTerm(term, MAX_TERM_LENGTH));
  const digits = Math.max(above.digits, below.digits);
  const isAbridged = digits > MAX_TERM_LENGTH;
  const fontSize = fittedSize(
    Math.min(digits, MAX_TERM_LENGTH),
    width - spacing.lg,
    large ? stageTextSizes.fraction.regular : Math.min(stageTextSizes.fraction.compact, width / 5),
  );
  const termStyle = [styles.term, { fontSize, lineHeight: fontSize * 1.25 }];
  const caption = isAbridged
    ? `Show ${above.digits} / ${below.digits} digits`
    : capitalize(ratioName(ratio) ?? '');

  const content = {
    accessibilityLabel: `Result: ${above.text}/${below.text}${caption && `, ${caption}`}`,
    style: [styles.result, { maxWidth: width }],
    children: (
      <>
        <View>
          <Text variant="headline" allowFontScaling={false} style={termStyle}>
            {above.text}
          </Text>
          <View style={[styles.bar, large && styles.largeBar]} />
          <Text variant="headline" allowFontScaling={false} style={termStyle}>
            {below.text}
          </Text>
        </View>
        <Text
          variant={large ? 'heading' : 'control'}
          color={colors.accent}
          style={[styles.caption, large && styles.largeCaption]}
        >
          {caption}
        </Text>
      </>
    ),
  };
  return isAbridged ? (
    <Touchable {...content} onPress={() => router.navigate('/ratio/digits')} />
  ) : (
    <View {...content} accessible />
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center' },
  term: { paddingHorizontal: 6, textAlign: 'center' },
  bar: { height: 3, borderRadius: 2, backgroundColor: colors.accent },
  largeBar: { height: 4, marginVertical: spacing.xs },
  caption: { minHeight: 18, textAlign: 'center' },
  largeCaption: { minHeight: 28, marginTop: spacing.md },
});
