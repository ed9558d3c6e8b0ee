import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { colors, sizes, spacing } from '@/src/theme';
import type { Step } from '@/src/theory/time/planner/plan';
import { PivotMarking } from '../notation/PivotMarking';
import { Text } from '../ui/Text';

/** A width holds the widest marking with tuplet numbers of one digit, or of two. */
const SIZES = {
  large: { glyph: 26, oneDigitWidth: 120, twoDigitWidth: 132, height: 56 },
  small: { glyph: 18, oneDigitWidth: 80, twoDigitWidth: 92, height: 24 },
};

type Size = keyof typeof SIZES;

function markingWidth(steps: Step[], size: Size): number {
  const notes = steps.flatMap(({ pivot }) => [pivot.row, pivot.column]);
  const hasTwoDigits = notes.some(({ tuplet = 0 }) => tuplet > 9);
  return hasTwoDigits ? SIZES[size].twoDigitWidth : SIZES[size].oneDigitWidth;
}

/** Where neighbors could touch, they take turns on several lines. */
function lineCount(steps: Step[], size: Size, stairsWidth: number): number {
  return Math.ceil(markingWidth(steps, size) / (stairsWidth / (steps.length + 1)));
}

export function markingsHeight(steps: Step[], size: Size, stairsWidth: number): number {
  return lineCount(steps, size, stairsWidth) * SIZES[size].height;
}

interface Props {
  steps: Step[];
  size: Size;
  stairsWidth: number;
  moment: LiveMoment | null;
}

/** Each step's marking, under its rise. */
export function StaircaseMarkings({ steps, size, stairsWidth, moment }: Props): ReactNode {
  const { glyph, height } = SIZES[size];
  const width = markingWidth(steps, size);
  const lines = lineCount(steps, size, stairsWidth);
  return (
    <View style={[styles.markings, { height: lines * height }]}>
      {steps.map(({ pivot, ratio }, index) => {
        const left = (stairsWidth * (index + 1)) / (steps.length + 1) - width / 2;
        const top = (index % lines) * height;
        return (
          <View key={index} style={[styles.marking, { left, top, width, height }]}>
            {moment && <Glow moment={moment} stepIndex={index} />}
            <PivotMarking pivot={pivot} size={glyph} />
            {size === 'large' && <Text variant="smallNumber">× {ratio.toFraction()}</Text>}
          </View>
        );
      })}
    </View>
  );
}

interface GlowProps {
  moment: LiveMoment;
  stepIndex: number;
}

/** Lights a marking for as long as its pivot sounds. */
function Glow({ moment, stepIndex }: GlowProps): ReactNode {
  const lit = useAnimatedStyle(() => ({
    opacity: moment.get()?.pivot?.stepIndex === stepIndex ? 1 : 0,
  }));
  return (
    <Animated.View testID="marking light" style={[StyleSheet.absoluteFill, styles.glow, lit]} />
  );
}

const styles = StyleSheet.create({
  markings: { marginTop: spacing.xs },
  marking: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  glow: {
    borderRadius: sizes.smallRadius,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
