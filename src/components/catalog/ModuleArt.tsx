import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ModuleId } from '@/src/data/modules';

const DRAWINGS: Record<ModuleId, number> = {
  'tempo-modulation': require('@/assets/modules/tempo-modulation.svg'),
  planner: require('@/assets/modules/planner.svg'),
  rhythm: require('@/assets/modules/rhythm.svg'),
  polyrhythm: require('@/assets/modules/polyrhythm.svg'),
  duration: require('@/assets/modules/duration.svg'),
  'frequency-pitch': require('@/assets/modules/frequency-pitch.svg'),
  'harmonic-series': require('@/assets/modules/harmonic-series.svg'),
  interval: require('@/assets/modules/interval.svg'),
  ratio: require('@/assets/modules/ratio.svg'),
  spectral: require('@/assets/modules/spectral.svg'),
  metronome: require('@/assets/modules/metronome.svg'),
  tuner: require('@/assets/modules/tuner.svg'),
  spectrogram: require('@/assets/modules/spectrogram.svg'),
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
