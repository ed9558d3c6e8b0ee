import type { ReactNode } from 'react';
import type { Cursor } from '@/src/hooks/spectrogram/useCursor';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { MomentPanel } from './MomentPanel';

interface Props {
  cursor: Cursor;
}

export function AnalysisPanel({ cursor }: Props): ReactNode {
  const { moment, isPastEnd, selection, toggle } = cursor;
  if (moment) return <MomentPanel moment={moment} selection={selection} onToggle={toggle} />;
  return (
    <>
      <SectionBar title="Partials" />
      <Hint>
        {isPastEnd
          ? 'That time is past the end of this file. Tap the picture to choose another.'
          : 'Tap the picture to read the partials at that moment.'}
      </Hint>
    </>
  );
}
