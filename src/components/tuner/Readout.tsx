import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import { useLayout } from '@/src/hooks/useLayout';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { verdict } from '@/src/theory/pitch/tunerReading';
import { Text } from '../ui/Text';
import { Figures } from './Figures';

interface Props {
  listener: PitchListener;
  /** Stands in for the verdict while no note sounds. */
  prompt: string;
}

function describe({ reading, live }: Heard): string | null {
  if (!reading || !live) return null;
  const { nearestNote } = reading;
  if (!nearestNote) return verdict(reading);
  return `${verdict(reading)}. Nearest note: ${nearestNote.name} ${formatSigned(nearestNote.cents, 0)}¢`;
}

export function Readout({ listener, prompt }: Props): ReactNode {
  const live = useHeard(listener, (heard) => heard.live);
  const name = useHeard(listener, ({ reading }) => reading?.target.name);
  const lastVerdict = useHeard(listener, ({ reading }) => reading && verdict(reading));
  const description = useHeard(listener, describe);
  const nameSize = useLayout().compact ? 60 : 104;
  const [letter, octave] = name?.split(/(-?\d+)/) ?? ['–'];
  const color = live && lastVerdict === 'In tune' ? colors.green : colors.text;
  const lightFor = (side: string): string =>
    live && lastVerdict === side ? colors.accent : colors.line;

  const fade = {
    opacity: live ? 1 : 0.55,
    transitionProperty: 'opacity',
    transitionDuration: 300,
  } as const;

  return (
    <View style={styles.readout}>
      <Animated.View
        accessible
        accessibilityLabel={`Note: ${name ?? 'none'}`}
        style={[styles.row, fade]}
      >
        <Text variant="largeTitle" color={lightFor('Flat')} style={styles.side}>
          ♭
        </Text>
        <Text
          variant="headline"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: nameSize, lineHeight: nameSize * 1.33 }}
        >
          {letter}
          <Text variant="headline" color={color} style={{ fontSize: nameSize * 0.55 }}>
            {octave}
          </Text>
        </Text>
        <Text variant="largeTitle" color={lightFor('Sharp')} style={styles.side}>
          ♯
        </Text>
      </Animated.View>
      <Text variant="strong" color={live ? color : colors.textSecondary} style={styles.centered}>
        {description ?? prompt}
      </Text>
      <View style={styles.figures}>
        <Figures listener={listener} live={live} centsColor={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignSelf: 'center', width: '100%', maxWidth: 520 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { width: 64, textAlign: 'center' },
  centered: { textAlign: 'center' },
  figures: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
