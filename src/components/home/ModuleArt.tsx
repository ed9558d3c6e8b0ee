import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';

const DRAWINGS: Record<ModuleId, number> = {
  'tempo-modulation': require('@/assets/modules/tempo-modulation.svg'),
  'frequency-pitch': require('@/assets/modules/frequency-pitch.svg'),
};

const ASPECT_RATIO = 130 / 90;

interface Props {
  moduleId: ModuleId;
  width: number;
}

export function ModuleArt({ moduleId, width }: Props): ReactNode {
  return (
    <Image
      source={DRAWINGS[moduleId]}
      contentFit="contain"
      style={{ width, height: width / ASPECT_RATIO }}
    />
  );
}
