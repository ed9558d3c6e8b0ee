import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedList } from '@/src/components/saved/SavedList';
import type { ModuleId } from '@/src/data/modules';

export default function SavedSheet(): ReactNode {
  const { owner } = useLocalSearchParams<{ owner: ModuleId }>();
  return <SavedList moduleId={owner} />;
}
