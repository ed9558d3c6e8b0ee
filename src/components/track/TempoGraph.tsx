import { Line, Path } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTrackTime } from '@/src/data/trackSetup';
import type { TrackProgress } from '@/src/hooks/track/useTrackProgress';
import { colors, withOpacity } from '@/src/theme';
import type { BarRange } from '@/src/theory/time/track/run';
import type { TimedBar, TimedTrack } from '@/src/theory/time/track/timing';
import { Drawing, type Size } from '../drawing/Drawing';
import { LoopBand, MarkLabels, TempoLabels, type GraphAxes } from './GraphLabels';
import { GraphPlayhead } from './GraphPlayhead';
import { barsToDraw, quarterBpmRange, tempoCurves, type CurvePoint } from './tempoCurve';
import { briefBpm } from './words';

/** Above the fastest tempo: room for its label, or only for the playhead's dot. */
const HEADROOM = { detailed: 28, plain: 8 };

interface Props {
  track: TimedTrack;
  loop: BarRange | null;
  progress: TrackProgress;
  /** The bar whose mark was passed last. */
  markedBar: TimedBar | undefined;
  width: number;
  /** There is room for tempos, bar numbers and the playhead's time. */
  detailed: boolean;
}

/** The quarter's tempo through the whole piece, with its marks, the loop and the playhead. */
export function TempoGraph({
  track,
  loop,
  progress,
  markedBar,
  width,
  detailed,
}: Props): ReactNode {
  const [height, setHeight] = useState(0);
  const pointsPerSecond = width / track.durationSeconds;
  const curves = tempoCurves(barsToDraw(track.bars, pointsPerSecond));
  const { min: slowest, max: fastest } = quarterBpmRange(track.bars);
  const axes: GraphAxes = {
    width,
    height,
    pointsPerSecond,
    pointsPerBpm: Math.max(0, height - (detailed ? HEADROOM.detailed : HEADROOM.plain)) / fastest,
  };
  const range =
    slowest === fastest
      ? `stays at ${briefBpm(fastest)}`
      : `lies between ${briefBpm(slowest)} and ${briefBpm(fastest)}`;

  return (
    <View style={styles.filling}>
      <LoopBand track={track} loop={loop} axes={axes} detailed={detailed} />
      <View style={styles.filling}>
        <Curves
          label={`Over ${formatTrackTime(track.durationSeconds)}, the quarter note’s tempo ${range}`}
          curves={curves}
          axes={axes}
          onSize={(size) => setHeight(size.height)}
        />
        {detailed && <TempoLabels track={track} axes={axes} />}
        <GraphPlayhead progress={progress} axes={axes} showsTime={detailed} />
      </View>
      <MarkLabels track={track} markedBar={markedBar} axes={axes} detailed={detailed} />
    </View>
  );
}

interface CurvesProps {
  label: string;
  curves: CurvePoint[][];
  axes: GraphAxes;
  onSize(size: Size): void;
}

function Curves({ label, curves, axes, onSize }: CurvesProps): ReactNode {
  const { width, height, pointsPerSecond, pointsPerBpm } = axes;
  const xy = ({ seconds, quarterBpm }: CurvePoint): string =>
    `${(seconds * pointsPerSecond).toFixed(1)} ${(height - quarterBpm * pointsPerBpm).toFixed(1)}`;
  const lines = curves.map((curve) => `M${curve.map(xy).join('L')}`);
  const areas = curves.map(
    (curve, index) => `${lines[index]}V${height}L${xy({ ...curve[0], quarterBpm: 0 })}Z`,
  );

  return (
    <Drawing label={label} onSize={onSize} style={styles.filling}>
      {() => (
        <>
          <Path path={areas.join('')} color={withOpacity(colors.accent, 0.15)} />
          <Line
            p1={{ x: 0, y: height }}
            p2={{ x: width, y: height }}
            color={colors.line}
            strokeWidth={2}
          />
          <Path
            path={lines.join('')}
            color={colors.accent}
            style="stroke"
            strokeWidth={2}
            strokeJoin="round"
          />
        </>
      )}
    </Drawing>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
