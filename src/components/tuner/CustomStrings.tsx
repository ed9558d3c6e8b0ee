import type { ReactNode } from 'react';
import { stringField, tunerInputs } from '@/src/data/modules/tuner';
import { STRING_COUNT } from '@/src/data/tunerState';
import { useInputs } from '@/src/hooks/useInputs';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { openEditor } from '@/src/services/navigation/routes';
import { AddRow } from '../ui/AddRow';
import { SectionBar } from '../ui/SectionBar';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

/** The Custom instrument's strings, each as it was typed. */
export function CustomStrings(): ReactNode {
  const [{ strings }, change] = useInputs(tunerInputs);
  const reference = usePitchReference();

  function add(): void {
    change({ strings: [...strings, strings[strings.length - 1]] });
    openEditor(tunerInputs, 'strings', strings.length);
  }

  return (
    <>
      <SectionBar title="Strings" note={`${strings.length} of ${STRING_COUNT.max}`} />
      <ValueGrid across={3}>
        {strings.map((string, index) => (
          <ValueCell
            key={index}
            label={`String ${strings.length - index}`}
            value={stringField.format(string, reference)}
            onPress={() => openEditor(tunerInputs, 'strings', index)}
          />
        ))}
      </ValueGrid>
      {strings.length < STRING_COUNT.max && <AddRow label="Add a string" onPress={add} />}
    </>
  );
}
