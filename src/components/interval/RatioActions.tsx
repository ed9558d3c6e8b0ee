import type { Fraction } from 'fraction.js';
import type { ReactNode } from 'react';
import { useTones } from '@/src/hooks/useSound';
import { isAudible } from '@/src/theory/pitch/frequency';
import { transposeHz } from '@/src/theory/pitch/ratio';
import { abridgeRatio, formatRatio } from '@/src/theory/pitch/ratioText';
import { temperedHz } from '@/src/theory/pitch/tempered';
import { progression } from '@/src/theory/pitch/tones';
import { OpenInButton } from '../frame/OpenInButton';
import { Hint } from '../ui/Hint';
import { Inset } from '../ui/Inset';
import { PlayButton } from '../ui/PlayButton';
import { BEYOND_HEARING } from './PlayIntervalButton';

/** Long enough to hear a tempered fifth beat twice. */
const SECONDS_EACH = 3;

interface Props {
  ratio: Fraction;
  rootHz: number;
}

export function RatioActions({ ratio, rootHz }: Props): ReactNode {
  const chordsHz = [
    [rootHz, transposeHz(rootHz, ratio)],
    [rootHz, temperedHz(rootHz, ratio)],
  ];
  const comparison = useTones('interval/comparison', progression(chordsHz, SECONDS_EACH), 'rich');
  const silent = !chordsHz.flat().every(isAudible);
  return (
    <>
      <Inset row>
        <PlayButton
          sound={comparison}
          label="Just, then 12-TET"
          look="secondary"
          disabled={silent}
          flex={1}
        />
        <OpenInButton
          from="interval"
          kind="ratio"
          value={() => formatRatio(ratio)}
          summary={abridgeRatio(ratio)}
          flex={1}
        />
      </Inset>
      {silent && <Hint>{BEYOND_HEARING}</Hint>}
    </>
  );
}
