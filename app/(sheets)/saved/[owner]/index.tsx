import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BrokenLink } from '@/src/components/navigation/BrokenLink';
import { SavedList } from '@/src/components/saved/SavedList';
import { findModule } from '@/src/data/modules';

export default function SavedSheet(): ReactNode {
  const { owner } = useLocalSearchParams();
  const module = findModule(owner);
  return module ? <SavedList key={module.id} moduleId={module.id} /> : <BrokenLink />;
}
