import type { ReactNode } from 'react';
import { useSound } from '@/src/hooks/useSound';
import { centsToRatio, isAudible } from '@/src/theory/pitch/frequency';
import { chord } from '@/src/theory/pitch/tones';
import { PlayIconButton } from '../ui/PlayIconButton';
import { showError } from '../ui/Toasts';

export const BEYOND_HEARING = 'From this root, the other note is beyond hearing.';

interface Props {
  subject: string;
  cents: number;
  rootHz: number;
  onPlay?(): void;
}

export function PlayIntervalButton({ subject, cents, rootHz, onPlay }: Props): ReactNode {
  const sound = useSound(`interval/${subject}`, (audio) => {
    const otherHz = rootHz * centsToRatio(cents);
    onPlay?.();
    if (isAudible(otherHz))
      audio.playTones(chord([rootHz, otherHz]), `interval/${subject}`, 'rich');
    else showError(BEYOND_HEARING);
  });
  return <PlayIconButton sound={sound} subject={subject} />;
}
