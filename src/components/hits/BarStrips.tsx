import { Path, Points, vec, type SkPoint, type SkRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { colors, drawnTextSizes, MONO_ADVANCE } from '@/src/theme';
import { integersFrom } from '@/src/theory/range';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { pulseCount } from '@/src/theory/time/meter';
import { boxesPath } from '../drawing/boxesPath';
import { DrawnFigures, type Figure } from '../drawing/DrawnFigures';
import { HEADROOM, pointAt, type BarsLayout } from './barsLayout';

const NARROWEST_TICK_GAP = 6;
const MOST_BARLINES_PER_NUMBER = 8;
const NUMBER_SIZE = drawnTextSizes.small;

interface Props {
  fit: CueFit;
  layout: BarsLayout;
}

/** The bars, with their beats and numbers. A bar that catches a hit is tinted. */
export function BarStrips({ fit, layout }: Props): ReactNode {
  const { barsPerLine, barWidth, stripHeight, barsPerNumber } = layout;
  const pulses = pulseCount(fit.meter.meterGroups);
  const catching = new Set(fit.hits.filter(({ caught }) => caught).map(({ bar }) => bar - 1));

  function everyBars(step: number): number[] {
    return integersFrom(0, Math.floor((fit.barCount - 1) / step)).map((index) => index * step);
  }

  function boxOf(firstBar: number, barCount = 1): SkRect {
    const { x, top } = pointAt(layout, firstBar);
    return { x, y: top + HEADROOM, width: barCount * barWidth, height: stripHeight };
  }

  function tick(place: number, inset = 0): SkPoint[] {
    const { x, y } = boxOf(place);
    return [vec(x, y + inset), vec(x, y + stripHeight - inset)];
  }

  function numberOf(bar: number): Figure {
    const { x, y } = boxOf(bar);
    const text = String(bar + 1);
    const width = text.length * NUMBER_SIZE * MONO_ADVANCE;
    return { text, x: x + width / 2, baseline: y + stripHeight + 15 };
  }

  const strips = everyBars(barsPerLine).map((bar) =>
    boxOf(bar, Math.min(barsPerLine, fit.barCount - bar)),
  );
  const barlines = everyBars(Math.ceil(barsPerNumber / MOST_BARLINES_PER_NUMBER))
    .flatMap((bar) => tick(bar))
    .concat(strips.flatMap(({ y, width }) => [vec(width, y), vec(width, y + stripHeight)]));
  const beats = (barWidth / pulses < NARROWEST_TICK_GAP ? [] : everyBars(1)).flatMap((bar) =>
    integersFrom(1, pulses - 1).flatMap((pulse) => tick(bar + pulse / pulses, stripHeight / 3)),
  );
  const numbered = everyBars(barsPerNumber);
  const isLit = (bar: number): boolean => barsPerNumber === 1 && catching.has(bar);
  const litNumbers = numbered.filter(isLit).map(numberOf);
  const otherNumbers = numbered.filter((bar) => !isLit(bar)).map(numberOf);

  return (
    <>
      <Path path={boxesPath(strips)} color={colors.well} />
      <Path path={boxesPath([...catching].map((bar) => boxOf(bar)))} color={colors.tealTint} />
      <Points mode="lines" points={[...beats, ...barlines]} color={colors.line} strokeWidth={1} />
      <Points
        mode="lines"
        points={numbered.flatMap((bar) => tick(bar))}
        color={colors.label}
        strokeWidth={1}
      />
      <DrawnFigures figures={litNumbers} size={NUMBER_SIZE} color={colors.teal} />
      <DrawnFigures figures={otherNumbers} size={NUMBER_SIZE} color={colors.label} />
    </>
  );
}
