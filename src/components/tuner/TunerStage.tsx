import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { tunerInputs, tunerViewField } from '@/src/data/modules/tuner';
import { appSettings } from '@/src/data/settings';
import { tuningWarnings } from '@/src/data/tunerState';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import type { ReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import { useStored } from '@/src/hooks/useStored';
import { useTunerMotion } from '@/src/hooks/tuner/useTunerMotion';
import type { MicStatus } from '@/src/services/audio/audioEngine';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { colors, spacing } from '@/src/theme';
import type { TunerSetup } from '@/src/theory/pitch/tunerReading';
import { Drawing } from '../drawing/Drawing';
import { LevelLights } from '../microphone/LevelLights';
import { Icon } from '../ui/Icon';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { DegreeRow } from './DegreeRow';
import { NeedleGauge } from './NeedleGauge';
import { Readout } from './Readout';
import { StringRow } from './StringRow';
import { Strobe } from './Strobe';

const PROMPTS: Record<MicStatus, string> = {
  off: 'The microphone is off',
  denied: 'The microphone is off',
  starting: 'Starting the microphone…',
  on: 'Play a note',
};

interface Props {
  status: MicStatus;
  listener: PitchListener;
  setup: TunerSetup;
  tone: ReferenceTone;
}

export function TunerStage({ status, listener, setup, tone }: Props): ReactNode {
  const [{ view, toleranceCents }, change] = useInputs(tunerInputs);
  const warnings = tuningWarnings(setup.intonation, useStored(appSettings));
  const motion = useTunerMotion(listener);
  const { compact, wide, stageWidth } = useLayout();
  const margin = compact ? spacing.lg : spacing.xl;
  const levelDb = useDerivedValue(() => motion.get().levelDb);
  const listening = status === 'on';

  return (
    <View style={[styles.stage, !compact && !wide && styles.roomy, { paddingHorizontal: margin }]}>
      <View style={styles.top}>
        <View
          accessible
          accessibilityLabel={`Microphone ${listening ? 'on' : 'off'}`}
          style={styles.input}
        >
          <Icon
            name={listening ? 'mic-outline' : 'mic-off-outline'}
            color={listening ? colors.green : colors.label}
          />
          <LevelLights levelDb={levelDb} />
          {listening && !compact && <Text variant="caption">Listening</Text>}
        </View>
        <View style={styles.views}>
          <Segments
            label="View"
            options={tunerViewField.options}
            value={view}
            onChange={(next) => change({ view: next })}
          />
        </View>
      </View>

      <Drawing
        label={`Tuning ${view}, in tune within ${toleranceCents} cents. The reading follows`}
        style={[styles.display, { height: compact ? 146 : 190 }]}
      >
        {({ width, height }) =>
          view === 'meter' ? (
            <NeedleGauge
              width={width}
              height={height}
              toleranceCents={toleranceCents}
              motion={motion}
            />
          ) : (
            <Strobe width={width} height={height} motion={motion} />
          )
        }
      </Drawing>
      {warnings.length > 0 && (
        <Text variant="caption" color={colors.warning} style={styles.centered}>
          {warnings.join('\n')}
        </Text>
      )}

      <Readout
        listener={listener}
        scale={setup.scale}
        prompt={
          listening && tone.sounding ? 'Waiting for the reference tone to stop' : PROMPTS[status]
        }
      />
      {setup.strings.length > 0 && (
        <StringRow
          width={stageWidth - 2 * margin}
          listener={listener}
          strings={setup.strings}
          tone={tone}
        />
      )}
      {setup.scale && (
        <DegreeRow
          width={stageWidth - 2 * margin}
          listener={listener}
          scale={setup.scale}
          tone={tone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  roomy: { gap: spacing.xl },
  top: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  views: { width: 190 },
  display: { flexGrow: 1, maxHeight: 320 },
  centered: { textAlign: 'center' },
});
