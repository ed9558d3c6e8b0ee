import type { ReactNode } from 'react';
import { MeterSheet } from '@/src/components/metronome/MeterSheet';
import { durationInputs } from '@/src/data/modules/duration';

export default function MeterRoute(): ReactNode {
  return <MeterSheet inputs={durationInputs} />;
}
