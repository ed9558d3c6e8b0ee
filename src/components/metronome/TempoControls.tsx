import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MetronomeSetup } from '@/src/data/metronomeSetup';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useLayout } from '@/src/hooks/useLayout';
import { openEditor } from '@/src/services/navigation/routes';
import { sizes, spacing } from '@/src/theme';
import { BPM_RANGE, clamp } from '@/src/theory/range';
import { tempoName } from '@/src/theory/time/tempoName';
import { TapTempoButton } from '../editor/TapTempoButton';
import { StepButton } from '../ui/StepButton';
import { Dial } from './Dial';
import { TempoReadout } from './TempoReadout';

interface Props {
  dialSize: number;
  setup: MetronomeSetup;
  /** The tempo now, which in a ramp is not the setup's. */
  bpm: number;
  onChange(bpm: number): void;
}

/** Every way to set the tempo: the dial, the steppers, tapping and typing. */
export function TempoControls({ dialSize, setup, bpm, onChange }: Props): ReactNode {
  const { compact } = useLayout();
  const stepperSize = compact ? sizes.touchTarget : 64;

  function step(direction: 1 | -1): void {
    const nextWhole = direction > 0 ? Math.floor(bpm) + 1 : Math.ceil(bpm) - 1;
    onChange(clamp(nextWhole, BPM_RANGE));
  }

  return (
    <View style={styles.controls}>
      <Dial
        size={dialSize}
        bpm={bpm}
        rampEndBpm={setup.ramp?.endBpm}
        onChange={onChange}
        onStep={step}
      >
        <View style={[styles.center, { width: dialSize, height: dialSize }]}>
          <TempoReadout
            width={dialSize * 0.46}
            caption={tempoName(bpm)}
            bpm={bpm}
            beatUnit={setup.beatUnit}
            onPress={() => openEditor(metronomeInputs, 'bpm')}
          />
        </View>
        <TapTempoButton label="Tap" onTempo={onChange} style={styles.tap} />
      </Dial>
      <View
        style={[
          styles.steppers,
          compact
            ? styles.inCorners
            : [styles.atSides, { height: dialSize, gap: dialSize + 2 * spacing.xl }],
        ]}
      >
        <StepButton subject="tempo" direction={-1} onStep={step} size={stepperSize} />
        <StepButton subject="tempo" direction={1} onStep={step} size={stepperSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center' },
  center: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  tap: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '28%',
    height: '12%',
    minHeight: sizes.touchTarget,
    borderRadius: sizes.button,
  },
  steppers: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'box-none' },
  inCorners: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  atSides: { alignItems: 'center', justifyContent: 'center' },
});
