import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, stageTextSizes, typography } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { formatBpm, spokenTempo } from '@/src/theory/time/tempo';
import type { TempoChange } from '@/src/theory/time/track/clickTrack';
import type { TimedBar } from '@/src/theory/time/track/timing';
import { Text } from '../ui/Text';
import { MarkBox } from './MarkBox';
import { TempoMark } from './TempoMark';
import { briefBpm, sentence } from './words';

interface Props {
  bar: TimedBar;
  /** What the bar's row does to the tempo. */
  tempo: TempoChange | undefined;
  speedPercent: number;
  mark: string | undefined;
  scale: number;
}

/** The tempo that is heard at the start of the bar, and how it comes about. */
export function TempoLine({ bar, tempo, speedPercent, mark, scale }: Props): ReactNode {
  const ramp = tempo?.kind === 'ramp' && tempo.bpm !== tempo.endBpm ? tempo : undefined;
  const format = ramp ? briefBpm : formatBpm;
  const atSpeed = (bpm: number): number => (bpm * speedPercent) / 100;
  const note = sentence(
    ramp && `${ramp.endBpm > ramp.bpm ? 'accel.' : 'rit.'} to ${format(atSpeed(ramp.endBpm))}`,
    speedPercent !== 100 && `${formatDecimal(speedPercent, 2)}% of the written ${format(bar.bpm)}`,
  );
  const fontSize = Math.max(typography.caption.fontSize, scale * stageTextSizes.track.tempoNote);

  return (
    <View
      accessible
      accessibilityLabel={sentence(spokenTempo(bar.unit, atSpeed(bar.bpm), format), note, mark)}
      style={styles.line}
    >
      <View>
        <TempoMark
          unit={bar.unit}
          fontSize={scale * stageTextSizes.track.tempo}
          color={colors.accent}
        >
          {format(atSpeed(bar.bpm))}
        </TempoMark>
      </View>
      <Text
        variant="caption"
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles.note, { fontSize }]}
      >
        {note}
      </Text>
      {mark && (
        <View style={styles.mark}>
          <MarkBox mark={mark} size={1.7 * fontSize} color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 32 },
  note: { flex: 1 },
  mark: { maxWidth: '36%' },
});
