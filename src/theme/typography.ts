import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { fonts } from './fonts';

/** In points. No text is smaller, in a drawing or out of one. */
export const MIN_FONT_SIZE = 11;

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

/** For text inside a drawing. */
export const drawnTextSizes = { small: MIN_FONT_SIZE, medium: 12, large: 13, selected: 15 };

/** The full sizes of the stages' own figures, each of which shrinks to fit its room. */
export const stageTextSizes = {
  pitchName: { regular: 104, compact: 56 },
  heardNote: { regular: 104, compact: 60 },
  interval: { regular: 44, compact: 26 },
  fraction: { regular: 72, compact: 40 },
  expression: { regular: 28, compact: 21 },
  track: { bar: 196, nextBar: 56, tempo: 50, tempoNote: 19, pulse: 24 },
};

/** How far the system's text size may enlarge prose, which wraps, and figures, which cannot. */
export const textScaleLimit = { prose: 2, fitted: 1.2 } as const;
