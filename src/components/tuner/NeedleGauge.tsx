import { Group, Path, Points, rect, Skia, type SkPath } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  clamp,
  useDerivedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { TunerMotion } from '@/src/hooks/tuner/useTunerMotion';
import { colors, drawnTextSizes } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { integersFrom } from '@/src/theory/range';
import { ORIGIN, pointOnCircle, type Point } from '../drawing/circle';
import type { Size } from '../drawing/Drawing';
import { DrawnText } from '../drawing/DrawnText';
import { FULL_SCALE_CENTS, FULL_SCALE_RADIANS, NEEDLE, needleLayout } from './needleLayout';

const RADIANS_PER_CENT = FULL_SCALE_RADIANS / FULL_SCALE_CENTS;
const ALL_TICKS = integersFrom(-FULL_SCALE_CENTS, FULL_SCALE_CENTS);
const LABELED_TICKS = ALL_TICKS.filter((cents) => cents % 10 === 0);

/** From the needle's pivot. */
function pointAt(cents: number, radius: number): Point {
  return pointOnCircle(ORIGIN, radius, (cents * RADIANS_PER_CENT) / (2 * Math.PI));
}

function arc(reachCents: number, radius: number): SkPath {
  const degrees = (reachCents * RADIANS_PER_CENT * 180) / Math.PI;
  const circle = rect(-radius, -radius, 2 * radius, 2 * radius);
  return Skia.PathBuilder.Make()
    .addArc(circle, -90 - degrees, 2 * degrees)
    .build();
}

interface Props extends Size {
  toleranceCents: number;
  motion: SharedValue<TunerMotion>;
}

export function NeedleGauge({ width, height, toleranceCents, motion }: Props): ReactNode {
  const { radius, pivotY } = needleLayout({ width, height });
  const ticks = (list: number[], inner: number): Point[] =>
    list.flatMap((cents) => [pointAt(cents, radius * inner), pointAt(cents, radius * 0.975)]);

  return (
    <Group transform={[{ translateX: width / 2 }, { translateY: pivotY }]}>
      <Group style="stroke">
        <Path path={arc(FULL_SCALE_CENTS, radius)} color={colors.border} strokeWidth={2} />
        <Path
          path={arc(toleranceCents, radius * 0.92)}
          color={colors.greenTint}
          strokeWidth={radius * 0.16}
        />
        <Path
          path={arc(toleranceCents, radius)}
          color={colors.green}
          strokeWidth={4}
          strokeCap="round"
        />
      </Group>
      <Points mode="lines" points={ticks(ALL_TICKS, 0.94)} color={colors.line} strokeWidth={1} />
      <Points
        mode="lines"
        points={ticks(LABELED_TICKS, 0.89)}
        color={colors.engraving}
        strokeWidth={2.5}
      />
      {LABELED_TICKS.map((cents) => {
        const { x, y } = pointAt(cents, radius + 20);
        const color = cents === 0 ? colors.green : colors.label;
        return (
          <DrawnText
            key={cents}
            text={formatSigned(cents, 0)}
            x={x}
            baseline={y + 5}
            size={drawnTextSizes.large}
            color={color}
          />
        );
      })}
      <Needle radius={radius} motion={motion} />
    </Group>
  );
}

interface NeedleProps {
  radius: number;
  motion: SharedValue<TunerMotion>;
}

function Needle({ radius, motion }: NeedleProps): ReactNode {
  const cents = useDerivedValue(() =>
    withSpring(clamp(motion.get().cents, -FULL_SCALE_CENTS, FULL_SCALE_CENTS), {
      duration: 150,
      dampingRatio: 1,
    }),
  );
  const transform = useDerivedValue(() => [{ rotate: cents.get() * RADIANS_PER_CENT }]);
  const opacity = useDerivedValue(() => withTiming<number>(motion.get().live ? 1 : 0.25));
  const [base, tip] = [-radius * NEEDLE.base, -radius * NEEDLE.tip];
  return (
    <Group transform={transform} opacity={opacity}>
      <Path path={`M -4 ${base} L -1 ${tip} H 1 L 4 ${base} Z`} color={colors.text} />
    </Group>
  );
}
