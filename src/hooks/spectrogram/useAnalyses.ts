import { useMemo } from 'react';
import { useServices } from '@/src/context/services';
import { savedAnalyses, type Analysis } from '@/src/data/analyses';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import { openAnalysisAudio, type AnalysisAudio } from '@/src/services/analyses/analysisFolder';
import { useStored } from '../useStored';

export function useOpenAnalysis(): Analysis | undefined {
  const { analysis: openId } = useStored(spectrogramInputs);
  return useStored(savedAnalyses).find(({ id }) => id === openId);
}

/** Opens its files once. Null without an analysis, or when its audio is gone. */
export function useAnalysisAudio(analysis: Analysis | undefined): AnalysisAudio | null {
  const { audioFiles } = useServices();
  return useMemo(
    () => (analysis ? openAnalysisAudio(audioFiles, analysis) : null),
    [audioFiles, analysis],
  );
}
