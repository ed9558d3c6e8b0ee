import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { textScaleLimit, typography, type TextVariant } from '@/src/theme';

const PROSE: TextVariant[] = ['listItem', 'body', 'caption', 'footnote', 'strong', 'section'];

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Keeps to one line, shrinking to fit it. A label at the smallest size is cut short instead. */
  fit?: boolean;
}

/** Memoized, because the compiler does not memoize the items of a list, and most keep their text. */
export const Text = memo(function Text(props: Props): ReactNode {
  const { variant = 'body', color, fit, style, ...rest } = props;
  const isProse = !fit && PROSE.includes(variant);
  // iOS ignores `minimumFontScale`, and `minimumFontSize` never reaches it, so shrinking has no floor.
  const isSmallest = variant === 'label' && PixelRatio.getFontScale() <= 1;
  return (
    <NativeText
      style={[
        styles.text,
        fit && styles.fitted,
        typography[variant],
        color !== undefined && { color },
        style,
      ]}
      maxFontSizeMultiplier={isProse ? textScaleLimit.prose : textScaleLimit.fitted}
      numberOfLines={fit ? 1 : undefined}
      adjustsFontSizeToFit={fit && !isSmallest}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  // Text wraps at its parent's width, but makes room for others in a row only if its style says so.
  text: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
  fitted: { flexShrink: 1 },
});
