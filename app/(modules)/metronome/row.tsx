import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BrokenLink } from '@/src/components/navigation/BrokenLink';
import { RowSheet } from '@/src/components/track/RowSheet';
import { useTrack } from '@/src/hooks/track/useTrack';

export default function RowRoute(): ReactNode {
  const index = Number(useLocalSearchParams().index);
  const [rowCountOnOpening] = useState(useTrack().track.rows.length);
  const isRow = Number.isInteger(index) && index >= 0 && index <= rowCountOnOpening;
  return isRow ? <RowSheet openedIndex={index} /> : <BrokenLink />;
}
