import { Circle, Line, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import {
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Stream } from '@/src/data/streams';
import { colors, seriesColors } from '@/src/theme';
import { isHeard } from '@/src/theory/time/polyrhythm';
import { pointOnCircle } from '../drawing/circle';
import type { WheelLayout } from './wheel';

const GLOW_OPACITY = 0.5;

interface Props {
  wheel: WheelLayout;
  streams: Stream[];
  playhead: SharedValue<number | null>;
}

/** The playhead: a hand, the arc that it has swept, and a glow on each pulse as it sounds. */
export function Hand({ wheel, streams, playhead }: Props): ReactNode {
  const { center, radius } = wheel;
  const reducedMotion = useReducedMotion();
  const phase = useDerivedValue(() => (playhead.get() ?? 0) % 1);
  const tip = useDerivedValue(() => pointOnCircle(center, radius, phase.get()));
  const halfTurn = `a${radius} ${radius} 0 0 1 0`;
  const rim = `M${center.x} ${center.y - radius}${halfTurn} ${2 * radius}${halfTurn} ${-2 * radius}`;

  return (
    <>
      <Path path={rim} end={phase} color={colors.label} style="stroke" strokeWidth={2} />
      <Line p1={center} p2={tip} color={colors.text} strokeWidth={1.5} />
      {streams.map(
        (stream, index) =>
          !reducedMotion &&
          isHeard(stream, streams) && (
            <Glow key={index} wheel={wheel} index={index} pulses={stream.pulses} phase={phase} />
          ),
      )}
    </>
  );
}

interface GlowProps {
  wheel: WheelLayout;
  index: number;
  pulses: number;
  phase: DerivedValue<number>;
}

/** Sits on a stream's latest pulse, and has faded by its next. */
function Glow({ wheel, index, pulses, phase }: GlowProps): ReactNode {
  const { center, radii, dotRadius } = wheel;
  const point = useDerivedValue(() =>
    pointOnCircle(center, radii[index], Math.floor(phase.get() * pulses) / pulses),
  );
  const opacity = useDerivedValue(() => GLOW_OPACITY * (1 - ((phase.get() * pulses) % 1)) ** 3);
  return <Circle c={point} r={dotRadius * 2.6} color={seriesColors[index]} opacity={opacity} />;
}
