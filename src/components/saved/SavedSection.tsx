import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';
import { shelfOf } from '@/src/data/shelves';
import { useStored } from '@/src/hooks/useStored';
import { openSaved } from '@/src/services/navigation/routes';
import { formatGrouped } from '@/src/theory/format';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { SavedRow } from './SavedRow';

const MOST_SHOWN = 8;

interface Props {
  moduleId: ModuleId;
}

/** The head of a module's saved list, on its own screen. The Saved sheet has the whole list. */
export function SavedSection({ moduleId }: Props): ReactNode {
  const { slot, title, emptyHint } = shelfOf(moduleId);
  const items = useStored(slot);
  return (
    <>
      <SectionBar title={title} />
      {items.length === 0 && <Hint>{emptyHint}</Hint>}
      {items.slice(0, MOST_SHOWN).map((item) => (
        <SavedRow key={item.id} moduleId={moduleId} item={item} />
      ))}
      {items.length > MOST_SHOWN && (
        <Button
          label={`Show all ${formatGrouped(items.length)}`}
          look="plain"
          onPress={() => openSaved(moduleId)}
        />
      )}
    </>
  );
}
