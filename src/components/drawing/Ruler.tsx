import { Points, vec, type SkPoint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { integersFrom, type Range } from '@/src/theory/range';
import { DrawnText } from './DrawnText';

interface Props {
  range: Range;
  /** The distance between ticks, in the range's own unit. */
  tickSize: number;
  ticksPerLabel: number;
  xOf(value: number): number;
  /** Ticks stand on this line, and labels hang under it. */
  y: number;
  format(value: number): string;
}

/** A horizontal scale inside a `Drawing`. */
export function Ruler({ range, tickSize, ticksPerLabel, xOf, y, format }: Props): ReactNode {
  const ticks = integersFrom(Math.ceil(range.min / tickSize), Math.floor(range.max / tickSize));
  const labeled = ticks.filter((tick) => tick % ticksPerLabel === 0);

  function strokes(of: number[], height: number): SkPoint[] {
    return of.flatMap((tick) => [
      vec(xOf(tick * tickSize), y),
      vec(xOf(tick * tickSize), y - height),
    ]);
  }

  return (
    <>
      <Points mode="lines" points={strokes(ticks, 6)} color={colors.track} strokeWidth={1} />
      <Points mode="lines" points={strokes(labeled, 12)} color={colors.label} strokeWidth={1.5} />
      {labeled.map((tick) => (
        <DrawnText
          key={tick}
          text={format(tick * tickSize)}
          x={xOf(tick * tickSize)}
          baseline={y + 18}
        />
      ))}
    </>
  );
}
