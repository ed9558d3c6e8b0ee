import type { ReactNode } from 'react';
import type { Sound } from '@/src/hooks/useSound';
import { colors } from '@/src/theme';
import { IconButton } from './IconButton';

interface Props {
  sound: Sound;
  /** What it plays, for VoiceOver. */
  subject: string;
}

/** The small play button at the end of a row. */
export function PlayIconButton({ sound, subject }: Props): ReactNode {
  return (
    <IconButton
      icon={sound.playing ? 'stop' : 'play'}
      label={`${sound.playing ? 'Stop' : 'Play'} ${subject}`}
      color={sound.playing ? colors.accent : colors.label}
      size={16}
      once={subject}
      onPress={sound.toggle}
    />
  );
}
