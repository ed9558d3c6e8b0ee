import { drawnTextSizes } from '@/src/theme/textSizes';
import { runningTotals } from '@/src/theory/sum';
import { formatPosition, type AttackPoint } from '@/src/theory/time/polyrhythm';

const FULL = { laneHeight: 24, dotSize: 12, numberSize: drawnTextSizes.large, positionLines: 1 };
/** A phone stacks its fractions. */
const COMPACT = { laneHeight: 15, dotSize: 8, numberSize: drawnTextSizes.small, positionLines: 2 };
const NUMBER_HEIGHT = 24;
const CHARACTER_ROOM = 6.6;
const COLUMN_GAP = 4;
const MARGIN = { right: 16, bottom: 12 };

export const POSITION_LINE_HEIGHT = 14;

/** The measures of the composite: a lane for each stream, then numbers, then positions. */
export type Strip = typeof FULL & {
  lanesHeight: number;
  numbersBottom: number;
  height: number;
  columnWidth: number;
  /** The middle of each attack's column, followed by where the cycle ends. */
  xs: number[];
  /** How much of it is beyond the view. */
  overflow: number;
};

/** @example positionTexts(attack, 2) // ['2', '5'] */
export function positionTexts({ position }: AttackPoint, lines: number): string[] {
  const text = formatPosition(position);
  return lines === 1 ? [text] : text.split('/');
}

/**
 * Where each attack stands along the composite strip, followed by where the cycle ends. Gaps are to
 * scale, except that none is narrower than `minGap`. The others shrink to make up for that, and the
 * strip outgrows `width` only when every gap is at the minimum.
 *
 * @example spreadAttacks([0, 0.01, 0.5], 109, 10) // [0, 10, 59, 109]
 */
export function spreadAttacks(phases: number[], width: number, minGap: number): number[] {
  const gaps = phases.map((phase, index) => (phases[index + 1] ?? 1) - phase);

  let freeWidth = width;
  let freePhase = 1;
  let scale = 0;
  for (const gap of [...gaps].sort((a, b) => a - b)) {
    scale = freeWidth / freePhase;
    if (gap * scale >= minGap) break;
    freeWidth -= minGap;
    freePhase -= gap;
  }

  return runningTotals(gaps.map((gap) => Math.max(minGap, gap * scale)));
}

export function layOutStrip(
  attacks: AttackPoint[],
  laneCount: number,
  viewWidth: number,
  compact: boolean,
): Strip {
  const measures = compact ? COMPACT : FULL;
  const texts = attacks.flatMap((attack) => positionTexts(attack, measures.positionLines));
  const characters = Math.max(
    2,
    String(attacks.length).length,
    ...texts.map((text) => text.length),
  );
  const columnWidth = characters * CHARACTER_ROOM + COLUMN_GAP;
  const room = viewWidth - columnWidth / 2 - MARGIN.right;
  const phases = attacks.map(({ phase }) => phase);
  const offsets = spreadAttacks(phases, room, columnWidth);
  const lanesHeight = laneCount * measures.laneHeight;
  const numbersBottom = lanesHeight + NUMBER_HEIGHT;

  return {
    ...measures,
    lanesHeight,
    numbersBottom,
    height: numbersBottom + measures.positionLines * POSITION_LINE_HEIGHT + MARGIN.bottom,
    columnWidth,
    xs: offsets.map((offset) => offset + columnWidth / 2),
    overflow: Math.max(0, Math.round(offsets[attacks.length] - room)),
  };
}
