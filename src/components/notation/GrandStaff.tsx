import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColumnsInView } from '@/src/hooks/useColumnsInView';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import { writeNotes, type WrittenNote } from '@/src/theory/pitch/staff';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { fitStaff, type StaffGeometry } from './staffGeometry';
import { CLEF_SPACES, ClosingBarline, StaffLines } from './StaffLines';
import { StaffNotehead, type Notehead } from './StaffNotehead';

const TAG_HEIGHT = 20;

export interface StaffNote {
  midi: number;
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
}

/** Notes side by side, each a button. They scroll past the clefs when there are many. */
export function GrandStaff(props: Props): ReactNode {
  const { notes, height, space, head = 'black', minColumnWidth = sizes.touchTarget } = props;
  const { spelling } = usePitchReference();
  const written = writeNotes(
    notes.map((note) => note.midi),
    spelling,
  );
  const hasTags = notes.some((note) => note.tag !== undefined);
  const staff = fitStaff(written, height, space, hasTags ? TAG_HEIGHT : 0);
  const { indexes, padding, scrollProps } = useColumnsInView(notes.length, minColumnWidth);

  return (
    <View style={[styles.staff, { minHeight: height }]}>
      <StaffLines {...staff} />
      <ScrollView
        {...scrollProps}
        horizontal
        alwaysBounceHorizontal={false}
        style={{ marginLeft: staff.space * CLEF_SPACES }}
        contentContainerStyle={[styles.columns, padding]}
      >
        {indexes.map((index) => (
          <Column
            key={index}
            {...notes[index]}
            {...written[index]}
            {...staff}
            head={head}
            width={minColumnWidth}
            height={height}
          />
        ))}
        {/* It scrolls with the notes, so a staff that is open at the right has more to show. */}
        <ClosingBarline {...staff} />
      </ScrollView>
    </View>
  );
}

interface ColumnProps extends StaffNote, WrittenNote, StaffGeometry {
  head: Notehead;
  width: number;
  height: number;
}

/** Memoized on flat props, so that selecting one of many notes redraws that one alone. */
const Column = memo(function Column(props: ColumnProps): ReactNode {
  const { label, color, selected, tag, caption, onPress, head, width, height } = props;
  const { step, accidental, ottava, space, middleCY } = props;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      {selected && <View style={styles.band} />}
      <View style={{ height }}>
        <StaffNotehead
          step={step}
          accidental={accidental}
          ottava={ottava}
          staff={{ space, middleCY }}
          head={head}
          color={color}
        />
      </View>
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
  staff: { overflow: 'hidden' },
  // A glyph's box is wider than its ink, and must not add to what scrolls.
  columns: { flexGrow: 1, overflow: 'hidden' },
  column: {
    flexGrow: 1,
    alignItems: 'center',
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
