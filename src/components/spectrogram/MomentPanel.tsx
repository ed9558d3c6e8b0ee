import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COUNT } from '@/src/data/modules/spectral';
import { strongest } from '@/src/dsp/spectrum/peaks';
import type { Moment } from '@/src/dsp/spectrum/moment';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useTones } from '@/src/hooks/useSound';
import { useStrike } from '@/src/hooks/useStrike';
import { colors, spacing } from '@/src/theme';
import { describeFrequency } from '@/src/theory/pitch/names';
import { chord } from '@/src/theory/pitch/tones';
import { formatTimecode } from '@/src/theory/time/timecode';
import { OpenTonesButton } from '../frame/OpenTonesButton';
import { GrandStaff } from '../notation/GrandStaff';
import { Hint } from '../ui/Hint';
import { PlayButton } from '../ui/PlayButton';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { FUNDAMENTAL_REMARKS, listingRule } from './analysisText';
import { Fundamental } from './Fundamental';
import { partialColor, PartialsTable, STRAY_MARK } from './PartialsTable';

interface Props {
  moment: Moment;
  selectedHz: number[];
  onToggle(hz: number): void;
}

/** The fundamental and the partials at the cursor. */
export function MomentPanel({ moment, selectedHz, onToggle }: Props): ReactNode {
  const { timeMs, partials, fundamental } = moment;
  const { wide, compact } = useLayout();
  const reference = usePitchReference();
  const strike = useStrike();

  /** The selection, or without one the `count` strongest. */
  function chosenHz(count: number): number[] {
    return selectedHz.length > 0 ? selectedHz : strongest(partials, count).map(({ hz }) => hz);
  }
  const together = useTones('spectrogram/partials', chord(chosenHz(partials.length)), 'sine');

  const partialsBar = <SectionBar title="Partials" note={`at ${formatTimecode(timeMs)}`} />;
  if (partials.length === 0) {
    return (
      <>
        {partialsBar}
        <Hint>This moment is silent. Tap a brighter one.</Hint>
      </>
    );
  }

  const notes = partials.map((partial) => ({
    midi: partial.midi,
    label: `Play ${describeFrequency(partial.hz, reference)}`,
    color: partialColor(partial),
    selected: selectedHz.includes(partial.hz),
    onPress: () => strike(partial.hz),
  }));

  const remarkText = fundamental && FUNDAMENTAL_REMARKS[fundamental.kind];
  const remark = remarkText && (
    <Text variant="caption" style={styles.remark}>
      {remarkText}
    </Text>
  );

  return (
    <>
      {wide && <SectionBar title="Implied fundamental" />}
      {wide && <Fundamental hz={fundamental?.hz} />}
      {wide && remark}
      {partialsBar}
      <View style={styles.notation}>
        <View style={styles.staff}>
          <GrandStaff notes={notes} height={compact ? 120 : 156} space={8} />
        </View>
        {!wide && <Fundamental hz={fundamental?.hz} stacked />}
      </View>
      <View style={styles.buttons}>
        <PlayButton
          sound={together}
          label={selectedHz.length > 0 ? 'Play selected' : 'Play together'}
          look="plain"
          flex={1}
        />
        <OpenTonesButton
          from="spectrogram"
          tonesHz={chosenHz(TONE_COUNT.max)}
          look="plain"
          flex={1}
        />
      </View>
      {!wide && remark}
      <PartialsTable partials={partials} selectedHz={selectedHz} onToggle={onToggle} />
      <Hint>
        {`${listingRule(moment)}. # is the harmonic number, and ${STRAY_MARK} marks a peak that the fundamental leaves out.`}
      </Hint>
    </>
  );
}

const styles = StyleSheet.create({
  notation: { flexDirection: 'row', paddingHorizontal: spacing.sm, backgroundColor: colors.stage },
  remark: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.stage,
  },
  staff: { flex: 1 },
  buttons: { flexDirection: 'row', marginTop: -spacing.sm, backgroundColor: colors.stage },
});
