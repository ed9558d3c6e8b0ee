import { Circle, Group, Path, Points, Skia } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { colors, drawnTextSizes } from '@/src/theme';
import { formatRange } from '@/src/theory/format';
import { BPM_RANGE, integersFrom } from '@/src/theory/range';
import { formatBpm } from '@/src/theory/time/tempo';
import type { Point } from '../drawing/circle';
import { Drawing } from '../drawing/Drawing';
import { DrawnText } from '../drawing/DrawnText';
import { dialFraction, dialOffset, RING_INSET, SWEEP_DEGREES } from './dialGeometry';

const TICKS = integersFrom(BPM_RANGE.min / 5, BPM_RANGE.max / 5).map((step) => step * 5);
/** Lengths are in widths of the ring. */
const TICK_KINDS = [
  { tempos: TICKS, length: 0.9, strokeWidth: 1.2, color: colors.line },
  {
    tempos: TICKS.filter((bpm) => bpm % 20 === 0),
    length: 1.7,
    strokeWidth: 2,
    color: colors.label,
  },
];
const NUMERALS = [20, 60, 120, 180, 240, 300, 360, 400];
/** A smaller dial needs the room for its tempo. */
const NUMERALS_FROM_SIZE = 400;

interface Props {
  size: number;
  bpm: number;
  /** Runs ahead of `bpm` during a drag. */
  knobBpm: DerivedValue<number>;
  rampEndBpm: number | undefined;
}

/** The ring and its scale, lit as far as the tempo. */
export function DialFace({ size, bpm, knobBpm, rampEndBpm }: Props): ReactNode {
  const litFraction = useDerivedValue(() => dialFraction(knobBpm.get()));
  const radius = size / 2 - RING_INSET;
  const hasNumerals = size >= NUMERALS_FROM_SIZE;
  const ringWidth = hasNumerals ? 10 : 7;
  const bounds = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  const ring = {
    path: Skia.PathBuilder.Make()
      .addArc(bounds, -90 - SWEEP_DEGREES / 2, SWEEP_DEGREES)
      .build(),
    style: 'stroke',
    strokeWidth: ringWidth,
    strokeCap: 'round',
  } as const;

  const tickEnds = (tempos: number[], length: number): Point[] =>
    tempos.flatMap((tempo) =>
      [0, length].map((inward) => dialOffset(tempo, radius - (2 + inward) * ringWidth)),
    );
  const reached = (tempo: number): boolean => tempo <= bpm;
  const rampWords = rampEndBpm ? `. The ramp ends at ${formatBpm(rampEndBpm)}` : '';

  return (
    <Drawing
      label={`Scale from ${formatRange(BPM_RANGE)} BPM, at ${formatBpm(bpm)}${rampWords}`}
      style={{ width: size, flex: 1 }}
    >
      {() => (
        <Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
          <Path {...ring} color={colors.border} />
          <Path {...ring} color={colors.accent} end={litFraction} />
          {TICK_KINDS.map(({ tempos, length, strokeWidth, color }) => (
            <Group key={length} strokeWidth={strokeWidth} strokeCap="round">
              <Points mode="lines" points={tickEnds(tempos, length)} color={color} />
              <Points
                mode="lines"
                points={tickEnds(tempos.filter(reached), length)}
                color={colors.accent}
              />
            </Group>
          ))}
          {hasNumerals &&
            NUMERALS.map((tempo) => {
              const { x, y } = dialOffset(tempo, radius - 6 * ringWidth);
              const color = tempo === bpm ? colors.accent : colors.label;
              return (
                <DrawnText
                  key={tempo}
                  text={`${tempo}`}
                  x={x}
                  baseline={y + 4}
                  size={drawnTextSizes.medium}
                  color={color}
                />
              );
            })}
          {rampEndBpm !== undefined && (
            <Circle c={dialOffset(rampEndBpm, radius)} r={0.7 * ringWidth} color={colors.teal} />
          )}
        </Group>
      )}
    </Drawing>
  );
}
