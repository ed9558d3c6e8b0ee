import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { placeInRow, type StaffPlace } from '@/src/theory/pitch/staff';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { layOutChord, layOutNote } from './chordLayout';
import { ClosingChord, spaceThatFits } from './ClosingChord';
import { fitStaff, type Notehead, type StaffGeometry } from './staffGeometry';
import { CLEF_SPACES, ClosingBarline, StaffLines } from './StaffLines';
import { StaffMarks } from './StaffMarks';

const SCREENS_DRAWN = 2;
const TAG_HEIGHT = 20;

export interface StaffNote {
  pitch: SpelledPitch;
  /** The note in words, for VoiceOver. */
  label: string;
  color: string;
  onPress(): void;
  /** Stands on a tinted band. */
  selected?: boolean;
  /** A letter or two at the top of its column. */
  tag?: string;
  /** Lines under the staff. */
  caption?: ReactNode;
}

interface Props {
  notes: StaffNote[];
  /** Without the captions. The staff shrinks if its notes need more. */
  height: number;
  /** The distance between lines where there is room. */
  space: number;
  head?: Notehead;
  minColumnWidth?: number;
  /** Stays in view at the end of the staff. */
  chord?: SpelledNote[];
  chordName?: string;
}

/** Notes side by side, each a button. They scroll past the clefs when there are many. */
export function GrandStaff(props: Props): ReactNode {
  const { notes, height, space, chordName } = props;
  const { head = 'black', minColumnWidth = sizes.touchTarget } = props;
  const { panelWidth, stageWidth } = useLayout();
  const places = placeInRow(notes.map(({ pitch }) => pitch));
  const row = places.map((place) => layOutNote(place, head));
  const chord = layOutChord(props.chord ?? []);
  const headroom = notes.some((note) => note.tag !== undefined) ? TAG_HEIGHT : 0;
  const maxSpace = Math.min(space, spaceThatFits(chord, panelWidth));
  const staff = fitStaff([...row, chord], height, maxSpace, headroom);
  const widestNote = Math.max(0, ...row.map(({ width }) => width));
  const columnWidth = Math.max(minColumnWidth, Math.ceil(widestNote * staff.space));
  // The chord's label has its room from the start, so that selecting a note moves nothing.
  const minHeight = height + (props.chord ? TAG_HEIGHT : 0);

  return (
    <View style={[styles.staff, { minHeight }]}>
      <StaffLines {...staff} />
      <FlatList
        horizontal
        alwaysBounceHorizontal={false}
        data={notes}
        renderItem={({ item, index }) => (
          <Column
            {...item}
            {...places[index]}
            {...staff}
            head={head}
            width={columnWidth}
            height={height}
          />
        )}
        CellRendererComponent={GrowingCell}
        initialNumToRender={Math.ceil(stageWidth / columnWidth)}
        windowSize={SCREENS_DRAWN}
        // It scrolls with the notes, so a staff that is open at the right has more to show.
        ListFooterComponent={<ClosingBarline {...staff} />}
        style={[styles.scroller, { marginLeft: staff.space * CLEF_SPACES }]}
        contentContainerStyle={styles.columns}
      />
      {chord.heads.length > 0 && (
        <ClosingChord chord={chord} name={chordName} staff={staff} height={height} />
      )}
    </View>
  );
}

/** A few notes spread out over the whole staff. */
function GrowingCell({ style, onLayout, children }: CellRendererProps<StaffNote>): ReactNode {
  return (
    <View style={[style, styles.growing]} onLayout={onLayout}>
      {children}
    </View>
  );
}

interface ColumnProps extends StaffNote, StaffPlace, StaffGeometry {
  head: Notehead;
  width: number;
  height: number;
}

/** Memoized on flat props, so that selecting one of many notes redraws that one alone. */
const Column = memo(function Column(props: ColumnProps): ReactNode {
  const { label, color, selected, tag, caption, onPress, head, width, height } = props;
  const { pitch, step, ottava, showsSign, space, middleCY } = props;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      {selected && <View style={styles.band} />}
      <StaffMarks
        marks={layOutNote({ pitch, step, ottava, showsSign }, head)}
        staff={{ space, middleCY }}
        head={head}
        color={color}
        height={height}
      />
      {tag !== undefined && (
        <Text variant="number" color={color} style={styles.tag}>
          {tag}
        </Text>
      )}
      {caption}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  staff: { flexDirection: 'row', overflow: 'hidden' },
  growing: { flexGrow: 1 },
  scroller: { flex: 1 },
  // A glyph's box is wider than its ink, and must not add to what scrolls.
  columns: { flexGrow: 1, overflow: 'hidden' },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingBottom: spacing.xs,
  },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 1.5,
    right: 1.5,
    borderRadius: spacing.sm,
    backgroundColor: withOpacity(colors.accent, 0.15),
  },
  tag: { position: 'absolute', top: spacing.xs },
});
