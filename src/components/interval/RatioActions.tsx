import type { ReactNode } from 'react';
import { useIntervalSound } from '@/src/hooks/useIntervalSound';
import { centsToRatio } from '@/src/theory/pitch/frequency';
import type { IntervalNotes, IntervalStudy } from '@/src/theory/pitch/intervalStudy';
import { centsOf, transposeHz } from '@/src/theory/pitch/ratio';
import { abridgeRatio, formatRatio } from '@/src/theory/pitch/ratioText';
import { temperedHz } from '@/src/theory/pitch/tempered';
import { progression, type Tone } from '@/src/theory/pitch/tones';
import { isSamePitch } from '@/src/theory/scale/scale';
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
  study: IntervalStudy;
  rootHz: number;
  notes: IntervalNotes | null;
}

export function RatioActions({ study, rootHz, notes }: Props): ReactNode {
  const { interval, selected: ratio } = study;
  const justHz = [rootHz, transposeHz(rootHz, ratio)];
  const tonesHz = [...justHz, temperedHz(rootHz, ratio)];
  const comparison = useIntervalSound('interval/comparison', tonesHz, eachWithRoot);
  const isTypedJust = isSamePitch(interval, { cents: centsOf(ratio) });
  const stringsHz = isTypedJust ? justHz : [...justHz, rootHz * centsToRatio(interval.cents)];
  return (
    <Inset row>
      <PlayButton sound={comparison} label="Just, then 12-TET" look="secondary" flex={1} />
      <OpenInButton
        from="interval"
        kind="ratio"
        value={() => formatRatio(ratio)}
        strings={stringsHz.join(',')}
        pitches={notes ? [notes.root, notes.selected.unrounded, notes.typed.unrounded] : []}
        summary={abridgeRatio(ratio)}
        flex={1}
      />
    </Inset>
  );
}
