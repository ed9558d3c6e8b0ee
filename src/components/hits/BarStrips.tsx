import { Points, Rect, vec, type SkPoint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors } from '@/src/theme';
import { integersFrom } from '@/src/theory/range';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { pulseCount } from '@/src/theory/time/meter';
import { DrawnText } from '../drawing/DrawnText';
import { HEADROOM, pointAt, type BarsLayout } from './barsLayout';

const NARROWEST_TICK_GAP = 6;
const MOST_BARLINES_PER_NUMBER = 8;

interface Props {
  fit: CueFit;
  layout: BarsLayout;
}

/** The bars, with their beats and numbers. A bar that catches a hit is tinted. */
export function BarStrips({ fit, layout }: Props): ReactNode {
  const { lineCount, barsPerLine, barWidth, stripHeight, lineHeight, barsPerNumber } = layout;
  const pulses = pulseCount(fit.meter.meterGroups);
  const catching = new Set(fit.hits.filter(({ caught }) => caught).map(({ bar }) => bar - 1));

  const strips = integersFrom(0, lineCount - 1).map((line) => ({
    y: line * lineHeight + HEADROOM,
    width: barWidth * Math.min(barsPerLine, fit.barCount - line * barsPerLine),
  }));

  function everyBars(step: number): number[] {
    return integersFrom(0, Math.floor((fit.barCount - 1) / step)).map((index) => index * step);
  }

  function tick(place: number, inset: number): SkPoint[] {
    const { x, top } = pointAt(layout, place);
    return [vec(x, top + HEADROOM + inset), vec(x, top + HEADROOM + stripHeight - inset)];
  }

  const barlines = everyBars(Math.ceil(barsPerNumber / MOST_BARLINES_PER_NUMBER))
    .flatMap((bar) => tick(bar, 0))
    .concat(strips.flatMap(({ y, width }) => [vec(width, y), vec(width, y + stripHeight)]));
  const beats = (barWidth / pulses < NARROWEST_TICK_GAP ? [] : everyBars(1)).flatMap((bar) =>
    integersFrom(1, pulses - 1).flatMap((pulse) => tick(bar + pulse / pulses, stripHeight / 3)),
  );
  const numbered = everyBars(barsPerNumber);

  return (
    <>
      {strips.map(({ y, width }) => (
        <Rect key={y} x={0} y={y} width={width} height={stripHeight} color={colors.well} />
      ))}
      {[...catching].map((bar) => {
        const { x, top } = pointAt(layout, bar);
        return (
          <Rect
            key={bar}
            x={x}
            y={top + HEADROOM}
            width={barWidth}
            height={stripHeight}
            color={colors.tealTint}
          />
        );
      })}
      <Points mode="lines" points={[...beats, ...barlines]} color={colors.line} strokeWidth={1} />
      <Points
        mode="lines"
        points={numbered.flatMap((bar) => tick(bar, 0))}
        color={colors.label}
        strokeWidth={1}
      />
      {numbered.map((bar) => {
        const { x, top } = pointAt(layout, bar);
        return (
          <DrawnText
            key={bar}
            text={String(bar + 1)}
            x={x}
            baseline={top + HEADROOM + stripHeight + 15}
            align="left"
            color={barsPerNumber === 1 && catching.has(bar) ? colors.teal : colors.label}
          />
        );
      })}
    </>
  );
}
