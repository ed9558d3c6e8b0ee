import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnalyses } from '@/src/hooks/spectrogram/useAnalyses';
import { formatTimecode } from '@/src/theory/time/timecode';
import { Hint } from '../ui/Hint';
import { SavedRow } from '../ui/SavedRow';

/** Opens the sheet that renames or deletes it. */
export function manageAnalysis(id: string): void {
  router.navigate({ pathname: '/spectrogram/analysis', params: { id } });
}

interface Props {
  onOpened?(): void;
}

export function AnalysisList({ onOpened }: Props): ReactNode {
  const { analyses, current, open } = useAnalyses();
  if (analyses.length === 0) return <Hint>No analyses yet. Import or record a sound.</Hint>;

  return analyses.map(({ id, name, durationMs }) => (
    <SavedRow
      key={id}
      name={name}
      summary={formatTimecode(durationMs)}
      selected={id === current?.id}
      onOpen={() => {
        open(id);
        onOpened?.();
      }}
      onManage={() => manageAnalysis(id)}
    />
  ));
}
