import { DashPathEffect, Group, Line, LinearGradient, Rect, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { TunerMotion } from '@/src/hooks/tuner/useTunerMotion';
import { colors, withOpacity } from '@/src/theme';
import type { Size } from '../drawing/Drawing';
import { strobeSpeed } from './strobeSpeed';

/** Each band has twice the stripes of the one above. */
const BAND_OPACITIES = [1, 0.8, 0.6, 0.4];
const WIDEST_STRIPE = 56;
const SEE_THROUGH = withOpacity(colors.stage, 0);

interface Props extends Size {
  motion: SharedValue<TunerMotion>;
}

export function Strobe({ width, height, motion }: Props): ReactNode {
  const shift = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const moved = (strobeSpeed(motion.get()) * (timeSincePreviousFrame ?? 0)) / 1000;
    shift.set((shift.get() + moved) % (2 * WIDEST_STRIPE));
  });
  const transform = useDerivedValue(() => [{ translateX: shift.get() }]);
  const color = useDerivedValue(() => {
    const { live, inTune } = motion.get();
    if (!live) return colors.track;
    return inTune ? colors.green : colors.accent;
  });
  const bandHeight = Math.min(56, (height - 16) / BAND_OPACITIES.length);

  return (
    <>
      <Group transform={transform}>
        {BAND_OPACITIES.map((opacity, band) => {
          const y = height / 2 + (band - 1.5) * bandHeight;
          const stripe = WIDEST_STRIPE / 2 ** band;
          return (
            <Line
              key={band}
              p1={vec(-2 * WIDEST_STRIPE, y)}
              p2={vec(width + 2 * WIDEST_STRIPE, y)}
              strokeWidth={bandHeight - 4}
              color={color}
              opacity={opacity}
            >
              <DashPathEffect intervals={[stripe, stripe]} />
            </Line>
          );
        })}
      </Group>
      <Rect x={0} y={0} width={width} height={height}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(width, 0)}
          colors={[colors.stage, SEE_THROUGH, SEE_THROUGH, colors.stage]}
          positions={[0, 0.2, 0.8, 1]}
        />
      </Rect>
      <Line
        p1={vec(width / 2, 0)}
        p2={vec(width / 2, height)}
        strokeWidth={2}
        color={colors.text}
      />
    </>
  );
}
