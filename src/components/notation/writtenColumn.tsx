import { isAudible } from '@/src/theory/pitch/frequency';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import type { Column } from '../ui/Table';
import { PitchLabel } from './PitchLabel';

/** What a table of pitches gains when microtones are chosen. What cannot be heard is not written. */
export const WRITTEN_COLUMN: Column<SpelledNote> = {
  title: 'Written',
  cell: ({ hz, written }) => isAudible(hz) && <PitchLabel pitch={written} />,
};

export const NARROW_WRITTEN_COLUMN: Column<SpelledNote> = {
  title: 'Written',
  width: 58,
  cell: ({ hz, written }) => isAudible(hz) && <PitchLabel pitch={written} stacked />,
};
