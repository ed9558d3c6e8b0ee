import type { ReactNode } from 'react';
import { MeterSheet } from '@/src/components/metronome/MeterSheet';
import { metronomeInputs } from '@/src/data/modules/metronome';

export default function MeterRoute(): ReactNode {
  return <MeterSheet inputs={metronomeInputs} />;
}
