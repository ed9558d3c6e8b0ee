import type { ReactNode } from 'react';
import { AnalysisList } from '@/src/components/spectrogram/AnalysisList';
import { Sheet } from '@/src/components/ui/Sheet';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';

export default function AnalysesSheet(): ReactNode {
  const close = useCloseSheet();
  return (
    <Sheet title="Saved Analyses">
      <AnalysisList onOpened={close} />
    </Sheet>
  );
}
