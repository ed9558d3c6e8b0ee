import type { ReactNode } from 'react';
import { useIntervalSound } from '@/src/hooks/useIntervalSound';
import { chord, melody } from '@/src/theory/pitch/tones';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  rootHz: number;
  otherHz: number;
  /** What to say if a note is beyond hearing. */
  whySilent?: string;
  disabled?: boolean;
}

/** Plays an interval harmonically or melodically. */
export function DyadButtons({ rootHz, otherHz, whySilent, disabled }: Props): ReactNode {
  const together = useIntervalSound('dyad/together', [rootHz, otherHz], chord, whySilent);
  const inSequence = useIntervalSound('dyad/in-sequence', [rootHz, otherHz], melody, whySilent);
  return (
    <>
      <PlayButton sound={together} label="Together" disabled={disabled} flex={1} />
      <PlayButton
        sound={inSequence}
        label="In sequence"
        look="secondary"
        disabled={disabled}
        flex={1}
      />
    </>
  );
}
