import type { ReactNode } from 'react';
import { playbackField } from '@/src/data/fields/pitchFields';
import type { Playback } from '@/src/theory/pitch/spelledNote';
import { Segments } from '../ui/Segments';

const IN_FULL = playbackField.options.map(({ value, label }) => ({
  value,
  label: `Play ${label.toLowerCase()}`,
}));

interface Props {
  value: Playback;
  onChange(value: Playback): void;
  /** Where there is room to say what is chosen. */
  inFull?: boolean;
}

/** Whether a module's notes sound at their own frequencies, or as the staff has them. */
export function PlaybackSegments({ inFull, ...choice }: Props): ReactNode {
  return (
    <Segments
      label={playbackField.label}
      options={inFull ? IN_FULL : playbackField.options}
      {...choice}
    />
  );
}
