import type { ReactNode } from 'react';
import { FormSheet } from '@/src/components/editor/FormSheet';
import { PageBox } from '@/src/components/editor/PageBox';
import { ImportMidiButton } from '@/src/components/track/ImportMidiButton';
import { WordGuide } from '@/src/components/track/WordGuide';
import { Inset } from '@/src/components/ui/Inset';
import { describeLength, readTrack } from '@/src/data/trackSetup';
import { useTrack } from '@/src/hooks/track/useTrack';
import { useSheetForm } from '@/src/hooks/useSheetForm';

export default function TextSheet(): ReactNode {
  const { values, setRows } = useTrack();
  const form = useSheetForm({
    initial: values.track,
    parse: readTrack,
    onCommit: ({ rows }) => setRows(rows),
  });

  return (
    <FormSheet title="Track as text" form={form}>
      <PageBox label="Track" form={form} describe={describeLength} />
      <WordGuide />
      <Inset>
        <ImportMidiButton onImported={form.cancel} />
      </Inset>
    </FormSheet>
  );
}
