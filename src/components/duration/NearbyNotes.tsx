import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { clamp } from '@/src/theory/range';
import type { NoteLength } from '@/src/theory/time/duration';
import { noteName } from '@/src/theory/time/noteValue';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MARK_WIDTH = 80;
const AXIS_Y = 38;
/** The notes keep this far from the line's ends, where a duration far beyond them all is drawn. */
const END_PERCENT = 5;

interface Props {
  durationMs: number;
  /** Nearest first. */
  notes: NoteLength[];
}

/** The duration on a line, among the note values nearest to it. */
export function NearbyNotes({ durationMs, notes }: Props): ReactNode {
  const lengthsMs = notes.map(({ ms }) => ms);
  const shortestMs = Math.min(...lengthsMs);
  const spanMs = Math.max(...lengthsMs) - shortestMs;

  function at(ms: number): ViewStyle {
    const percent = END_PERCENT + ((100 - 2 * END_PERCENT) * (ms - shortestMs)) / spanMs;
    return { left: `${clamp(percent, { min: 0, max: 100 })}%` };
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Nearest values: ${notes.map(({ note }) => noteName(note)).join(', ')}`}
      style={styles.picture}
    >
      <View style={styles.axis} />
      {notes.map(({ note, ms }, index) => {
        const color = index === 0 ? colors.accent : colors.label;
        return (
          <View key={index} style={[styles.mark, styles.overAxis, at(ms)]}>
            <NoteGlyph note={note} size={22} color={color} />
            <View style={[styles.tick, { backgroundColor: color }]} />
          </View>
        );
      })}
      <View style={[styles.mark, styles.underAxis, at(durationMs)]}>
        <Icon name="caret-up" size={18} color={colors.teal} />
        <Text variant="smallNumber" color={colors.teal} fit>
          {formatDecimal(durationMs, 1)} ms
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 76, marginHorizontal: MARK_WIDTH / 2 },
  axis: { top: AXIS_Y, height: 1, marginHorizontal: -MARK_WIDTH / 2, backgroundColor: colors.line },
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
    alignItems: 'center',
  },
  overAxis: { height: AXIS_Y, justifyContent: 'space-between' },
  underAxis: { top: AXIS_Y },
  tick: { width: 2, height: 8 },
});
