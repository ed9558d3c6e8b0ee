import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TypedEditor } from '@/src/components/editor/TypedEditor';
import { Chip, ChipRow } from '@/src/components/ui/Chip';
import { Inset } from '@/src/components/ui/Inset';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { Sheet } from '@/src/components/ui/Sheet';
import { formatPulses, pulseCountField } from '@/src/data/fields/streamFields';
import { SOUND_SETS } from '@/src/data/soundSets';
import { STREAM_COUNT_RANGE, withStream } from '@/src/data/streams';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useStreams } from '@/src/hooks/polyrhythm/useStreams';

export default function StreamSheet(): ReactNode {
  const index = Number(useLocalSearchParams().index);
  const { streams, setStreams, changeStream } = useStreams();
  const close = useCloseSheet();
  const stream = streams.at(index);
  // A link or an Undo has taken the stream away, and is about to close the sheet.
  if (!stream) return null;

  const canRemove = streams.length > STREAM_COUNT_RANGE.min;
  const remove = (): void => {
    close();
    setStreams(streams.filter((_, at) => at !== index));
  };

  return (
    <Sheet
      title={`Stream ${index + 1}`}
      leading={canRemove ? { label: 'Remove', onPress: remove } : undefined}
    >
      <TypedEditor
        field={pulseCountField}
        value={stream.pulses}
        preview={(pulses) => formatPulses(withStream(streams, index, { pulses }))}
        onChange={(pulses) => changeStream(index, { pulses })}
      />
      <SectionBar title="Timbre" />
      <Inset>
        <ChipRow>
          {SOUND_SETS.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === stream.timbreId}
              onPress={() => changeStream(index, { timbreId: id })}
            />
          ))}
        </ChipRow>
      </Inset>
    </Sheet>
  );
}
