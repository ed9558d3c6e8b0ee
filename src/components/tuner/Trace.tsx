import { Group, Line, Points, Rect, vec, type SkPoint } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clamp, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { Drawing, type Size } from '../drawing/Drawing';
import { DrawnText } from '../drawing/DrawnText';
import { SectionBar } from '../ui/SectionBar';

const SECONDS_SHOWN = 8;
const REACH_CENTS = 50;
const GRID_CENTS = [-50, -25, 0, 25, 50];
const MARGIN = { left: 30, top: 8, bottom: 24 };

interface TracePoint {
  seconds: number;
  /** Null where no pitch was heard. */
  cents: number | null;
}

interface Props {
  toleranceCents: number;
  listener: PitchListener;
}

/** Each frame's own pitch, so that a player sees the vibrato that the needle leaves out. */
export function Trace({ toleranceCents, listener }: Props): ReactNode {
  const recent = useSharedValue<TracePoint[]>([]);
  useEffect(
    () =>
      listener.subscribe(({ seconds, rawCents }) =>
        recent.modify((points) => {
          'worklet';
          points.push({ seconds, cents: rawCents });
          while (seconds - points[0].seconds > SECONDS_SHOWN) points.shift();
          return points;
        }),
      ),
    [listener, recent],
  );

  return (
    <>
      <SectionBar title="Recent readings" note="cents" />
      <Drawing
        label={`The last ${SECONDS_SHOWN} seconds of readings, in cents`}
        style={styles.trace}
      >
        {(size) => <Plot {...size} toleranceCents={toleranceCents} recent={recent} />}
      </Drawing>
    </>
  );
}

interface PlotProps extends Size {
  toleranceCents: number;
  recent: SharedValue<TracePoint[]>;
}

function Plot({ width, height, toleranceCents, recent }: PlotProps): ReactNode {
  const pointsPerCent = (height - MARGIN.top - MARGIN.bottom) / (2 * REACH_CENTS);
  const pointsPerSecond = (width - MARGIN.left) / SECONDS_SHOWN;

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
      <DrawnText text={`−${SECONDS_SHOWN} s`} x={MARGIN.left} baseline={height - 2} align="left" />
      <DrawnText text="now" x={width} baseline={height - 2} align="right" />
    </>
  );
}

const styles = StyleSheet.create({
  trace: { height: 176, margin: spacing.lg },
});
