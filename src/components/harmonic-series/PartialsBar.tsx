import type { ReactNode } from 'react';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { seriesChord } from '@/src/theory/pitch/seriesChord';
import { SectionBar } from '../ui/SectionBar';

const MOST_IN_A_BAR = 5;

interface Props {
  selection: SeriesPartial[];
  mode: SeriesMode;
}

/** Over the table in a narrow window, where the selection's own section lies far below. */
export function PartialsBar({ selection, mode }: Props): ReactNode {
  if (selection.length === 0) return <SectionBar title="Partials" note="Tap rows to select" />;
  const { proportion } = seriesChord(
    selection.map(({ number }) => number),
    mode,
  );
  const count = `${selection.length} selected`;
  return (
    <SectionBar
      title="Partials"
      note={selection.length > MOST_IN_A_BAR ? count : `${count} · ${proportion}`}
    />
  );
}
