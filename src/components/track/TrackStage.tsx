import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTrack } from '@/src/hooks/track/useTrack';
import type { TrackProgress } from '@/src/hooks/track/useTrackProgress';
import { useLayout } from '@/src/hooks/useLayout';
import { firstIndexWhere } from '@/src/theory/bisect';
import { BarDisplay } from './BarDisplay';
import { PulseBlocks } from './PulseBlocks';
import { TempoGraph } from './TempoGraph';
import { TempoLine } from './TempoLine';

/** The stage at a scale of 1, as on an iPad in landscape. Its parts grow and shrink together. */
const FULL_SIZE = { width: 780, height: 660, margin: 36, gap: 18 };
const DETAILED_FROM_SCALE = 0.65;
/** A mark in words, such as Più mosso, stands by the tempo, where there is room for it. */
const LONGEST_BOXED_MARK = 4;

/** Above the panel it leaves room for the grid and a few rows, on the smallest phone too. */
function useStageHeight(): number {
  const { wide, compact } = useLayout();
  const { height } = useWindowDimensions();
  if (wide) return height - 100;
  return Math.max(252, Math.round((compact ? 0.48 : 0.6) * height) - 76);
}

interface Props {
  progress: TrackProgress;
}

export function TrackStage({ progress }: Props): ReactNode {
  const { track, loop, values } = useTrack();
  const { wide, stageWidth } = useLayout();
  const height = useStageHeight();
  const scale = Math.min(stageWidth / FULL_SIZE.width, height / FULL_SIZE.height);
  const margin = Math.round(scale * FULL_SIZE.margin);
  const gap = scale * FULL_SIZE.gap;
  const width = stageWidth - 2 * margin;

  const { bar } = progress;
  const markedBars = track.bars.filter((each) => each.mark);
  const markedBar =
    markedBars[firstIndexWhere(markedBars, ({ number }) => number > bar.number) - 1];
  const mark = markedBar?.mark;
  const isMarkShort = mark !== undefined && mark.length <= LONGEST_BOXED_MARK;

  return (
    <View
      style={[
        wide ? { flexGrow: 1 } : { height },
        { gap, paddingVertical: gap, paddingHorizontal: margin },
      ]}
    >
      <BarDisplay progress={progress} mark={isMarkShort ? mark : undefined} scale={scale} />
      <TempoLine
        bar={bar}
        tempo={track.rows[bar.rowIndex]?.tempo}
        speedPercent={values.speed}
        mark={isMarkShort ? undefined : mark}
        scale={scale}
      />
      <PulseBlocks progress={progress} width={width} scale={scale} />
      <TempoGraph
        track={track}
        loop={loop}
        progress={progress}
        markedBar={markedBar}
        width={width}
        detailed={scale >= DETAILED_FROM_SCALE}
      />
    </View>
  );
}
