import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { rowToHz } from '@/src/dsp/spectrum/column';
import { createPainter, gridFor, shownMs } from '@/src/dsp/spectrum/picture';
import type { Viewport } from '@/src/dsp/spectrum/viewport';
import { plotMargins } from '@/src/hooks/spectrogram/plot';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { usePlotGestures } from '@/src/hooks/spectrogram/usePlotGestures';
import { useSlicedJob } from '@/src/hooks/useSlicedJob';
import type { ViewportState } from '@/src/hooks/spectrogram/useViewport';
import type { AnalysisAudio } from '@/src/services/analyses/analysisFolder';
import { formatRange } from '@/src/theory/format';
import { formatTime } from '@/src/theory/time/clock';
import { Drawing } from '../drawing/Drawing';
import { Axes } from './Axes';
import { CursorFlag, CursorLine } from './Cursor';
import { HeatMap } from './HeatMap';
import { PlotPlayhead } from './PlotPlayhead';

function describe({ timeMs, rows }: Viewport): string {
  const hz = { min: Math.round(rowToHz(rows.min) * 10) / 10, max: Math.round(rowToHz(rows.max)) };
  return `Spectrogram from ${formatTime(timeMs.min)} to ${formatTime(timeMs.max)}, ${formatRange(hz)} Hz`;
}

interface Props {
  audio: AnalysisAudio;
  viewport: ViewportState;
  cursorMs: number | null;
  markedHz: number[];
  /** Null unless the file is playing. */
  playheadMs: SharedValue<number> | null;
  onSetCursor(timeMs: number): void;
}

export function SpectrogramPlot(props: Props): ReactNode {
  const { audio, viewport, cursorMs, markedHz, playheadMs, onSetCursor } = props;
  const { live, recent, limits } = viewport;
  const { compact, stageWidth } = useLayout();
  const { a4Hz } = usePitchReference();
  const [size, setSize] = useState({ width: stageWidth, height: 0 });
  const [paint] = useState(() => createPainter(audio));

  const { left, right, top, bottom } = plotMargins(compact);
  const area = {
    x: left,
    y: top,
    width: size.width - left - right,
    height: size.height - top - bottom,
  };
  const plot = { area, view: live };
  const grid = gridFor(recent.timeMs, area.width, audio.samples.sampleRate);
  const gestures = usePlotGestures(plot, limits, (timeMs) =>
    onSetCursor(shownMs(audio, grid, timeMs)),
  );
  const { result: picture } = useSlicedJob(JSON.stringify(grid), () => paint(grid));

  return (
    <GestureDetector gesture={gestures}>
      <View style={styles.filling}>
        <Drawing label={describe(recent)} style={styles.filling} onSize={setSize}>
          {() => (
            <>
              {picture && (
                // Keyed, so that a new picture is never drawn for a frame in the old one's place.
                <HeatMap
                  key={JSON.stringify(picture.timeMs)}
                  plot={plot}
                  picture={picture}
                  rangeDb={audio.rangeDb}
                />
              )}
              <Axes plot={plot} recent={recent} a4Hz={a4Hz} showsHz={!compact} />
              {cursorMs !== null && (
                <CursorLine key={cursorMs} plot={plot} timeMs={cursorMs} markedHz={markedHz} />
              )}
            </>
          )}
        </Drawing>
        {playheadMs && <PlotPlayhead plot={plot} limits={limits} timeMs={playheadMs} />}
        {cursorMs !== null && <CursorFlag plot={plot} timeMs={cursorMs} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1, overflow: 'hidden' },
});
