import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { musicXmlShare } from '@/src/components/frame/musicXmlShare';
import { StayAwake } from '@/src/components/frame/StayAwake';
import { MicNotice } from '@/src/components/microphone/MicNotice';
import { SavedSection } from '@/src/components/saved/SavedSection';
import { AnalysisHeading } from '@/src/components/spectrogram/AnalysisHeading';
import { AnalysisPanel } from '@/src/components/spectrogram/AnalysisPanel';
import { AnalysisStage } from '@/src/components/spectrogram/AnalysisStage';
import { EmptyStage } from '@/src/components/spectrogram/EmptyStage';
import { IntakeStage } from '@/src/components/spectrogram/IntakeStage';
import { momentScore } from '@/src/components/spectrogram/momentScore';
import { PartialButtons } from '@/src/components/spectrogram/PartialButtons';
import { spectrogramText } from '@/src/components/spectrogram/shareText';
import { SpectrogramActions } from '@/src/components/spectrogram/SpectrogramActions';
import { SpectrogramBar } from '@/src/components/spectrogram/SpectrogramBar';
import { useAnalysisAudio, useOpenAnalysis } from '@/src/hooks/spectrogram/useAnalyses';
import { useCursor } from '@/src/hooks/spectrogram/useCursor';
import { useFilePlayback } from '@/src/hooks/spectrogram/useFilePlayback';
import { useIntake } from '@/src/hooks/spectrogram/useIntake';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';

export default function SpectrogramScreen(): ReactNode {
  const { compact } = useLayout();
  const notation = useNotation();
  const { state, micDenied, record, importFile } = useIntake();
  const current = useOpenAnalysis();
  const analysis = state.phase === 'idle' ? current : undefined;
  const audio = useAnalysisAudio(analysis);
  const cursor = useCursor(audio?.samples);
  const playback = useFilePlayback(analysis);
  const { moment } = cursor;
  const partials = moment?.partials ?? [];

  function renderStage(): ReactNode {
    if (state.phase !== 'idle') return <IntakeStage state={state} />;
    if (!analysis || !audio) return <EmptyStage missing={analysis} />;
    return (
      <AnalysisStage
        key={analysis.id}
        analysis={analysis}
        audio={audio}
        cursorMs={moment?.timeMs ?? null}
        markedHz={cursor.markedHz}
        playheadMs={playback.playing ? playback.playheadMs : null}
        onSetCursor={cursor.moveTo}
      />
    );
  }

  return (
    <>
      {/* A screen that locked itself would end a recording. */}
      {state.phase !== 'idle' && <StayAwake />}
      <SpectrogramBar analysisName={analysis?.name} />
      <ModuleFrame
        moduleId="spectrogram"
        shareText={
          analysis && moment
            ? () => spectrogramText(analysis, moment, cursor.selection, notation)
            : null
        }
        shareFiles={
          analysis && moment?.partials.length
            ? [musicXmlShare(() => momentScore(analysis, moment, cursor.selection, notation))]
            : []
        }
        stage={<View style={{ height: compact ? 306 : 560, flexGrow: 1 }}>{renderStage()}</View>}
        results={analysis && audio && !compact && <AnalysisHeading analysis={analysis} />}
        details={
          analysis && audio ? (
            <AnalysisPanel cursor={cursor} />
          ) : (
            <SavedSection moduleId="spectrogram" />
          )
        }
        aboveActions={
          <>
            {partials.length > 0 && (
              <PartialButtons partials={partials} selection={cursor.selection} />
            )}
            {micDenied && <MicNotice meanwhile="You can still import a file." />}
          </>
        }
        actions={
          <SpectrogramActions
            state={state}
            playback={playback}
            canPlay={audio !== null}
            onRecord={record}
            onImport={importFile}
          />
        }
      />
    </>
  );
}
