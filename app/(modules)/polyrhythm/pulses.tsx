import type { ReactNode } from 'react';
import { FieldSheet } from '@/src/components/editor/FieldSheet';
import { streamsField } from '@/src/data/fields/streamFields';
import { pulsesOf } from '@/src/data/streams';
import { useStreams } from '@/src/hooks/polyrhythm/useStreams';
import { compositePattern, describeComposite } from '@/src/theory/time/polyrhythm';

/** Every stream's count, typed at once. */
export default function PulsesSheet(): ReactNode {
  const { streams, setStreams } = useStreams();

  return (
    <FieldSheet
      field={streamsField(streams)}
      value={streams}
      preview={(typed) => describeComposite(compositePattern(pulsesOf(typed)))}
      onChange={setStreams}
    />
  );
}
