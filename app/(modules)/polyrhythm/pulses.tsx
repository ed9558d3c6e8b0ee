import { useState, type ReactNode } from 'react';
import { FieldSheet } from '@/src/components/editor/FieldSheet';
import { streamsField } from '@/src/data/fields/streamFields';
import { pulsesOf } from '@/src/data/streams';
import { useStreams } from '@/src/hooks/polyrhythm/useStreams';
import { compositePattern, describeComposite } from '@/src/theory/time/polyrhythm';

/** Every stream's count, typed at once. */
export default function PulsesSheet(): ReactNode {
  const { streams, setStreams } = useStreams();
  // Retyping 4:5:6 passes through 4:5, which must not cost the third stream its timbre.
  const [original] = useState(streams);

  return (
    <FieldSheet
      field={streamsField(original)}
      value={streams}
      result={describeComposite(compositePattern(pulsesOf(streams)))}
      onChange={setStreams}
    />
  );
}
