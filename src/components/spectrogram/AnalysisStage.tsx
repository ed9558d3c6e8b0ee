import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Analysis } from '@/src/data/analyses';
import { plotMargins } from '@/src/hooks/spectrogram/plot';
import { useLayout } from '@/src/hooks/useLayout';
import { useViewport } from '@/src/hooks/spectrogram/useViewport';
import type { AnalysisAudio } from '@/src/services/analyses/analysisFolder';
import { spacing } from '@/src/theme';
import { Text } from '../ui/Text';
import { describeRate } from './analysisText';
import { ColorLegend } from './ColorLegend';
import { OverviewStrip } from './OverviewStrip';
import { SpectrogramPlot } from './SpectrogramPlot';
import { ZoomButtons } from './ZoomButtons';

interface Props {
  analysis: Analysis;
  audio: AnalysisAudio;
  cursorMs: number | null;
  markedHz: number[];
  playheadMs: SharedValue<number> | null;
  onSetCursor(timeMs: number): void;
}

/** Give it the analysis's id as its key: the view and the computed columns belong to one file. */
export function AnalysisStage({ analysis, ...plotProps }: Props): ReactNode {
  const { audio, cursorMs, onSetCursor } = plotProps;
  const { compact } = useLayout();
  const viewport = useViewport(analysis.durationMs, analysis.sampleRate);
  const { left, right } = plotMargins(compact);
  const margins = { marginLeft: compact ? spacing.lg : left, marginRight: right };
  const zoomButtons = <ZoomButtons viewport={viewport} cursorMs={cursorMs} />;

  return (
    <>
      <SpectrogramPlot {...plotProps} viewport={viewport} />
      <View style={[styles.overview, margins, compact && styles.besideButtons]}>
        <OverviewStrip
          overview={audio.overview}
          viewport={viewport}
          cursorMs={cursorMs}
          onSetCursor={onSetCursor}
        />
        {compact && zoomButtons}
      </View>
      <View style={[styles.legend, margins]}>
        <Text variant={compact ? 'smallNumber' : 'caption'} style={styles.caption}>
          {compact
            ? describeRate(analysis.sampleRate)
            : 'Pinch to zoom, drag to pan, tap to set the cursor'}
        </Text>
        {!compact && zoomButtons}
        <ColorLegend rangeDb={audio.rangeDb} width={compact ? 56 : 110} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', marginTop: spacing.md },
  besideButtons: { marginTop: spacing.xs, marginRight: spacing.xs },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  caption: { flex: 1 },
});
