import { Circle, DashPathEffect, Line, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { colors, typography } from '@/src/theme';
import type { RatioResult } from '@/src/theory/pitch/ratioResult';
import { ratioWheel, spacedSpokes, type Wheel } from '@/src/theory/pitch/ratioWheel';
import { integersFrom } from '@/src/theory/range';
import { pointOnCircle, type Point } from '../drawing/circle';
import { Drawing } from '../drawing/Drawing';
import { FittedNumber } from '../ui/FittedNumber';
import { Text } from '../ui/Text';

const PATH_SEGMENTS = 144;
const NAME_BOX = { width: 64, height: 16 };
/** The room that one note's name takes along the rim. */
const NAME_ROOM = 28;

function describe({ shape, spokes, gap, caption }: Wheel): string {
  return shape === 'spiral'
    ? `Spiral through ${spokes.map(({ name }) => name).join(', ')}: ${gap} ${caption}`
    : `Place in the octave: ${gap} ${caption}`;
}

interface Props {
  result: RatioResult;
  size: number;
}

export function RatioWheel({ result, size }: Props): ReactNode {
  const { spelling } = usePitchReference();
  const wheel = ratioWheel(result, spelling);
  const isSpiral = wheel.shape === 'spiral';
  const center = { x: size / 2, y: size / 2 };
  const nameRadius = size / 2 - 12;
  const endRadius = nameRadius - 24;
  const startRadius = isSpiral ? endRadius * 0.68 : endRadius;
  const steps = wheel.stops.length - 1;
  const endTurn = wheel.stops[steps];
  const spokes = spacedSpokes(wheel, NAME_ROOM / (2 * Math.PI * nameRadius));

  /** `share` runs from 0 at the path's start to 1 at its end. */
  function along(share: number): Point {
    return pointOnCircle(center, startRadius + (endRadius - startRadius) * share, endTurn * share);
  }

  const endsAlign = isSpiral && Math.abs(endTurn - Math.round(endTurn)) < 1 / 12;

  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <Drawing label={describe(wheel)} style={StyleSheet.absoluteFill}>
        {() => (
          <>
            <Points
              mode="lines"
              points={spokes.flatMap(({ turn }) => [
                pointOnCircle(center, startRadius - 12, turn),
                pointOnCircle(center, endRadius + 10, turn),
              ])}
              color={colors.track}
              strokeWidth={1}
            />
            {!isSpiral && (
              <Circle
                c={center}
                r={endRadius}
                style="stroke"
                strokeWidth={1}
                color={colors.track}
              />
            )}
            <Points
              mode="polygon"
              points={integersFrom(0, PATH_SEGMENTS).map((index) => along(index / PATH_SEGMENTS))}
              color={colors.accent}
              strokeWidth={2}
              strokeCap="round"
            />
            {endsAlign && (
              <Line p1={along(0)} p2={along(1)} color={colors.teal} strokeWidth={2}>
                <DashPathEffect intervals={[3, 3]} />
              </Line>
            )}
            {integersFrom(1, steps - 1).map((step) => (
              <Circle key={step} c={along(step / steps)} r={4} color={colors.accent} />
            ))}
            <Circle c={along(0)} r={5.5} color={colors.text} />
            <Circle c={along(1)} r={5.5} color={colors.teal} />
          </>
        )}
      </Drawing>

      {/* Set as text, since the font that Skia draws with has no ♯ or ♭. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.words]}>
        <FittedNumber
          width={startRadius * 1.4}
          maxSize={typography.figure.fontSize}
          color={colors.teal}
        >
          {wheel.gap}
        </FittedNumber>
        <Text variant="label" style={[styles.caption, { maxWidth: startRadius * 1.5 }]}>
          {wheel.caption}
        </Text>
        {spokes.map(({ turn, name }) => (
          <SpokeName
            key={turn}
            {...pointOnCircle(center, nameRadius, turn)}
            name={name}
            isRoot={turn === 0}
          />
        ))}
      </View>
    </View>
  );
}

interface SpokeNameProps extends Point {
  name: string;
  isRoot: boolean;
}

function SpokeName({ x, y, name, isRoot }: SpokeNameProps): ReactNode {
  return (
    <Text
      variant="caption"
      color={isRoot ? colors.text : undefined}
      allowFontScaling={false}
      style={[styles.name, { left: x - NAME_BOX.width / 2, top: y - NAME_BOX.height / 2 }]}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  words: { alignItems: 'center', justifyContent: 'center' },
  caption: { textAlign: 'center' },
  name: {
    position: 'absolute',
    width: NAME_BOX.width,
    lineHeight: NAME_BOX.height,
    textAlign: 'center',
  },
});
