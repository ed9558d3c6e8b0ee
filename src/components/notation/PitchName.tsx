import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography, type TextVariant } from '@/src/theme';
import { hasMicrotonalSign } from '@/src/theory/pitch/accidental';
import { spelledName } from '@/src/theory/pitch/names';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { Text } from '../ui/Text';
import { InlineSigns } from './InlineSigns';

interface Props {
  pitch: SpelledPitch;
  variant: TextVariant;
  color?: string;
}

/** A name with its signs drawn. Whatever holds it names it for VoiceOver. */
export function PitchName({ pitch, variant, color }: Props): ReactNode {
  const look = { variant, color: color ?? typography[variant].color };
  if (!hasMicrotonalSign(pitch)) return <Text {...look}>{spelledName(pitch)}</Text>;
  return (
    <View style={styles.name}>
      <Text {...look}>{pitch.letter}</Text>
      <InlineSigns pitch={pitch} fontSize={typography[variant].fontSize} color={look.color} />
      <Text {...look}>{pitch.octave}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center' },
});
