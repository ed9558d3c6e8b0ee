import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pulsesOf, type Stream } from '@/src/data/streams';
import { colors, sizes, spacing, typography } from '@/src/theme';
import {
  describeAttack,
  formatPosition,
  isCoincidence,
  type AttackPoint,
} from '@/src/theory/time/polyrhythm';
import { MONO_ADVANCE } from '../ui/FittedNumber';
import { Text } from '../ui/Text';
import { streamColor, streamInk } from './streamLook';

const POSITION_SIZE = 10;
const DIGIT_WIDTH = typography.smallNumber.fontSize * MONO_ADVANCE;

/** What the widest number or position among them needs. A phone stacks its fractions. */
export function columnWidth(attacks: AttackPoint[], compact: boolean): number {
  const texts = attacks.flatMap(({ number, position }) => [
    String(number),
    compact ? String(position.denominator) : formatPosition(position),
  ]);
  return Math.max(2, ...texts.map((text) => text.length)) * DIGIT_WIDTH + spacing.xs;
}

interface Props {
  attack: AttackPoint;
  streams: Stream[];
  width: number;
  laneHeight: number;
  compact: boolean;
}

/** One attack of the composite: a dot in each lane that has it, its number, and its position. */
export function AttackColumn({ attack, streams, width, laneHeight, compact }: Props): ReactNode {
  const { number, position, streamIndexes } = attack;
  const together = isCoincidence(attack);
  const dotSize = compact ? 8 : 12;
  const positionLines = compact ? formatPosition(position).split('/') : [formatPosition(position)];

  return (
    <View
      accessible
      accessibilityLabel={describeAttack(attack, pulsesOf(streams))}
      style={[styles.column, { width }]}
    >
      <View
        style={[
          styles.pill,
          { paddingTop: streams.length * laneHeight },
          together && styles.coincidence,
        ]}
      >
        {streamIndexes.map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { width: dotSize, height: dotSize, top: (index + 0.5) * laneHeight - dotSize / 2 },
              { backgroundColor: streamColor(streams, index) },
            ]}
          />
        ))}
        <Text
          variant={compact ? 'smallNumber' : 'number'}
          allowFontScaling={false}
          color={together ? colors.text : streamInk(streams, streamIndexes[0])}
          style={styles.number}
        >
          {number}
        </Text>
      </View>
      {positionLines.map((line, index) => (
        <View key={index} style={index > 0 && styles.denominator}>
          <Text variant="smallNumber" allowFontScaling={false} style={styles.position}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  pill: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: 1,
    marginBottom: 2,
    borderRadius: sizes.smallRadius,
  },
  coincidence: { backgroundColor: colors.border },
  dot: { position: 'absolute', borderRadius: sizes.smallRadius },
  number: { marginVertical: spacing.xs },
  position: { fontSize: POSITION_SIZE, lineHeight: 12, color: colors.label },
  denominator: { borderTopWidth: 1, borderColor: colors.line },
});
