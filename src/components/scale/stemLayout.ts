import { lowestTerms } from '@/src/theory/exact';
import type { Range } from '@/src/theory/range';
import { ROOT, type Degree } from '@/src/theory/scale/scale';
import type { Figure } from '../drawing/DrawnFigures';

/** A stem loses its whole height as the product of its ratio's terms grows by this many doublings. */
const DOUBLINGS_IN_HEIGHT = 26;
const LOWEST_SHARE = 0.15;
/** For a degree in cents or steps. */
const TEMPERED_SHARE = 0.6;
/** Between a label and the middle of any stem or head. */
const CLEARANCE = 7;
/** In a longer scale no label would find room. */
const MOST_LABELED = 72;

/** Where cents and heights fall in the drawing. */
export interface StemPlot {
  cents: Range;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The head of a stem, which stands on the plot's bottom. */
export interface Head {
  x: number;
  y: number;
}

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The root and every degree, and at least a semitone. */
export function centsRange(degrees: Degree[]): Range {
  const cents = degrees.map((degree) => degree.cents);
  const min = Math.min(0, ...cents);
  return { min, max: Math.max(0, min + 100, ...cents) };
}

export function xAt({ cents: { min, max }, left, right }: StemPlot, cents: number): number {
  return left + ((cents - min) / (max - min)) * (right - left);
}

/** Simpler ratios stand taller. */
function shareOfHeight({ form, text }: Degree): number {
  if (form !== 'ratio') return TEMPERED_SHARE;
  const [above, below] = text.split('/');
  const { numerator, denominator } = lowestTerms(Number(above), Number(below));
  return Math.max(LOWEST_SHARE, 1 - Math.log2(numerator * denominator) / DOUBLINGS_IN_HEIGHT);
}

/** By degree number, so the root's is first. */
export function placeHeads(degrees: Degree[], plot: StemPlot): Head[] {
  return [ROOT, ...degrees].map((degree) => ({
    x: xAt(plot, degree.cents),
    y: plot.bottom - shareOfHeight(degree) * (plot.bottom - plot.top),
  }));
}

export function nearestHead(heads: Head[], x: number): number {
  const distances = heads.map((head) => Math.abs(head.x - x));
  return distances.indexOf(Math.min(...distances));
}

function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** Above its head, to the right of it, or to the left. */
function placesBy({ x, y }: Head, width: number, height: number): Box[] {
  return [
    { left: x - width / 2, top: y - CLEARANCE - height },
    { left: x + CLEARANCE, top: y - height / 2 },
    { left: x - CLEARANCE - width, top: y - height / 2 },
  ].map(({ left, top }) => ({ left, top, right: left + width, bottom: top + height }));
}

/** A label that sits just over a head reads as that head's. */
function crowns(box: Box, { x, y }: Head): boolean {
  return box.left < x && x < box.right && y - box.bottom < box.bottom - box.top;
}

interface Lettering {
  textOf(number: number): string;
  characterWidth: number;
  lineHeight: number;
  drawingWidth: number;
}

/** The tallest stems choose first. A label that would touch a stem or another label is left out. */
export function labelStems(heads: Head[], lettering: Lettering): (Figure & { number: number })[] {
  if (heads.length > MOST_LABELED) return [];
  const { textOf, characterWidth, lineHeight, drawingWidth } = lettering;
  const reach = CLEARANCE / 2;
  const taken: Box[] = heads.map(({ x, y }) => ({
    left: x - reach,
    right: x + reach,
    top: y - reach,
    bottom: Infinity,
  }));
  const tallestFirst = heads
    .map((_, number) => number)
    .sort((a, b) => heads[a].y - heads[b].y || a - b);

  return tallestFirst.flatMap((number) => {
    const text = textOf(number);
    // Half a character to spare at each end keeps two labels from reading as one.
    const [above, ...sides] = placesBy(
      heads[number],
      (text.length + 1) * characterWidth,
      lineHeight,
    );
    const clearSides = sides.filter((box) => !heads.some((head) => crowns(box, head)));
    const place = [above, ...clearSides].find(
      (box) =>
        box.left >= 0 && box.right <= drawingWidth && !taken.some((other) => overlap(box, other)),
    );
    if (!place) return [];
    taken.push(place);
    return {
      number,
      text,
      x: (place.left + place.right) / 2,
      baseline: place.bottom - lineHeight / 5,
    };
  });
}
