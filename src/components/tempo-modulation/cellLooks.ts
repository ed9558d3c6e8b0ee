import { StyleSheet } from 'react-native';
import { colors, fonts, sizes, typography } from '@/src/theme';

/** For the matrix and its legend. Each goes on top of the ones before it. */
export const cellLooks = StyleSheet.create({
  plain: {
    ...typography.smallNumber,
    overflow: 'hidden',
    borderRadius: sizes.smallRadius,
    borderWidth: 1,
    borderColor: colors.border,
    textAlign: 'center',
  },
  nearInteger: {
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    color: colors.engraving,
    fontFamily: fonts.monoBold,
  },
  /** A near-integer in the selected row or column. */
  inLine: {
    borderColor: colors.accentSurface,
    backgroundColor: colors.accentSurface,
    color: colors.accent,
  },
  outOfRange: { borderColor: colors.clear, color: colors.label },
  onTarget: {
    borderWidth: 2,
    borderColor: colors.teal,
    backgroundColor: colors.tealTint,
    color: colors.teal,
  },
  selected: { backgroundColor: colors.accent, color: colors.onAccent, fontFamily: fonts.monoBold },
});
