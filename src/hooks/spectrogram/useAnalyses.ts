import { useMemo } from 'react';
import { showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import { savedAnalyses, type Analysis } from '@/src/data/analyses';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import { openAnalysisAudio, type AnalysisAudio } from '@/src/services/analyses/analysisFolder';
import { useInputs } from '../useInputs';
import { useStored } from '../useStored';

interface Analyses {
  analyses: Analysis[];
  /** The one that is open. */
  current: Analysis | undefined;
  open(id: string): void;
  rename(id: string, name: string): void;
  remove(id: string): void;
}

export function useAnalyses(): Analyses {
  const { audioFiles, store } = useServices();
  const analyses = useStored(savedAnalyses);
  const [{ analysis: currentId }, change] = useInputs(spectrogramInputs);

  function rename(id: string, name: string): void {
    const renamed = analyses.map((each) => (each.id === id ? { ...each, name } : each));
    store.set(savedAnalyses, renamed);
  }

  /** The audio goes first, so that none is ever left that no record lists. */
  function remove(id: string): void {
    try {
      audioFiles.remove(id);
    } catch {
      showError('Couldn’t delete the audio. Try again.');
      return;
    }
    if (id === currentId) change({ analysis: null });
    const others = analyses.filter((each) => each.id !== id);
    store.set(savedAnalyses, others);
  }

  return {
    analyses,
    current: analyses.find(({ id }) => id === currentId),
    open: (id) => change({ analysis: id }),
    rename,
    remove,
  };
}

/** Opens its files once. Null without an analysis, or when its audio is gone. */
export function useAnalysisAudio(analysis: Analysis | undefined): AnalysisAudio | null {
  const { audioFiles } = useServices();
  return useMemo(
    () => (analysis ? openAnalysisAudio(audioFiles, analysis) : null),
    [audioFiles, analysis],
  );
}
