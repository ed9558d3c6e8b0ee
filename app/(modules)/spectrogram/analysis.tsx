import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BrokenLink } from '@/src/components/navigation/BrokenLink';
import { summarizeAnalysis } from '@/src/components/spectrogram/analysisText';
import { NameSheet } from '@/src/components/ui/NameSheet';
import { useAnalyses } from '@/src/hooks/spectrogram/useAnalyses';

export default function AnalysisSheet(): ReactNode {
  const { id } = useLocalSearchParams();
  const { analyses, rename, remove } = useAnalyses();
  const analysis = analyses.find((each) => each.id === id);
  if (!analysis) return <BrokenLink />;

  return (
    <NameSheet
      key={analysis.id}
      title="Analysis"
      initialName={analysis.name}
      summary={summarizeAnalysis(analysis)}
      onSave={(name) => rename(analysis.id, name)}
      onDelete={() => remove(analysis.id)}
    />
  );
}
