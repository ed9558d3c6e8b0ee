import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import type { Metronome } from '@/src/hooks/metronome/useMetronome';
import { spacing } from '@/src/theme';
import { clamp } from '@/src/theory/range';
import { BarCounter } from './BarCounter';
import { DIAL_ASPECT } from './Dial';
import { Pulses } from './Pulses';
import { TempoControls } from './TempoControls';

/** The dial's sizes, and the width that it leaves for the steppers. */
const DIALS = {
  compact: { min: 260, max: 340, spareWidth: 88 },
  stacked: { min: 320, max: 480, spareWidth: 220 },
  wide: { min: 320, max: 660, spareWidth: 220 },
};
/** What the system's bars and the pulses take of the window's height. */
const SPARE_HEIGHT = 356;

interface Props {
  metronome: Metronome;
}

export function MetronomeStage({ metronome: { setup, playhead, readout, bpm } }: Props): ReactNode {
  const [{ meter, accents }, change] = useInputs(metronomeInputs);
  const { wide, compact, stageWidth } = useLayout();
  const { height } = useWindowDimensions();
  const narrowDial = compact ? DIALS.compact : DIALS.stacked;
  const dial = wide ? DIALS.wide : narrowDial;
  const room = Math.min(stageWidth - dial.spareWidth, (height - SPARE_HEIGHT) / DIAL_ASPECT);

  return (
    <View style={[styles.stage, !wide && !compact && styles.roomy]}>
      <TempoControls
        dialSize={clamp(Math.floor(room), dial)}
        setup={setup}
        bpm={bpm}
        onChange={(next) => change({ bpm: next })}
      />
      {readout && <BarCounter barNumber={readout.barNumber} />}
      <Pulses
        meterGroups={meter.meterGroups}
        savedAccents={accents}
        playhead={playhead}
        onChange={(next) => change({ accents: next })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  roomy: { gap: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
