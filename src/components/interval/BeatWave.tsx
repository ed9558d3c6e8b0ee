import { Points, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { integersFrom } from '@/src/theory/range';
import { Drawing } from '../drawing/Drawing';
import { Text } from '../ui/Text';

const BAR_SPACING = 3;
const MOST_BEATS = 12;

/** One second, unless the beats are too slow to show in it or too many to tell apart. */
function secondsShown(beatHz: number): number {
  if (beatHz < 1) return 4;
  return [1, 0.25, 0.1, 0.01].find((seconds) => beatHz * seconds <= MOST_BEATS) ?? 0.001;
}

interface Props {
  beatHz: number;
}

/** The loudness of two equal partials that are `beatHz` apart. */
export function BeatWave({ beatHz }: Props): ReactNode {
  const seconds = secondsShown(beatHz);
  return (
    <View>
      <Drawing
        label={`Loudness over ${seconds} s: ${formatDecimal(beatHz * seconds, 1)} beats`}
        style={styles.wave}
      >
        {({ width, height }) => (
          <Points
            mode="lines"
            points={integersFrom(0, Math.floor(width / BAR_SPACING) - 1).flatMap((bar) => {
              const x = (bar + 0.5) * BAR_SPACING;
              const level = Math.abs(Math.cos((Math.PI * beatHz * seconds * x) / width));
              const reach = Math.max(1, (level * height) / 2);
              return [vec(x, height / 2 - reach), vec(x, height / 2 + reach)];
            })}
            color={colors.accent}
            strokeWidth={1.5}
          />
        )}
      </Drawing>
      <View aria-hidden style={styles.ends}>
        <Text variant="smallNumber">0</Text>
        <Text variant="smallNumber">{seconds} s</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wave: { height: 76, marginBottom: 4 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
