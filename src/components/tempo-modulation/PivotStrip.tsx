import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { integersFrom } from '@/src/theory/range';
import { noteName, type NoteValue } from '@/src/theory/time/noteValue';
import { countedAs, type Pivot } from '@/src/theory/time/pivot';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';

const PIVOTS_SHOWN = 3;

const LOOKS = {
  Old: { lit: colors.engraving, unlit: colors.border, unlitInk: colors.label },
  New: { lit: colors.accent, unlit: colors.accentTint, unlitInk: colors.accent },
};

interface Props {
  pivot: Pivot;
}

/** The same stretch of time, written in the old tempo and in the new. */
export function PivotStrip({ pivot }: Props): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`The old tempo’s ${noteName(pivot.column)} lasts as long as the new tempo’s ${noteName(pivot.row)}`}
      style={styles.strip}
    >
      <Lane tempo="Old" {...countedAs(pivot.column)} />
      <Lane tempo="New" note={pivot.row} count={1} />
    </View>
  );
}

interface LaneProps {
  tempo: keyof typeof LOOKS;
  note: NoteValue;
  /** How many of the note make one pivot. */
  count: number;
}

function Lane({ tempo, note, count }: LaneProps): ReactNode {
  const { lit, unlit, unlitInk } = LOOKS[tempo];
  return (
    <View style={styles.lane}>
      <Text variant="label" style={styles.name}>
        {tempo}
      </Text>
      {integersFrom(1, count * PIVOTS_SHOWN).map((place) => (
        <View key={place} style={[styles.block, { backgroundColor: place <= count ? lit : unlit }]}>
          <NoteGlyph
            note={note}
            size={count > 2 ? 14 : 20}
            color={place <= count ? colors.onAccent : unlitInk}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingVertical: spacing.xs },
  lane: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { width: 36 },
  block: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.smallRadius,
  },
});
