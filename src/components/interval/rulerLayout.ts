import { clamp, integersFrom } from '@/src/theory/range';

/** A stem that rises from a ruler, and the width of the label that goes on top of it. */
interface Pin {
  x: number;
  width: number;
}

/** Row 0 is the one nearest the ruler. */
interface PlacedPin extends Pin {
  left: number;
  row: number;
}

const LABEL_GAP = 6;
const STEM_CLEARANCE = 3;

function overlap(a: PlacedPin, b: PlacedPin): boolean {
  return (
    a.row === b.row &&
    a.left < b.left + b.width + LABEL_GAP &&
    b.left < a.left + a.width + LABEL_GAP
  );
}

function covers({ left, width }: PlacedPin, x: number): boolean {
  return x > left - STEM_CLEARANCE && x < left + width + STEM_CLEARANCE;
}

/**
 * Gives each label a place where it overlaps no other, which a row apiece always allows. Of those
 * places it takes the lowest that the fewest stems cross. `posts` are lines that pass every row.
 */
export function placeLabels<P extends Pin>(
  pins: P[],
  posts: number[],
  rulerWidth: number,
): (P & PlacedPin)[] {
  const placed: (P & PlacedPin)[] = [];
  pins.forEach(({ x, width }, index) => {
    const lefts = [x - width / 2, x - width - STEM_CLEARANCE, x + STEM_CLEARANCE].map((left) =>
      clamp(left, { min: 0, max: rulerWidth - width }),
    );
    const free = integersFrom(0, index)
      .flatMap((row) => lefts.map((left) => ({ x, width, left, row })))
      .filter((place) => !placed.some((other) => overlap(place, other)));

    function crossings(place: PlacedPin): number {
      const taller = [...pins.slice(index + 1), ...placed.filter(({ row }) => row > place.row)];
      const throughLabel = [...posts, ...taller.map((pin) => pin.x)].filter((stem) =>
        covers(place, stem),
      );
      const throughStem = placed.filter((other) => other.row < place.row && covers(other, x));
      return throughLabel.length + throughStem.length;
    }

    const counts = free.map(crossings);
    placed.push({ ...pins[index], ...free[counts.indexOf(Math.min(...counts))] });
  });
  return placed;
}

export interface Ticks {
  tickSize: number;
  ticksPerLabel: number;
  decimals: number;
}

/** Labels at a round step, 1, 2 or 5 times a power of ten, of at least `leastStep`. */
export function roundTicks(leastStep: number): Ticks {
  const power = Math.floor(Math.log10(leastStep));
  const multiple = [1, 2, 5].find((each) => each * 10 ** power >= leastStep) ?? 10;
  const ticksPerLabel = multiple === 2 ? 4 : 5;
  return {
    tickSize: (multiple * 10 ** power) / ticksPerLabel,
    ticksPerLabel,
    decimals: Math.max(0, multiple === 10 ? -power - 1 : -power),
  };
}
