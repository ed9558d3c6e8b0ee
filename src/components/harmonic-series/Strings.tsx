import { Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors } from '@/src/theme';
import { formatList } from '@/src/theory/format';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { detunedName } from '@/src/theory/pitch/names';
import { Drawing } from '../drawing/Drawing';
import { Text } from '../ui/Text';

const ROW_HEIGHT = 36;
const AMPLITUDE = 13;

/** An SVG path of equal loops on alternate sides of `y`. A curve reaches half as far as its control point. */
function wavePath(loops: number, length: number, y: number, amplitude: number): string {
  const loopWidth = length / loops;
  const first = `M0 ${y} q${loopWidth / 2} ${-2 * amplitude} ${loopWidth} 0`;
  return first + ` t${loopWidth} 0`.repeat(loops - 1);
}

interface Props {
  partials: SeriesPartial[];
  mode: SeriesMode;
}

/** Harmonic n is one string vibrating in n parts. Subharmonic n is a string n times as long. */
export function Strings({ partials, mode }: Props): ReactNode {
  const reference = usePitchReference();
  const numbers = partials.map(({ number }) => number);
  const harmonic = mode === 'harmonic';
  const label = harmonic
    ? `A string vibrating in ${formatList(numbers)} parts`
    : `Strings ${formatList(numbers)} times as long as the fundamental’s`;

  return (
    <View>
      {partials.map(({ number, hz }) => (
        <View key={number} accessible style={styles.row}>
          <Text variant="number" color={colors.accent}>
            {number}
          </Text>
          <Text variant="number">{detunedName(hz, reference)}</Text>
        </View>
      ))}
      <Drawing label={label} style={styles.drawing}>
        {({ width }) =>
          numbers.map((number, index) => {
            const loops = harmonic ? number : 1;
            const length = harmonic ? width : (width * number) / Math.max(...numbers);
            const y = (index + 0.5) * ROW_HEIGHT;
            return (
              <Group key={number} style="stroke" strokeWidth={1.5}>
                <Path path={wavePath(loops, length, y, -AMPLITUDE)} color={colors.accentMuted} />
                <Path path={wavePath(loops, length, y, AMPLITUDE)} color={colors.accent} />
              </Group>
            );
          })
        }
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  drawing: { position: 'absolute', top: 0, bottom: 0, left: 26, right: 76 },
});
