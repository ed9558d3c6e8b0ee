import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, MONO_ADVANCE, spacing, typography } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { spreadLabels } from '../drawing/spreadLabels';
import { Text } from '../ui/Text';
import { layOutChord } from './chordLayout';
import { CHORD_MARGINS, ChordMeasure } from './ChordMeasure';
import { PitchName } from './PitchName';
import { fitStaff, yOf } from './staffGeometry';
import { CLEF_SPACES, StaffLines } from './StaffLines';

const MAX_WIDTH = 480;
const MIN_HEIGHT = 192;
const MAX_SPACE = 13;
const LEADER_WIDTH = 18;
const LABEL_HEIGHT = 23;
const NAME_AND_CENTS_WIDTH = 84;
/** Past this many, the table is the better list. */
const MOST_LABELS = 16;

interface ChordNote extends SpelledNote {
  /** What its module calls it: a partial's number, or a tone's letter. */
  tag: string;
}

interface Props {
  notes: ChordNote[];
}

/** A chord on a staff of its own, with each note named beside it. It fills a card in the panel. */
export function ChordStaff({ notes }: Props): ReactNode {
  const { panelWidth } = useLayout();
  const width = Math.min(MAX_WIDTH, panelWidth - 4 * spacing.lg);
  const ascending = [...notes].sort((a, b) => a.hz - b.hz);
  const chord = layOutChord(ascending);
  const labeled =
    notes.length > MOST_LABELS
      ? []
      : ascending
          .map((note, index) => ({ ...note, step: chord.places[index].step }))
          .sort((a, b) => b.step - a.step || b.hz - a.hz);

  const tagLength = Math.max(0, ...labeled.map(({ tag }) => tag.length));
  const tagWidth = Math.ceil(tagLength * MONO_ADVANCE * typography.smallNumber.fontSize);
  const labelsWidth = labeled.length > 0 ? LEADER_WIDTH + tagWidth + NAME_AND_CENTS_WIDTH : 0;
  const staffWidth = width - labelsWidth;
  const height = Math.max(MIN_HEIGHT, labeled.length * LABEL_HEIGHT + spacing.sm);
  const widestSpace = staffWidth / (CLEF_SPACES + chord.width + CHORD_MARGINS);
  const staff = fitStaff([chord], height, Math.min(MAX_SPACE, widestSpace));
  const noteYs = labeled.map(({ step }) => yOf(staff, step));
  const labelYs = spreadLabels(noteYs, LABEL_HEIGHT, height);

  return (
    <View style={[styles.figure, { width, height }]}>
      <View style={[styles.staff, { width: staffWidth }]}>
        <StaffLines {...staff} />
        <ChordMeasure
          chord={chord}
          staff={staff}
          width={staffWidth - CLEF_SPACES * staff.space}
          height={height}
        />
      </View>
      {labeled.map(({ tag, written }, index) => (
        <View
          key={tag}
          aria-hidden
          style={[styles.label, { left: staffWidth, top: labelYs[index] - LABEL_HEIGHT / 2 }]}
        >
          <Leader rise={noteYs[index] - labelYs[index]} />
          <Text
            variant="smallNumber"
            color={colors.accent}
            fit
            style={[styles.tag, { width: tagWidth }]}
          >
            {tag}
          </Text>
          <PitchName pitch={written} variant="number" />
          <Text variant="smallNumber" fit style={styles.cents}>
            {formatSigned(written.cents, 1)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface LeaderProps {
  /** From the note up to its label. */
  rise: number;
}

function Leader({ rise }: LeaderProps): ReactNode {
  const run = LEADER_WIDTH - 6;
  const length = Math.hypot(run, rise);
  const line = {
    width: length,
    left: (LEADER_WIDTH - length) / 2,
    top: (LABEL_HEIGHT + rise) / 2,
    transform: [{ rotate: `${-Math.atan2(rise, run)}rad` }],
  };
  return <View style={[styles.leader, line]} />;
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center' },
  staff: { alignItems: 'flex-end', overflow: 'hidden' },
  label: {
    position: 'absolute',
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: LEADER_WIDTH,
  },
  leader: { position: 'absolute', height: 1, backgroundColor: colors.line },
  tag: { flexShrink: 0, marginRight: 6, textAlign: 'right' },
  cents: { marginLeft: 'auto' },
});
