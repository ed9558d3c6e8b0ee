import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, withOpacity } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { TimedNote } from '@/src/theory/time/rhythm/timing';
import { describeValue } from '@/src/theory/time/rhythm/words';
import { NoteGlyph } from '../notation/NoteGlyph';
import { MONO_ADVANCE } from '../ui/FittedNumber';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { levelColor } from './levelColor';
import type { Timeline } from './timeline';

const SMALLEST_GLYPH = 12;
/** Two borders, and a little air inside each. */
const EDGES = 6;

interface Props {
  note: TimedNote;
  timeline: Timeline;
  selected: boolean;
  /** While the loop plays, a filled box means "sounding", so the selected one is only outlined. */
  playing: boolean;
  onSelect(note: TimedNote): void;
}

/** A note, as wide as it is long. It shows as much of its value and its time as it has room for. */
export function NoteBox({ note, timeline, selected, playing, onSelect }: Props): ReactNode {
  const { rest, dotted } = note.item;
  const { boxTop, boxHeight, boxRadius, labelSize } = timeline;
  const { left, width } = timeline.spanOf(note);
  const color = levelColor(note.inside);
  const filled = selected && !playing && !rest;
  const plainInk = rest ? colors.label : colors.text;
  const ink = filled ? colors.onAccent : plainInk;

  const glyphSize = Math.min(boxHeight / 3, (width - EDGES) * (dotted ? 1.1 : 1.4));
  const time = [1, 0]
    .map((decimals) => formatFixed(note.durationMs, decimals))
    .find((text) => text.length * labelSize * MONO_ADVANCE <= width - EDGES);

  return (
    <Touchable
      accessibilityLabel={`Note ${note.number}, ${describeValue(note)}`}
      accessibilityState={{ selected }}
      onPress={() => onSelect(note)}
      style={[
        styles.box,
        { left, width, top: boxTop, height: boxHeight, borderRadius: boxRadius },
        { borderWidth: Math.min(selected ? 2 : 1, width / 2) },
        rest
          ? { borderStyle: 'dashed', borderColor: selected ? color : colors.line }
          : { borderColor: color, backgroundColor: filled ? color : withOpacity(color, 0.15) },
      ]}
    >
      {glyphSize >= SMALLEST_GLYPH && (
        <NoteGlyph note={note.item} rest={rest} size={glyphSize} color={ink} />
      )}
      {time && (
        <Text
          variant="smallNumber"
          allowFontScaling={false}
          color={rest || filled || playing ? ink : color}
          style={[styles.time, { fontSize: labelSize }]}
        >
          {time}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center', paddingBottom: 16 },
  time: { position: 'absolute', bottom: 9 },
});
