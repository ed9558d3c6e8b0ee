import { Group, Line, Points, Rect, vec, type SkPoint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clamp, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { TRACE_SECONDS, type TracePoint } from '@/src/hooks/tuner/useTrace';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { Drawing, type Size } from '../drawing/Drawing';
import { DrawnText } from '../drawing/DrawnText';
import { SectionBar } from '../ui/SectionBar';

const REACH_CENTS = 50;
const GRID_CENTS = [-50, -25, 0, 25, 50];
const MARGIN = { left: 30, top: 8, bottom: 24 };

interface Props {
  toleranceCents: number;
  recent: SharedValue<TracePoint[]>;
}

/** Each frame's own pitch, so that a player sees the vibrato that the needle leaves out. */
export function Trace({ toleranceCents, recent }: Props): ReactNode {
  return (
    <>
      <SectionBar title="Recent readings" note="cents" />
      <Drawing
        label={`The last ${TRACE_SECONDS} seconds of readings, in cents`}
        style={styles.trace}
      >
        {(size) => <Plot {...size} toleranceCents={toleranceCents} recent={recent} />}
      </Drawing>
    </>
  );
}

function Plot({ width, height, toleranceCents, recent }: Props & Size): ReactNode {
  const pointsPerCent = (height - MARGIN.top - MARGIN.bottom) / (2 * REACH_CENTS);
  const pointsPerSecond = (width - MARGIN.left) / TRACE_SECONDS;

  const segments = useDerivedValue(() => {
    const points = recent.get();
    const place = (seconds: number, cents: number): SkPoint => ({
      x: width - (points[points.length - 1].seconds - seconds) * pointsPerSecond,
      y: -clamp(cents, -REACH_CENTS, REACH_CENTS) * pointsPerCent,
    });
    return points.slice(1).flatMap((to, index) => {
      const from = points[index];
      if (from.cents === null || to.cents === null) return [];
      return [place(from.seconds, from.cents), place(to.seconds, to.cents)];
    });
  });

  return (
    <>
      <Group transform={[{ translateY: MARGIN.top + REACH_CENTS * pointsPerCent }]}>
        <Rect
          x={MARGIN.left}
          y={-toleranceCents * pointsPerCent}
          width={width}
          height={2 * toleranceCents * pointsPerCent}
          color={colors.greenTint}
        />
        {GRID_CENTS.map((cents) => (
          <Group key={cents} transform={[{ translateY: -cents * pointsPerCent }]}>
            <Line
              p1={vec(MARGIN.left, 0)}
              p2={vec(width, 0)}
              color={colors.border}
              strokeWidth={1}
            />
            <DrawnText
              text={formatSigned(cents, 0)}
              x={MARGIN.left - 8}
              baseline={4}
              align="right"
            />
          </Group>
        ))}
        <Points
          mode="lines"
          points={segments}
          color={colors.text}
          strokeWidth={2}
          strokeCap="round"
        />
      </Group>
      <DrawnText text={`−${TRACE_SECONDS} s`} x={MARGIN.left} baseline={height - 2} align="left" />
      <DrawnText text="now" x={width} baseline={height - 2} align="right" />
    </>
  );
}

const styles = StyleSheet.create({
  trace: { height: 176, margin: spacing.lg },
});
