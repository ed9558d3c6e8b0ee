import { useState, type ComponentProps, type ReactNode } from 'react';
import { useMenus, type Command } from '@/src/context/menus';
import type { ModuleId } from '@/src/data/modules';
import { shelfOf, type SavedItem } from '@/src/data/shelves';
import { useSavedActions } from '@/src/hooks/useSavedActions';
import { openNameSheet } from '@/src/services/navigation/routes';
import { Row } from '../ui/Row';
import { Confirmation } from './Confirmation';

interface Props extends Omit<ComponentProps<typeof Row>, 'accessory'> {
  moduleId: ModuleId;
  item: SavedItem;
}

/** A row with a saved item's menu. It asks before the item is replaced or deleted. */
export function ManagedRow({ moduleId, item, ...row }: Props): ReactNode {
  const { RowMenu } = useMenus();
  const { replace, duplicate, remove } = useSavedActions(moduleId);
  const [askedTo, askTo] = useState<'Replace' | 'Delete' | null>(null);
  const { holdsInputs } = shelfOf(moduleId);

  if (askedTo) {
    return (
      <Confirmation
        question={`${askedTo} “${item.name}”${holdsInputs ? '' : ' and its audio'}?`}
        label={`${askedTo} for good`}
        onConfirm={() => (askedTo === 'Delete' ? remove(item) : replace(item))}
        onAnswered={() => askTo(null)}
      />
    );
  }

  const forInputsOnly: Command[] = [
    { label: 'Duplicate', symbol: 'plus.square.on.square', onPress: () => duplicate(item) },
    {
      label: 'Replace with current',
      symbol: 'arrow.triangle.2.circlepath',
      onPress: () => askTo('Replace'),
    },
  ];
  const commands: Command[] = [
    { label: 'Rename', symbol: 'pencil', onPress: () => openNameSheet(moduleId, item.id) },
    ...(holdsInputs ? forInputsOnly : []),
    { label: 'Delete', symbol: 'trash', destructive: true, onPress: () => askTo('Delete') },
  ];
  return (
    <Row {...row} accessory={<RowMenu label={`More for ${item.name}`} commands={commands} />} />
  );
}
