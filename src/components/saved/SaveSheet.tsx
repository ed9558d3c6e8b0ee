import type { ReactNode } from 'react';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { unusedName } from '@/src/data/recordName';
import { savedWork } from '@/src/data/savedWork';
import { summarizeInputs } from '@/src/data/summary';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useSavedActions } from '@/src/hooks/useSavedActions';
import { useStored } from '@/src/hooks/useStored';
import { showConfirmation } from '@/src/services/toasts';
import { NameSheet } from './NameSheet';

interface Props {
  moduleId: ModuleId;
}

/** Saves the module's current inputs under a name. */
export function SaveSheet({ moduleId }: Props): ReactNode {
  const { inputs, name: moduleName } = moduleById(moduleId);
  const reference = usePitchReference();
  const values = useStored(inputs);
  const items = useStored(savedWork(moduleId));
  const { save } = useSavedActions(moduleId);

  async function saveAs(name: string): Promise<void> {
    if (await save(name)) showConfirmation(`Saved “${name}”`);
  }

  return (
    <NameSheet
      title="Save as"
      initialName={unusedName(inputs.suggestedName?.(values) ?? moduleName, items)}
      summary={summarizeInputs(inputs, values, reference)}
      onSave={saveAs}
    />
  );
}
