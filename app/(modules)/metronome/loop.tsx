import type { ReactNode } from 'react';
import { FieldSheet } from '@/src/components/editor/FieldSheet';
import { nameBars } from '@/src/components/track/words';
import { loopField } from '@/src/data/fields/trackFields';
import { formatTrackTime } from '@/src/data/trackSetup';
import { useTrack } from '@/src/hooks/track/useTrack';
import { outlineOf } from '@/src/theory/time/track/outline';
import type { BarRange } from '@/src/theory/time/track/run';
import { endSecondsOf } from '@/src/theory/time/track/timing';

export default function LoopSheet(): ReactNode {
  const { track, loop, setRange } = useTrack();

  function describe(range: BarRange | null): string {
    if (!range) return 'Plays to the end';
    const [first, last] = [track.bars[range.firstBar - 1], track.bars[range.lastBar - 1]];
    const seconds = endSecondsOf(last) - first.startSeconds;
    return `${nameBars(first.number, last.number - first.number + 1)} · ${formatTrackTime(seconds)}`;
  }

  return (
    <FieldSheet
      field={loopField(outlineOf(track))}
      value={loop}
      preview={describe}
      onChange={(range) => setRange({ loop: range })}
    />
  );
}
