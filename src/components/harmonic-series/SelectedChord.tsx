import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type TextVariant } from '@/src/theme';
import { breakingAtColons, capitalize } from '@/src/theory/format';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { seriesChord } from '@/src/theory/pitch/seriesChord';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { describeSteps, describeTuning } from './chordText';
import { Strings } from './Strings';

/** Past this many, their strings and steps would be a wall of ink. */
const MOST_SPELLED_OUT = 8;
const LONGEST_HEADLINE = 10;
const LONGEST_FIGURE = 36;

function variantFor(proportion: string): TextVariant {
  if (proportion.length <= LONGEST_HEADLINE) return 'headline';
  return proportion.length <= LONGEST_FIGURE ? 'figure' : 'number';
}

interface Props {
  /** At least one. */
  selection: SeriesPartial[];
  mode: SeriesMode;
}

export function SelectedChord({ selection, mode }: Props): ReactNode {
  const { proportion, name, steps } = seriesChord(
    selection.map(({ number }) => number),
    mode,
  );
  const spelledOut = selection.length <= MOST_SPELLED_OUT;
  return (
    <Card>
      <View accessible style={styles.heading}>
        <Text variant={variantFor(proportion)} style={styles.part}>
          {breakingAtColons(proportion)}
        </Text>
        <View style={styles.part}>
          {name !== null && <Text>{capitalize(name)}</Text>}
          {spelledOut && steps.length > 0 && (
            <Text variant="caption">{describeSteps(steps, mode)}</Text>
          )}
        </View>
      </View>
      {spelledOut && <Strings partials={selection} mode={mode} />}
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
  part: { maxWidth: '100%' },
});
