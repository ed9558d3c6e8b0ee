import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import type { Moment, PartialPeak } from '@/src/dsp/spectrum/moment';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useStrike } from '@/src/hooks/useStrike';
import { colors, spacing } from '@/src/theme';
import { describeNote } from '@/src/theory/pitch/names';
import { playedHz } from '@/src/theory/pitch/spelledNote';
import { formatTime } from '@/src/theory/time/clock';
import { GrandStaff } from '../notation/GrandStaff';
import { PlaybackSegments } from '../notation/PlaybackSegments';
import { StaffBar } from '../notation/StaffBar';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { FUNDAMENTAL_REMARKS, listingRule } from './analysisText';
import { FundamentalReadout } from './FundamentalReadout';
import { partialColor, PartialsTable, STRAY_MARK } from './PartialsTable';

interface Props {
  moment: Moment;
  selection: PartialPeak[];
  onToggle(hz: number): void;
}

/** The fundamental and the partials at the cursor. */
export function MomentPanel({ moment, selection, onToggle }: Props): ReactNode {
  const { timeMs, partials, fundamental } = moment;
  const { wide } = useLayout();
  const [{ playback }, change] = useInputs(spectrogramInputs);
  const strike = useStrike();

  const partialsBar = <SectionBar title="Partials" note={`at ${formatTime(timeMs)}`} />;
  if (partials.length === 0) {
    return (
      <>
        {partialsBar}
        <Hint>This moment is silent. Tap a brighter one.</Hint>
      </>
    );
  }

  const notes = partials.map((partial) => ({
    pitch: partial.written,
    label: `Play ${describeNote(partial)}`,
    color: partialColor(partial),
    selected: selection.includes(partial),
    onPress: () => strike(playedHz(partial, playback)),
  }));

  const remark = fundamental && FUNDAMENTAL_REMARKS[fundamental.kind];

  return (
    <>
      {wide && <SectionBar title="Implied fundamental" />}
      <FundamentalReadout hz={fundamental?.hz} small={!wide} />
      {remark && (
        <Text variant="caption" style={styles.remark}>
          {remark}
        </Text>
      )}
      {partialsBar}
      <View style={styles.notation}>
        <StaffBar>
          <PlaybackSegments value={playback} onChange={(next) => change({ playback: next })} />
        </StaffBar>
        <GrandStaff notes={notes} chord={selection} height={140} space={8} />
      </View>
      <PartialsTable partials={partials} selection={selection} onToggle={onToggle} />
      <Hint>
        {`${listingRule(moment)}. # is the harmonic number, and ${STRAY_MARK} marks a peak that the fundamental leaves out.`}
      </Hint>
    </>
  );
}

const styles = StyleSheet.create({
  notation: { padding: spacing.sm, paddingBottom: 0, backgroundColor: colors.stage },
  remark: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.stage,
  },
});
