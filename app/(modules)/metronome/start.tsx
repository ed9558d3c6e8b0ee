import type { ReactNode } from 'react';
import { FieldSheet } from '@/src/components/editor/FieldSheet';
import { startBarField } from '@/src/data/fields/trackFields';
import { formatTrackTime } from '@/src/data/trackSetup';
import { useTrack } from '@/src/hooks/track/useTrack';
import { outlineOf } from '@/src/theory/time/track/outline';

export default function StartSheet(): ReactNode {
  const { track, startBar, setRange } = useTrack();
  return (
    <FieldSheet
      field={startBarField(outlineOf(track))}
      value={startBar}
      preview={(bar) => `Bar ${bar} starts at ${formatTrackTime(track.bars[bar - 1].startSeconds)}`}
      onChange={(bar) => setRange({ startBar: bar })}
    />
  );
}
