import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTrackTime } from '@/src/data/trackSetup';
import { colors, sizes, spacing, typography } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { formatBpm } from '@/src/theory/time/tempo';
import { barsOfRow, endSecondsOf, type TimedTrack } from '@/src/theory/time/track/timing';
import { PivotMarking } from '../notation/PivotMarking';
import { Outdated } from '../ui/Outdated';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { TempoMark } from './TempoMark';
import { speakTempo } from './words';

interface Props {
  track: TimedTrack;
  rowIndex: number;
  /** Why what is typed is refused. */
  message: string | null;
}

/** What a row comes to: its tempo, its start and its length. It stays clear of the keyboard. */
export function RowPreview({ track, rowIndex, message }: Props): ReactNode {
  const { tempo } = track.rows[rowIndex];
  const bars = barsOfRow(track, rowIndex);
  const [first, last] = [bars[0], bars[bars.length - 1]];
  const before = track.bars[first.number - 2];
  const seconds = endSecondsOf(last) - first.startSeconds;
  const { fontSize } = tempo?.kind === 'modulation' ? typography.value : typography.figure;
  const rampEnd = tempo?.kind === 'ramp' ? ` → ${formatBpm(tempo.endBpm)}` : '';

  return (
    <View style={styles.card}>
      <Outdated when={message !== null}>
        <View accessible accessibilityLabel={speakTempo(tempo, first)} style={styles.marking}>
          {tempo?.kind === 'modulation' && (
            <>
              <TempoMark unit={before.unit} fontSize={fontSize} color={colors.text}>
                {formatBpm(before.endBpm)}
              </TempoMark>
              <PivotMarking pivot={tempo.pivot} size={28} newTempoColor={colors.accent} bracketed />
            </>
          )}
          <TempoMark unit={first.unit} fontSize={fontSize} color={colors.accent}>
            {formatBpm(first.bpm) + rampEnd}
          </TempoMark>
        </View>
      </Outdated>
      {message === null ? (
        <Text variant="caption" style={styles.centered}>
          Starts at {formatTrackTime(first.startSeconds)} and lasts {formatDecimal(seconds, 3)} s
        </Text>
      ) : (
        <Problem message={message} style={styles.centered} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 112,
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: sizes.radius,
    backgroundColor: colors.stage,
  },
  marking: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
  },
  centered: { textAlign: 'center' },
});
