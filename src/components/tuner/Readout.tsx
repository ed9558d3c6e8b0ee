import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import { useHeardDegree } from '@/src/hooks/tuner/useHeardDegree';
import { useLayout } from '@/src/hooks/useLayout';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';
import { colors, fittedSize, spacing, stageTextSizes } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { verdict } from '@/src/theory/pitch/tunerReading';
import type { ScaleTargets } from '@/src/theory/scale/scaleTargets';
import { Text } from '../ui/Text';
import { Figures } from './Figures';

const MAX_WIDTH = 520;
const SIDE_WIDTH = 64;
/** A note's octave and cents are set smaller than its letter. A degree is all one size. */
const LETTER_AND_REST = /^([A-G][♯♭]*)(.*)$/;
const SMALL_SHARE = 0.55;

interface Props {
  listener: PitchListener;
  scale: ScaleTargets | null;
  /** Stands in for the verdict while no note sounds. */
  prompt: string;
}

function describe({ reading, live }: Heard, degree: string | null): string | null {
  if (!reading || !live) return null;
  if (degree) return `${degree} · ${verdict(reading)}`;
  const { note, isFar } = reading;
  if (!isFar) return verdict(reading);
  return `${verdict(reading)}. Nearest note: ${note.name} ${formatSigned(note.cents, 0)}¢`;
}

export function Readout({ listener, scale, prompt }: Props): ReactNode {
  const live = useHeard(listener, (heard) => heard.live);
  const name = useHeard(listener, ({ reading }) => reading?.target.name);
  const lastVerdict = useHeard(listener, ({ reading }) => reading && verdict(reading));
  const degree = useHeardDegree(listener, scale);
  const description = useHeard(listener, (heard) => describe(heard, degree));
  const { compact, stageWidth } = useLayout();
  const fullSize = stageTextSizes.heardNote[compact ? 'compact' : 'regular'];
  const [, large = name ?? '–', small = ''] = LETTER_AND_REST.exec(name ?? '') ?? [];
  const room = Math.min(MAX_WIDTH, stageWidth - 2 * spacing.lg) - 2 * SIDE_WIDTH;
  const nameSize = fittedSize(large.length + small.length * SMALL_SHARE, room, fullSize);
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
          style={{ fontSize: nameSize, lineHeight: fullSize * 1.33 }}
        >
          {large}
          <Text variant="headline" color={color} style={{ fontSize: nameSize * SMALL_SHARE }}>
            {small}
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
  readout: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { width: SIDE_WIDTH, textAlign: 'center' },
  centered: { textAlign: 'center' },
  figures: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
