import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTrackTime } from '@/src/data/trackSetup';
import { colors, MIN_FONT_SIZE, MONO_ADVANCE, sizes, spacing } from '@/src/theme';
import { clamp } from '@/src/theory/range';
import { inQuarters } from '@/src/theory/time/noteValue';
import { formatBarRange } from '@/src/theory/time/track/outline';
import type { BarRange } from '@/src/theory/time/track/run';
import { endSecondsOf, type TimedBar, type TimedTrack } from '@/src/theory/time/track/timing';
import { Text } from '../ui/Text';
import { Fermata } from './Fermata';
import { MarkBox } from './MarkBox';
import { withoutCollisions } from './tempoCurve';
import { TempoMark } from './TempoMark';
import { briefBpm } from './words';

const DIGIT_WIDTH = MIN_FONT_SIZE * MONO_ADVANCE;
const TEMPO_WIDTH = 56;
const FERMATA_WIDTH = 14;
const MARK = { size: 20, letterWidth: 8, widest: 96 };
const NARROWEST_LOOP = { detailed: 112, plain: 48 };

export interface GraphAxes {
  width: number;
  height: number;
  pointsPerSecond: number;
  pointsPerBpm: number;
}

interface Props {
  track: TimedTrack;
  axes: GraphAxes;
}

/** The bars of each ramp, and from each other change of tempo up to the next. */
function tempoSpans({ rows, bars }: TimedTrack): { first: TimedBar; last: TimedBar }[] {
  const firsts = bars.filter(
    (bar, index) => bar.rowIndex !== bars[index - 1]?.rowIndex && rows[bar.rowIndex].tempo,
  );
  return firsts.map((first, index) => {
    const { tempo, barCount } = rows[first.rowIndex];
    const nextNumber = tempo?.kind === 'ramp' ? first.number + barCount : firsts[index + 1]?.number;
    return { first, last: bars[(nextNumber ?? bars.length + 1) - 2] };
  });
}

/** Each steady tempo, each ramp's end and each hold, where it lasts long enough for a label. */
export function TempoLabels({ track, axes }: Props): ReactNode {
  const { width, pointsPerSecond, pointsPerBpm } = axes;
  const held = track.bars.filter((bar) => bar.holdSeconds * pointsPerSecond >= FERMATA_WIDTH);
  const above = (bar: TimedBar): number =>
    inQuarters(bar.endBpm, bar.unit) * pointsPerBpm + spacing.sm;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {tempoSpans(track).map(({ first, last }) => {
        const left = first.startSeconds * pointsPerSecond + spacing.xs;
        const right = width - endSecondsOf(last) * pointsPerSecond + spacing.xs;
        if (width - left - right < TEMPO_WIDTH) return null;
        const side = first.bpm === last.endBpm ? { left } : { right };
        return (
          <View key={first.number} style={[styles.label, side, { bottom: above(last) }]}>
            <TempoMark unit={last.unit} fontSize={MIN_FONT_SIZE} color={colors.text}>
              {briefBpm(last.endBpm)}
            </TempoMark>
          </View>
        );
      })}
      {held.map((bar) => {
        const left = (bar.startSeconds - bar.holdSeconds / 2) * pointsPerSecond - FERMATA_WIDTH / 2;
        return (
          <View key={bar.number} style={[styles.label, { left, bottom: above(bar) }]}>
            <Fermata size={FERMATA_WIDTH} color={colors.textSecondary} />
          </View>
        );
      })}
    </View>
  );
}

interface MarksProps extends Props {
  markedBar: TimedBar | undefined;
  detailed: boolean;
}

/** As many marks as fit under the graph, and the track's length. */
export function MarkLabels({ track, markedBar, axes, detailed }: MarksProps): ReactNode {
  const length = formatTrackTime(track.durationSeconds);
  const labels = withoutCollisions(
    track.bars
      .filter((bar) => bar.mark)
      .map(({ mark = '', number, startSeconds }) => {
        const boxWidth = Math.min(MARK.widest, MARK.size + (mark.length - 1) * MARK.letterWidth);
        const showsNumber = detailed && mark !== String(number);
        const numberWidth = showsNumber ? spacing.sm + String(number).length * DIGIT_WIDTH : 0;
        return {
          mark,
          number,
          showsNumber,
          left: startSeconds * axes.pointsPerSecond,
          width: boxWidth + numberWidth + spacing.xs,
        };
      }),
    axes.width - length.length * DIGIT_WIDTH,
  );

  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(({ mark, number, showsNumber, left, width }) => (
        <View key={number} style={[styles.label, { left, maxWidth: width }]}>
          <MarkBox
            mark={mark}
            size={MARK.size}
            color={number === markedBar?.number ? colors.accent : colors.label}
          />
          {showsNumber && (
            <Text variant="smallNumber" allowFontScaling={false}>
              {number}
            </Text>
          )}
        </View>
      ))}
      <Text variant="smallNumber" allowFontScaling={false}>
        {length}
      </Text>
    </View>
  );
}

interface LoopProps extends Props {
  loop: BarRange | null;
  detailed: boolean;
}

/** A band over the loop. Where that is too short for its name, a line marks its true span. */
export function LoopBand({ track: { bars }, loop, axes, detailed }: LoopProps): ReactNode {
  if (!loop) return <View style={styles.loopRow} />;
  const last = bars[loop.lastBar - 1];
  const left = bars[loop.firstBar - 1].startSeconds * axes.pointsPerSecond;
  const width = endSecondsOf(last) * axes.pointsPerSecond - left;
  const nameWidth = Math.max(width, detailed ? NARROWEST_LOOP.detailed : NARROWEST_LOOP.plain);
  const nameLeft = clamp(left + (width - nameWidth) / 2, { min: 0, max: axes.width - nameWidth });

  return (
    <View aria-hidden style={styles.loopRow}>
      <View style={[styles.loopName, { left: nameLeft, width: nameWidth }]}>
        <Text variant="label" color={colors.teal} fit>
          {detailed ? `Loop ${formatBarRange(loop)}` : 'Loop'}
        </Text>
      </View>
      {width < nameWidth && <View style={[styles.loopLine, { left, width }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  axis: {
    height: MARK.size,
    marginTop: spacing.xs,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  loopRow: { height: 20 },
  loopName: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.smallRadius,
    backgroundColor: colors.tealTint,
  },
  loopLine: {
    position: 'absolute',
    bottom: 0,
    minWidth: 2,
    height: 2,
    backgroundColor: colors.teal,
  },
});
