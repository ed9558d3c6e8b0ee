import type { ReactNode } from 'react';
import { useTones } from '@/src/hooks/useSound';
import { isAudible } from '@/src/theory/pitch/frequency';
import { chord, melody } from '@/src/theory/pitch/tones';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  rootHz: number;
  otherHz: number;
}

/** Plays an interval harmonically or melodically, with a tone whose partials can beat. */
export function DyadButtons({ rootHz, otherHz }: Props): ReactNode {
  const tonesHz = [rootHz, otherHz];
  const together = useTones('dyad/together', chord(tonesHz), 'rich');
  const inSequence = useTones('dyad/in-sequence', melody(tonesHz), 'rich');
  const silent = !tonesHz.every(isAudible);
  return (
    <>
      <PlayButton sound={together} label="Together" disabled={silent} flex={1} />
      <PlayButton
        sound={inSequence}
        label="In sequence"
        look="secondary"
        disabled={silent}
        flex={1}
      />
    </>
  );
}
