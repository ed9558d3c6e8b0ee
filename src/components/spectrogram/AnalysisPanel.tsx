import type { ReactNode } from 'react';
import type { Analysis } from '@/src/data/analyses';
import type { Cursor } from '@/src/hooks/spectrogram/useCursor';
import { useLayout } from '@/src/hooks/useLayout';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { AnalysisHeading } from './AnalysisHeading';
import { MomentPanel } from './MomentPanel';

interface Props {
  analysis: Analysis;
  cursor: Cursor;
}

export function AnalysisPanel({ analysis, cursor }: Props): ReactNode {
  const { compact } = useLayout();
  const { moment, isPastEnd, selectedHz, toggle } = cursor;
  return (
    <>
      {!compact && <AnalysisHeading analysis={analysis} />}
      {moment ? (
        <MomentPanel moment={moment} selectedHz={selectedHz} onToggle={toggle} />
      ) : (
        <>
          <SectionBar title="Partials" />
          <Hint>
            {isPastEnd
              ? 'That time is past the end of this file. Tap the picture to choose another.'
              : 'Tap the picture to read the partials at that moment.'}
          </Hint>
        </>
      )}
    </>
  );
}
