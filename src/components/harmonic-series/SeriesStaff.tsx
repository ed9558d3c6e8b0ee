import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useStored } from '@/src/hooks/useStored';
import { useStrike } from '@/src/hooks/useStrike';
import { colors, spacing } from '@/src/theme';
import { breakingAtColons, formatSigned } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import { isInFamily, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { seriesChord } from '@/src/theory/pitch/seriesChord';
import { playedHz } from '@/src/theory/pitch/spelledNote';
import { GrandStaff, type StaffNote } from '../notation/GrandStaff';
import { PitchName } from '../notation/PitchName';
import { PlaybackSegments } from '../notation/PlaybackSegments';
import { StaffBar } from '../notation/StaffBar';
import { Text } from '../ui/Text';
import { centsColor, describePartial } from './partialLook';

const SMALL = { height: 164, space: 9 };
const MEDIUM = { height: 216, space: 12 };
const LARGE = { height: 310, space: 16, minColumnWidth: 54 };
/** Where sixteen partials fit the large staff. */
const LARGE_FROM = 970;
const MOST_NAMED = 8;

interface PartialNote {
  number: number;
  note: StaffNote;
}

/** The audible partials. A hook, so that the notes outlast a change of selection. */
function usePartialNotes(series: SeriesPartial[]): PartialNote[] {
  const { family, playback } = useStored(harmonicSeriesInputs);
  const strike = useStrike();

  function toNote(partial: SeriesPartial): StaffNote {
    const highlighted = isInFamily(partial.number, family);
    const color = highlighted ? colors.accent : colors.text;
    return {
      pitch: partial.written,
      color,
      label: `Play ${describePartial(partial, highlighted)}`,
      onPress: () => strike(playedHz(partial, playback)),
      caption: <Caption partial={partial} color={color} />,
    };
  }

  return series
    .filter(({ hz }) => isAudible(hz))
    .map((partial) => ({ number: partial.number, note: toNote(partial) }));
}

interface Props {
  series: SeriesPartial[];
  /** The selected partials that can be heard. */
  chord: SeriesPartial[];
}

/** With no panel beside it to hold the chord, the staff ends with it. */
export function SeriesStaff({ series, chord }: Props): ReactNode {
  const { wide, compact, stageWidth } = useLayout();
  const [{ mode, playback }, change] = useInputs(harmonicSeriesInputs);
  const numbers = chord.map(({ number }) => number);
  const tabletSize = stageWidth < LARGE_FROM ? MEDIUM : LARGE;
  const notes = usePartialNotes(series).map(({ number, note }) => ({
    ...note,
    selected: numbers.includes(number),
  }));
  const chordName =
    chord.length > MOST_NAMED ? `${chord.length} partials` : seriesChord(numbers, mode).proportion;
  return (
    <View style={[styles.stage, wide && styles.growing]}>
      <StaffBar>
        {wide ? null : (
          <PlaybackSegments value={playback} onChange={(next) => change({ playback: next })} />
        )}
      </StaffBar>
      <GrandStaff
        notes={notes}
        chord={wide ? [] : chord}
        chordName={breakingAtColons(chordName)}
        {...(compact ? SMALL : tabletSize)}
      />
    </View>
  );
}

interface CaptionProps {
  partial: SeriesPartial;
  color: string;
}

function Caption({ partial: { number, written }, color }: CaptionProps): ReactNode {
  return (
    <>
      <Text variant="number" color={color}>
        {number}
      </Text>
      <PitchName pitch={written} variant="smallNumber" />
      <Text variant="smallNumber" color={centsColor(written.cents)}>
        {formatSigned(written.cents, 0)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  stage: { justifyContent: 'center', padding: spacing.sm },
});
