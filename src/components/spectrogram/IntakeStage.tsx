import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '@/src/context/services';
import { MAX_RECORDING_MINUTES } from '@/src/data/analyses';
import type { IntakeState } from '@/src/services/analyses/intake';
import { colors, spacing } from '@/src/theme';
import { formatClock } from '@/src/theory/time/clock';
import { LevelLights } from '../microphone/LevelLights';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Gauge } from '../ui/Gauge';
import { StageMessage } from './StageMessage';

interface Props {
  state: Exclude<IntakeState, { phase: 'idle' }>;
}

function Recording({ seconds }: { seconds: number }): ReactNode {
  const { intake } = useServices();
  const levelDb = useSharedValue(-Infinity);
  useEffect(() => intake.onLevel((latestDb) => levelDb.set(latestDb)), [intake, levelDb]);

  return (
    <StageMessage
      figure={
        <View style={styles.row}>
          <Icon name="ellipse" color={colors.error} />
          <Text variant="headline" accessibilityRole="timer">
            {formatClock(1000 * seconds)}
          </Text>
        </View>
      }
      title="Recording"
      detail={`It stops and is kept after ${MAX_RECORDING_MINUTES} minutes, or if you leave.`}
    >
      <View style={styles.level}>
        <LevelLights levelDb={levelDb} />
      </View>
    </StageMessage>
  );
}

/** The stage during a recording or an import. */
export function IntakeStage({ state }: Props): ReactNode {
  if (state.phase === 'recording') return <Recording seconds={state.seconds} />;

  const { name, percent } = state;
  return (
    <StageMessage
      figure={<ActivityIndicator size="large" color={colors.accent} aria-hidden />}
      title={name}
      detail={percent === null ? 'Decoding…' : `Importing… ${percent}%`}
    >
      <View style={[styles.row, styles.progress]}>
        <Gauge share={(percent ?? 0) / 100} color={colors.accent} />
      </View>
    </StageMessage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  level: { marginTop: spacing.md, transform: [{ scale: 2 }] },
  progress: { width: 220 },
});
