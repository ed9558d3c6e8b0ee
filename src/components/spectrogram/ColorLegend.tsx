import { LinearGradient, Rect, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, heatColors } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { Range } from '@/src/theory/range';
import { Drawing } from '../drawing/Drawing';
import { Text } from '../ui/Text';

interface Props {
  rangeDb: Range;
  width: number;
}

export function ColorLegend({ rangeDb, width }: Props): ReactNode {
  const [quietest, loudest] = [rangeDb.min, rangeDb.max].map((db) => formatFixed(db, 0));
  return (
    <View style={styles.legend}>
      <Text variant="smallNumber" aria-hidden>
        {quietest}
      </Text>
      <Drawing
        label={`Color scale: black is ${quietest} dB and white is ${loudest} dB`}
        style={[styles.bar, { width }]}
      >
        {({ height }) => (
          <Rect x={0} y={0} width={width} height={height}>
            <LinearGradient start={vec(0, 0)} end={vec(width, 0)} colors={[...heatColors]} />
          </Rect>
        )}
      </Drawing>
      <Text variant="smallNumber" aria-hidden>
        {loudest} dB
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: {
    height: 10,
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
