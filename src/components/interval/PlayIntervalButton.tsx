import type { ReactNode } from 'react';
import { useIntervalSound } from '@/src/hooks/useIntervalSound';
import { centsToRatio } from '@/src/theory/pitch/frequency';
import { chord } from '@/src/theory/pitch/tones';
import { PlayIconButton } from '../ui/PlayIconButton';

interface Props {
  subject: string;
  cents: number;
  rootHz: number;
  onPress?(): void;
}

export function PlayIntervalButton({ subject, cents, rootHz, onPress }: Props): ReactNode {
  const tonesHz = [rootHz, rootHz * centsToRatio(cents)];
  const sound = useIntervalSound(`interval/${subject}`, tonesHz, chord);

  function toggle(): void {
    onPress?.();
    sound.toggle();
  }

  return <PlayIconButton sound={{ ...sound, toggle }} subject={subject} />;
}
