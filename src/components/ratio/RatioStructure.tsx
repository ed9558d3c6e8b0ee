import type { ReactNode } from 'react';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';
import { letterName } from '@/src/theory/pitch/names';
import type { RatioResult } from '@/src/theory/pitch/ratioResult';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { PrimeFactors } from './PrimeFactors';
import { RatioWheel } from './RatioWheel';

const LARGEST_WHEEL = 330;

interface Props {
  result: RatioResult;
}

/** The parts of the stage that a phone has no room for above its keypad. */
export function RatioStructure({ result }: Props): ReactNode {
  const width = useLayout().stageWidth - 2 * spacing.lg;
  return (
    <>
      <SectionBar title="On the circle" note={`From ${letterName(result.root)}`} />
      <Inset>
        <RatioWheel result={result} size={Math.min(LARGEST_WHEEL, width)} />
        <PrimeFactors factors={result.primeFactors} width={width} />
      </Inset>
    </>
  );
}
