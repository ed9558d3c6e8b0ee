import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { breakingAtColons, capitalize } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { seriesChord } from '@/src/theory/pitch/seriesChord';
import { ChordStaff } from '../notation/ChordStaff';
import { PlaybackSegments } from '../notation/PlaybackSegments';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { describeSteps, describeTuning } from './chordText';

/** Past this many, their steps would be a wall of ink. */
const MOST_SPELLED_OUT = 8;
const LONGEST_FIGURE = 24;

interface Props {
  /** At least one. */
  selection: SeriesPartial[];
  mode: SeriesMode;
}

export function SelectedChord({ selection, mode }: Props): ReactNode {
  const [{ playback }, change] = useInputs(harmonicSeriesInputs);
  const { wide } = useLayout();
  const { proportion, name, steps } = seriesChord(
    selection.map(({ number }) => number),
    mode,
  );
  const spelledOut = selection.length <= MOST_SPELLED_OUT;
  const notes = selection
    .filter(({ hz }) => isAudible(hz))
    .map((partial) => ({ ...partial, tag: String(partial.number) }));
  return (
    <Card>
      <View accessible style={styles.heading}>
        <Text
          variant={proportion.length <= LONGEST_FIGURE ? 'figure' : 'number'}
          style={styles.part}
        >
          {breakingAtColons(proportion)}
        </Text>
        <View style={styles.part}>
          {name !== null && <Text>{capitalize(name)}</Text>}
          {spelledOut && steps.length > 0 && (
            <Text variant="caption">{describeSteps(steps, mode)}</Text>
          )}
        </View>
      </View>
      {notes.length > 0 && <ChordStaff notes={notes} />}
      {wide && (
        <View style={styles.playback}>
          <PlaybackSegments
            value={playback}
            onChange={(next) => change({ playback: next })}
            inFull
          />
        </View>
      )}
      <Text variant="caption">{describeTuning(selection)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  playback: { borderRadius: sizes.radius, borderWidth: 1, borderColor: colors.track },
  part: { maxWidth: '100%' },
});
