import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RowSheet } from '@/src/components/track/RowSheet';

export default function RowRoute(): ReactNode {
  return <RowSheet openedIndex={Number(useLocalSearchParams().index)} />;
}
