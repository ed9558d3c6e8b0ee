import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTones } from '@/src/hooks/useSound';
import { colors, sizes } from '@/src/theme';
import { isAudible } from '@/src/theory/pitch/frequency';
import { melody } from '@/src/theory/pitch/tones';
import { Icon } from '../ui/Icon';
import { PlayIconButton } from '../ui/PlayIconButton';

interface Props {
  hz: number;
  subject: string;
}

export function PlayToneButton({ hz, subject }: Props): ReactNode {
  const sound = useTones(`spectral/${subject}`, melody([hz]), 'sine');
  return isAudible(hz) ? (
    <PlayIconButton sound={sound} subject={subject} />
  ) : (
    <View style={styles.silent}>
      <Icon name="volume-mute-outline" size={16} color={colors.textDimmed} />
    </View>
  );
}

const styles = StyleSheet.create({
  silent: { width: sizes.touchTarget, alignItems: 'center' },
});
