import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BrokenLink } from '@/src/components/navigation/BrokenLink';
import { RenameSheet } from '@/src/components/saved/RenameSheet';
import { SaveSheet } from '@/src/components/saved/SaveSheet';
import { findModule } from '@/src/data/modules';
import { shelfOf } from '@/src/data/shelves';

/** Renames the item with that `id`. Without one, it saves the current inputs. */
export default function NamingSheet(): ReactNode {
  const { owner, id } = useLocalSearchParams<{ owner: string; id?: string }>();
  const module = findModule(owner);
  if (module && id) return <RenameSheet key={id} moduleId={module.id} id={id} />;
  if (module && shelfOf(module.id).holdsInputs) return <SaveSheet moduleId={module.id} />;
  return <BrokenLink />;
}
