import { clamp } from '@/src/theory/range';
import type { PlacedHit } from '@/src/theory/time/cue/fit';

export const PIN_RADIUS = 10;
/** From the top of a line of bars to the top of its strip. The pins' heads stand in it. */
export const HEADROOM = 28;

const NUMBERS_HEIGHT = 20;
const LINE_GAP = 14;
const MOST_LINES = 3;
const FEWEST_BARS_IN_A_LINE = 8;
const NAME_GAP = 6;
const AVERAGE_LETTER_WIDTH = 8;
const NUMBER_ROOM = 44;
/** A name cut shorter than this says nothing. */
const NARROWEST_CUT_NAME = 72;

export interface BarsLayout {
  lineCount: number;
  barsPerLine: number;
  barWidth: number;
  stripHeight: number;
  /** From the top of one line of bars to the top of the next. */
  lineHeight: number;
  height: number;
  /** Every bar has its number if there is room, or else every second, fourth and so on. */
  barsPerNumber: number;
}

/** A cue's bars, in lines like a score's systems. A phone has one line. */
export function layOutBars(barCount: number, width: number, compact: boolean): BarsLayout {
  const lineCount = compact ? 1 : Math.min(MOST_LINES, Math.ceil(barCount / FEWEST_BARS_IN_A_LINE));
  const barsPerLine = Math.ceil(barCount / lineCount);
  const barWidth = width / barsPerLine;
  const stripHeight = compact ? 18 : 30;
  const lineHeight = HEADROOM + stripHeight + NUMBERS_HEIGHT + LINE_GAP;
  return {
    lineCount,
    barsPerLine,
    barWidth,
    stripHeight,
    lineHeight,
    height: lineCount * lineHeight - LINE_GAP,
    barsPerNumber: 2 ** Math.max(0, Math.ceil(Math.log2(NUMBER_ROOM / barWidth))),
  };
}

/** Where a count of bars falls. `top` is that of its line. */
export function pointAt(layout: BarsLayout, place: number): { x: number; top: number } {
  'worklet';
  const { lineCount, barsPerLine, barWidth, lineHeight } = layout;
  const bars = Math.max(0, place);
  const line = Math.min(Math.floor(bars / barsPerLine), lineCount - 1);
  return { x: (bars - line * barsPerLine) * barWidth, top: line * lineHeight };
}

export interface Pin {
  hit: PlacedHit;
  x: number;
  top: number;
  /** A head that would cover the one before it is left off. */
  hasHead: boolean;
}

export function layOutPins(layout: BarsLayout, hits: PlacedHit[]): Pin[] {
  let lastHead = { x: -Infinity, top: 0 };
  return hits.map((hit) => {
    const { x, top } = pointAt(layout, hit.place);
    const hasHead = top !== lastHead.top || x - lastHead.x >= 2 * PIN_RADIUS;
    if (hasHead) lastHead = { x, top };
    return { hit, x, top, hasHead };
  });
}

interface NameBox {
  hit: PlacedHit;
  top: number;
  left: number;
  width: number;
  textAlign: 'left' | 'right';
}

/** A name goes after its pin, or before it if it fits better there. One with no room is left out. */
export function layOutNames(pins: Pin[], lineWidth: number): NameBox[] {
  const heads = pins.filter(({ hasHead }) => hasHead);
  const clearance = PIN_RADIUS + NAME_GAP;
  let freeFrom = 0;
  return heads.flatMap(({ hit, x, top }, index): NameBox[] => {
    if (heads[index - 1]?.top !== top) freeFrom = 0;
    const next: Pin | undefined = heads[index + 1];
    const roomAfter = (next?.top === top ? next.x - clearance : lineWidth) - (x + clearance);
    const roomBefore = x - clearance - freeFrom;
    const wanted = (hit.title.length + 2) * AVERAGE_LETTER_WIDTH;

    const goesAfter = roomAfter >= Math.min(wanted, roomBefore);
    const width = clamp(goesAfter ? roomAfter : roomBefore, { min: 0, max: wanted });
    freeFrom = x + clearance + (goesAfter ? width : 0);
    if (width < Math.min(wanted, NARROWEST_CUT_NAME)) return [];
    return goesAfter
      ? [{ hit, top, width, left: x + clearance, textAlign: 'left' }]
      : [{ hit, top, width, left: x - clearance - width, textAlign: 'right' }];
  });
}
