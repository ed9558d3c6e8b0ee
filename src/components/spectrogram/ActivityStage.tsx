import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_RECORDING_MINUTES } from '@/src/data/analyses';
import type { Activity } from '@/src/hooks/spectrogram/useAudioImport';
import { colors, spacing } from '@/src/theme';
import { formatClock } from '@/src/theory/time/timecode';
import { LevelMeter } from '../microphone/LevelMeter';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Gauge } from './Gauge';
import { StageMessage } from './StageMessage';

interface Props {
  activity: Exclude<Activity, { kind: 'idle' }>;
}

/** The stage during a recording or an import. */
export function ActivityStage({ activity }: Props): ReactNode {
  if (activity.kind === 'recording') {
    return (
      <StageMessage
        figure={
          <View style={styles.row}>
            <Icon name="ellipse" color={colors.error} />
            <Text variant="headline" accessibilityRole="timer">
              {formatClock(1000 * activity.seconds)}
            </Text>
          </View>
        }
        title="Recording"
        detail={`It stops and is kept after ${MAX_RECORDING_MINUTES} minutes, or if you leave.`}
      >
        <View style={styles.meter}>
          <LevelMeter levelDb={activity.levelDb} />
        </View>
      </StageMessage>
    );
  }

  const { name, percent } = activity;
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
  meter: { marginTop: spacing.md, transform: [{ scale: 2 }] },
  progress: { width: 220 },
});
