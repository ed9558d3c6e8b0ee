import type { ReactNode } from 'react';
import { commitDrafts } from '@/src/hooks/openDrafts';
import type { Sound } from '@/src/hooks/useSound';
import { Button, type ButtonLook } from './Button';

interface Props {
  sound: Sound;
  label?: string;
  look?: ButtonLook;
  disabled?: boolean;
  flex?: number;
  once?: string;
}

export function PlayButton({
  sound,
  label = 'Play',
  look = 'primary',
  disabled,
  flex,
  once = label,
}: Props): ReactNode {
  return (
    <Button
      label={sound.playing ? 'Stop' : label}
      icon={sound.playing ? 'stop' : 'play'}
      look={look}
      disabled={disabled && !sound.playing}
      flex={flex}
      once={once}
      onPress={() => {
        commitDrafts();
        sound.toggle();
      }}
    />
  );
}
