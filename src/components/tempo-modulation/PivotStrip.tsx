import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { colors, sizes, spacing } from '@/src/theme';
import { integersFrom } from '@/src/theory/range';
import { noteName, type NoteValue } from '@/src/theory/time/noteValue';
import { countedAs, type Pivot } from '@/src/theory/time/pivot';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';

const PIVOTS_SHOWN = 3;
const WAITING_OPACITY = 0.35;

const LANES = {
  Before: {
    tempoIndex: 0,
    lit: colors.engraving,
    unlit: colors.border,
    unlitInk: colors.textSecondary,
  },
  After: { tempoIndex: 1, lit: colors.accent, unlit: colors.accentTint, unlitInk: colors.accent },
};

interface Props {
  pivot: Pivot;
  moment: LiveMoment;
}

/** The same stretch of time, written in the old tempo and in the new. */
export function PivotStrip({ pivot, moment }: Props): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`The old tempo’s ${noteName(pivot.column)} lasts as long as the new tempo’s ${noteName(pivot.row)}`}
      style={styles.strip}
    >
      <Lane tempo="Before" {...countedAs(pivot.column)} moment={moment} />
      <Lane tempo="After" note={pivot.row} count={1} moment={moment} />
    </View>
  );
}

interface LaneProps {
  tempo: keyof typeof LANES;
  note: NoteValue;
  /** How many of the note make one pivot. */
  count: number;
  moment: LiveMoment;
}

/** It fades while the other tempo is being heard. */
function Lane(props: LaneProps): ReactNode {
  const { tempo, moment } = props;
  const { tempoIndex } = LANES[tempo];
  const presence = useAnimatedStyle(() => {
    const now = moment.get();
    return { opacity: now && now.tempoIndex !== tempoIndex ? WAITING_OPACITY : 1 };
  });

  return (
    <Animated.View style={[styles.row, presence]}>
      <Text variant="label" fit style={styles.name}>
        {tempo}
      </Text>
      {integersFrom(0, PIVOTS_SHOWN - 1).map((place) => (
        <OnePivot key={place} {...props} place={place} />
      ))}
    </Animated.View>
  );
}

interface OnePivotProps extends LaneProps {
  place: number;
}

/** In silence the first is lit. While the pivot sounds, the light steps along with it. */
function OnePivot({ tempo, note, count, moment, place }: OnePivotProps): ReactNode {
  const { tempoIndex, lit, unlit, unlitInk } = LANES[tempo];
  const light = useAnimatedStyle(() => {
    const now = moment.get();
    const isLit = now
      ? now.tempoIndex === tempoIndex && now.pivot && now.pivot.index % PIVOTS_SHOWN === place
      : place === 0;
    return { opacity: isLit ? 1 : 0 };
  });

  function blocks(backgroundColor: string, ink: string): ReactNode {
    return integersFrom(1, count).map((key) => (
      <View key={key} style={[styles.block, { backgroundColor }]}>
        <NoteGlyph note={note} size={count > 2 ? 14 : 20} color={ink} />
      </View>
    ));
  }

  return (
    <View style={[styles.row, styles.pivot]}>
      {blocks(unlit, unlitInk)}
      <Animated.View testID={`${tempo} light`} style={[StyleSheet.absoluteFill, styles.row, light]}>
        {blocks(lit, colors.onAccent)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { width: 58 },
  pivot: { flex: 1 },
  block: {
    flex: 1,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.smallRadius,
  },
});
