import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RenameSheet } from '@/src/components/saved/RenameSheet';
import { SaveSheet } from '@/src/components/saved/SaveSheet';
import type { ModuleId } from '@/src/data/modules';

/** Renames the item with that `id`. Without one, it saves the current inputs. */
export default function NamingSheet(): ReactNode {
  const { owner, id } = useLocalSearchParams<{ owner: ModuleId; id?: string }>();
  return id ? <RenameSheet moduleId={owner} id={id} /> : <SaveSheet moduleId={owner} />;
}
