import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { formatDecimal, formatFixed } from '@/src/theory/format';
import type { NoteLength } from '@/src/theory/time/duration';
import { noteName } from '@/src/theory/time/noteValue';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props extends NoteLength {
  longestMs: number;
  /** Leaves out the glyph and the bar. */
  compact: boolean;
  selected: boolean;
  onPress(): void;
}

export function DurationCell({
  note,
  ms,
  timecode,
  longestMs,
  compact,
  selected,
  onPress,
}: Props): ReactNode {
  const color = selected ? colors.accent : colors.text;
  return (
    <Touchable
      accessibilityLabel={`${noteName(note)}, ${formatDecimal(ms, 2)} ms, ends at ${timecode}`}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.cell, compact && styles.compact, selected && styles.selected]}
    >
      <View style={styles.reading}>
        {!compact && <NoteGlyph note={note} size={30} color={color} />}
        <View style={styles.figures}>
          <Text variant={compact ? 'smallValue' : 'largeValue'} color={color} fit>
            {formatFixed(ms, 2)}
            {!compact && <Text variant="smallNumber"> ms</Text>}
          </Text>
          <Text variant="smallNumber" fit>
            {timecode}
          </Text>
        </View>
      </View>
      {!compact && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * ms) / longestMs}%` }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  compact: { paddingHorizontal: 6, paddingVertical: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  reading: { flexDirection: 'row', alignItems: 'flex-end' },
  figures: { flex: 1, alignItems: 'flex-end' },
  track: { height: 3, borderRadius: 2, backgroundColor: colors.surface },
  bar: { height: 3, borderRadius: 2, backgroundColor: colors.accentMedium },
});
