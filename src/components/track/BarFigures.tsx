import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fittedSize } from '@/src/theme';
import { pulseCount, summarizeGroups } from '@/src/theory/time/meter';
import type { TimedBar } from '@/src/theory/time/track/timing';
import { Text } from '../ui/Text';
import { Numeral } from './Numeral';

const CAPTION_HEIGHT = 18;
const LARGE_CAPTIONS_FROM = 100;

interface Props {
  bar: TimedBar;
  /** The caption under the figures adds to this. */
  height: number;
  color: string;
}

interface NumberProps extends Props {
  width: number;
  maxSize: number;
  caption?: string;
}

export function BarNumber({
  bar,
  width,
  height,
  maxSize,
  color,
  caption = 'Bar',
}: NumberProps): ReactNode {
  return (
    <View style={[styles.column, { width }]}>
      <View style={[styles.figures, { height }]}>
        <Numeral fontSize={fittedSize(String(bar.number).length, width, maxSize)} color={color}>
          {bar.number}
        </Numeral>
      </View>
      <View style={styles.caption}>
        <Text variant="label" fit>
          {caption}
        </Text>
      </View>
    </View>
  );
}

/** The meter as a score stacks it, over its groups. */
export function Signature({ bar: { meter }, height, color }: Props): ReactNode {
  const fontSize = 0.59 * height;
  return (
    <View style={[styles.column, styles.filling]}>
      <View style={[styles.figures, { height }]}>
        <Numeral fontSize={fontSize} color={color}>
          {pulseCount(meter.meterGroups)}
        </Numeral>
        <Numeral fontSize={fontSize} color={color}>
          {meter.denominator}
        </Numeral>
      </View>
      <View style={styles.caption}>
        {meter.meterGroups.length > 1 && (
          <Text
            variant={height < LARGE_CAPTIONS_FROM ? 'smallNumber' : 'number'}
            color={colors.textSecondary}
            fit
          >
            {summarizeGroups(meter.meterGroups)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  filling: { flex: 1 },
  figures: { justifyContent: 'center' },
  caption: { height: CAPTION_HEIGHT, maxWidth: '100%', justifyContent: 'flex-end' },
});
