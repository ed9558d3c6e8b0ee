import type { Fraction } from 'fraction.js';
import type { ReactNode } from 'react';
import { useIntervalSound } from '@/src/hooks/useIntervalSound';
import type { IntervalNotes } from '@/src/theory/pitch/intervalStudy';
import { transposeHz } from '@/src/theory/pitch/ratio';
import { abridgeRatio, formatRatio } from '@/src/theory/pitch/ratioText';
import { temperedHz } from '@/src/theory/pitch/tempered';
import { progression, type Tone } from '@/src/theory/pitch/tones';
import { OpenInButton } from '../frame/OpenInButton';
import { Inset } from '../ui/Inset';
import { PlayButton } from '../ui/PlayButton';

/** Long enough to hear a tempered fifth beat twice. */
const SECONDS_EACH = 3;

function eachWithRoot([rootHz, ...othersHz]: number[]): Tone[] {
  return progression(
    othersHz.map((hz) => [rootHz, hz]),
    SECONDS_EACH,
  );
}

interface Props {
  ratio: Fraction;
  rootHz: number;
  notes: IntervalNotes | null;
}

export function RatioActions({ ratio, rootHz, notes }: Props): ReactNode {
  const justHz = [rootHz, transposeHz(rootHz, ratio)];
  const tonesHz = [...justHz, temperedHz(rootHz, ratio)];
  const comparison = useIntervalSound('interval/comparison', tonesHz, eachWithRoot);
  return (
    <Inset row>
      <PlayButton sound={comparison} label="Just, then 12-TET" look="secondary" flex={1} />
      <OpenInButton
        from="interval"
        kind="ratio"
        value={() => formatRatio(ratio)}
        strings={justHz.join(',')}
        pitches={notes ? [notes.root, notes.selected.nearest] : []}
        summary={abridgeRatio(ratio)}
        flex={1}
      />
    </Inset>
  );
}
