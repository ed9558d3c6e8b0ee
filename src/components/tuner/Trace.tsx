import { Group, Line, Points, Rect, vec, type SkPoint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { TunerMotion } from '@/src/hooks/tuner/useTunerMotion';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { Drawing, type Size } from '../drawing/Drawing';
import { DrawnText } from '../drawing/DrawnText';
import { SectionBar } from '../ui/SectionBar';

const SECONDS_SHOWN = 8;
const REACH_CENTS = 30;
const GRID_CENTS = [-30, -15, 0, 15, 30];
const MARGIN = { left: 30, top: 8, bottom: 24 };

interface Props {
  toleranceCents: number;
  motion: SharedValue<TunerMotion>;
}

export function Trace(props: Props): ReactNode {
  return (
    <>
      <SectionBar title="Recent readings" note="cents" />
      <Drawing
        label={`The last ${SECONDS_SHOWN} seconds of readings, in cents`}
        style={styles.trace}
      >
        {({ width, height }) => <Plot {...props} width={width} height={height} />}
      </Drawing>
    </>
  );
}

function Plot({ width, height, toleranceCents, motion }: Props & Size): ReactNode {
  const pointsPerCent = (height - MARGIN.top - MARGIN.bottom) / (2 * REACH_CENTS);
  const pointsPerSecond = (width - MARGIN.left) / SECONDS_SHOWN;
  const recent = useSharedValue<TunerMotion[]>([]);

  useAnimatedReaction(
    () => motion.get(),
    (latest) =>
      recent.set([
        ...recent.get().filter(({ seconds }) => latest.seconds - seconds < SECONDS_SHOWN),
        latest,
      ]),
  );

  const segments = useDerivedValue(() => {
    const readings = recent.get();
    const pointOf = ({ seconds, cents }: TunerMotion): SkPoint => ({
      x: width - (readings[readings.length - 1].seconds - seconds) * pointsPerSecond,
      y: -clamp(cents, -REACH_CENTS, REACH_CENTS) * pointsPerCent,
    });
    return readings
      .slice(1)
      .flatMap((to, index) =>
        to.live && readings[index].live ? [pointOf(readings[index]), pointOf(to)] : [],
      );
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
