import { Circle, Line, Path, Rect, vec } from '@shopify/react-native-skia';
import type { Fraction } from 'fraction.js';
import { Fragment, type ReactNode } from 'react';
import { colors, drawnTextSizes, MONO_ADVANCE } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import { centsOf } from '@/src/theory/pitch/ratio';
import { abridgeRatio } from '@/src/theory/pitch/ratioText';
import type { Range } from '@/src/theory/range';
import { DrawnText } from '../drawing/DrawnText';
import { Ruler } from '../drawing/Ruler';
import { placeLabels, roundTicks, type Ticks } from './rulerLayout';

const LABEL_SIZE = drawnTextSizes.medium;
const SELECTED_SIZE = drawnTextSizes.selected;
const SHORTEST_STEM = 22;
const TALLEST_ROW = 34;
/** From a pin's head up to its label's baseline. */
const LABEL_LIFT = 9;
const TICK_LABEL = { characterWidth: 7, gap: 22 };

export interface CentsAxis {
  range: Range;
  xOf(cents: number): number;
}

/** As close together as their labels have room for. */
function ticksFor({ range, xOf }: CentsAxis): Ticks {
  const centsPerPoint = (range.max - range.min) / (xOf(range.max) - xOf(range.min));
  const mostDecimals = roundTicks(TICK_LABEL.gap * centsPerPoint).decimals;
  const longestLabel = formatFixed(-Math.max(range.max, -range.min), mostDecimals);
  const labelRoom = longestLabel.length * TICK_LABEL.characterWidth + TICK_LABEL.gap;
  return roundTicks(labelRoom * centsPerPoint);
}

interface Props {
  axis: CentsAxis;
  ratios: Fraction[];
  selected: Fraction;
  /** Where the pointer stands. */
  cents: number;
  /** The room for the pins: the drawing's width, from `top` down to the ruler at `y`. */
  width: number;
  top: number;
  y: number;
  /** Where other lines stand, for labels to keep clear of. */
  posts: number[];
  color: string;
  background: string;
}

/** Part of a `Drawing`: a cents ruler with a labeled pin for each ratio, the selected one tallest. */
export function RatioRuler(props: Props): ReactNode {
  const { axis, ratios, selected, cents, width, top, y, posts, color, background } = props;
  const { range, xOf } = axis;

  const pins = ratios.map((ratio) => {
    const text = abridgeRatio(ratio, 6);
    const isSelected = ratio.equals(selected);
    const size = isSelected ? SELECTED_SIZE : LABEL_SIZE;
    return {
      text,
      isSelected,
      size,
      x: xOf(centsOf(ratio)),
      width: text.length * size * MONO_ADVANCE,
    };
  });
  const tallest = pins.filter((pin) => pin.isSelected);
  // Placed from the outside in, crowded labels step up toward the tallest, clear of other stems.
  const peakX = tallest[0]?.x ?? xOf(cents);
  const others = pins
    .filter((pin) => !pin.isSelected)
    .sort((a, b) => Math.abs(b.x - peakX) - Math.abs(a.x - peakX));
  const lower = placeLabels(others, [...posts, ...tallest.map(({ x }) => x)], width);
  const topRow = Math.max(0, ...lower.map(({ row }) => row)) + 1;
  const tallestStem = y - top - LABEL_LIFT - SELECTED_SIZE;
  const rowHeight = Math.min(TALLEST_ROW, (tallestStem - SHORTEST_STEM) / topRow);
  const lowestStem = Math.max(SHORTEST_STEM, (tallestStem - topRow * rowHeight) * 0.7);
  const placed = [
    ...lower.map((pin) => ({ ...pin, headY: y - lowestStem - pin.row * rowHeight })),
    ...placeLabels(tallest, posts, width).map((pin) => ({
      ...pin,
      headY: y - tallestStem,
    })),
  ];

  const { decimals, ...ticks } = ticksFor(axis);

  return (
    <>
      <Line
        p1={vec(xOf(range.min), y)}
        p2={vec(xOf(range.max), y)}
        color={colors.line}
        strokeWidth={1}
      />
      <Ruler {...axis} {...ticks} y={y} format={(value) => formatFixed(value, decimals)} />
      <Path path={`M ${xOf(cents)} ${y} l 5 8 h -10 z`} color={colors.text} />
      {placed.map(({ text, x, headY, isSelected }) => (
        <Fragment key={text}>
          <Line
            p1={vec(x, y)}
            p2={vec(x, headY)}
            color={color}
            strokeWidth={isSelected ? 2.5 : 1.25}
          />
          <Circle cx={x} cy={headY} r={isSelected ? 5.5 : 3.5} color={color} />
        </Fragment>
      ))}
      {/* Last, and each on a patch of background, so that a stem that must cross one passes behind. */}
      {placed.map((pin) => (
        <Fragment key={pin.text}>
          <Rect
            x={pin.left}
            y={pin.headY - LABEL_LIFT - pin.size + 1}
            width={pin.width}
            height={pin.size + 1}
            color={background}
          />
          <DrawnText
            text={pin.text}
            x={pin.left}
            baseline={pin.headY - LABEL_LIFT}
            size={pin.size}
            color={color}
            align="left"
            face={pin.isSelected ? 'monoBold' : 'mono'}
          />
        </Fragment>
      ))}
    </>
  );
}
