import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InputSheet } from '@/src/components/editor/InputSheet';
import type { Inputs } from '@/src/data/inputs';
import { findModule } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';

export default function EditSheet(): ReactNode {
  const { owner, name, index } = useLocalSearchParams<{
    owner: string;
    name: string;
    index?: string;
  }>();
  const inputs: Inputs = findModule(owner)?.inputs ?? appSettings;
  return <InputSheet key={owner} inputs={inputs} name={name} index={Number(index)} />;
}
