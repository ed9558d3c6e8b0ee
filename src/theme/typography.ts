import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { fonts } from './fonts';
import { MIN_FONT_SIZE } from './textSizes';

export const typography = StyleSheet.create({
  largeTitle: { fontSize: 28, fontWeight: '700', color: colors.text },
  heading: { fontSize: 22, fontWeight: '700', color: colors.text },
  title: { fontSize: 17, fontWeight: '600', color: colors.text },
  listItem: { fontSize: 17, color: colors.text },
  strong: { fontSize: 15, fontWeight: '600', color: colors.text },
  body: { fontSize: 15, color: colors.text },
  caption: { fontSize: 13, color: colors.textSecondary },
  footnote: { fontSize: MIN_FONT_SIZE, color: colors.textSecondary },
  control: { fontSize: 13, fontWeight: '600', color: colors.textSecondary },
  section: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.accent,
  },
  label: {
    fontSize: MIN_FONT_SIZE,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.label,
  },
  display: { fontFamily: fonts.monoBold, fontSize: 56, color: colors.text },
  headline: { fontFamily: fonts.monoBold, fontSize: 40, color: colors.text },
  figure: { fontFamily: fonts.monoBold, fontSize: 22, color: colors.text },
  largeValue: { fontFamily: fonts.monoBold, fontSize: 20, color: colors.text },
  value: { fontFamily: fonts.monoBold, fontSize: 16, color: colors.text },
  smallValue: { fontFamily: fonts.monoBold, fontSize: 15, color: colors.text },
  key: { fontFamily: fonts.mono, fontSize: 22, color: colors.text },
  number: { fontFamily: fonts.mono, fontSize: 14, color: colors.text },
  smallNumber: { fontFamily: fonts.mono, fontSize: MIN_FONT_SIZE, color: colors.textSecondary },
});

export type TextVariant = keyof typeof typography;
