import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MONO_ADVANCE, typography } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { TimedNote } from '@/src/theory/time/rhythm/timing';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';
import { levelColor } from './levelColor';
import type { Timeline } from './timeline';

/** Below this, a box has no room for a glyph that could be read. */
const NARROWEST_LABELED = 16;
/** Two borders, and a little air inside each. */
const EDGES = 6;

interface Props {
  notes: TimedNote[];
  timeline: Timeline;
  /** The note whose box is solid. */
  filled: TimedNote | undefined;
  playing: boolean;
}

/** Over each box, as much of its note's value and time as it has room for. */
export function NoteLabels({ notes, timeline, filled, playing }: Props): ReactNode {
  const { boxTop, boxHeight } = timeline;

  function labelOf(note: TimedNote): ReactNode {
    const { left, width } = timeline.extentOf(note);
    if (width < NARROWEST_LABELED) return null;

    const { rest, dotted } = note.item;
    const plainInk = rest ? colors.label : colors.text;
    const ink = note === filled ? colors.onAccent : plainInk;
    const glyphSize = Math.min(boxHeight / 3, (width - EDGES) * (dotted ? 1.1 : 1.4));
    const time = [1, 0]
      .map((decimals) => formatFixed(note.durationMs, decimals))
      .find(
        (text) => text.length * typography.smallNumber.fontSize * MONO_ADVANCE <= width - EDGES,
      );

    return (
      <View key={note.number} style={[styles.label, { left, width, height: boxHeight }]}>
        <NoteGlyph note={note.item} rest={rest} size={glyphSize} color={ink} />
        {time && (
          <Text
            variant="smallNumber"
            allowFontScaling={false}
            color={rest || note === filled || playing ? ink : levelColor(note.inside)}
            style={styles.time}
          >
            {time}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.labels, { top: boxTop, height: boxHeight }]}>
      {notes.map(labelOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 16,
  },
  time: { position: 'absolute', bottom: 9 },
});
