import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';
import { shelfOf } from '@/src/data/shelves';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useSavedActions } from '@/src/hooks/useSavedActions';
import { useStored } from '@/src/hooks/useStored';
import { NameSheet } from './NameSheet';

interface Props {
  moduleId: ModuleId;
  id: string;
}

export function RenameSheet({ moduleId, id }: Props): ReactNode {
  const reference = usePitchReference();
  const { rename } = useSavedActions(moduleId);
  const { slot, summarize } = shelfOf(moduleId);
  const item = useStored(slot).find((each) => each.id === id);
  if (!item) return null;

  return (
    <NameSheet
      title="Rename"
      initialName={item.name}
      summary={summarize(item, reference)}
      onSave={(name) => rename(item, name)}
    />
  );
}
