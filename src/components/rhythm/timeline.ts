import type { TimedRhythm } from '@/src/theory/time/rhythm/timing';
import { countLevels } from '@/src/theory/time/rhythm/tree';

const FULL = { margin: 32, bracketHeight: 28, boxHeight: 116, boxRadius: 8 };
const COMPACT = { margin: 16, bracketHeight: 21, boxHeight: 104, boxRadius: 6 };
const TOP = 8;
const RULER_HEIGHT = 46;
const BOX_GAP = 3;

interface Stretch {
  startMs: number;
  durationMs: number;
}

interface Extent {
  left: number;
  width: number;
}

/** The measures of the proportional drawing: brackets, then a box for each note, then a ruler. */
export type Timeline = typeof FULL & {
  height: number;
  boxTop: number;
  rulerY: number;
  bracketY(level: number): number;
  xAt(ms: number): number;
  /** Where a note or a tuplet is drawn, with a gap between it and the next. */
  extentOf(stretch: Stretch): Extent;
};

export function layOutTimeline(timed: TimedRhythm, width: number, compact: boolean): Timeline {
  const measures = compact ? COMPACT : FULL;
  const { margin, bracketHeight, boxHeight } = measures;
  const pointsPerMs = (width - 2 * margin) / timed.totalMs;
  const boxTop = TOP + (countLevels(timed.rhythm) + 0.3) * bracketHeight;
  const xAt = (ms: number): number => margin + ms * pointsPerMs;

  return {
    ...measures,
    height: boxTop + boxHeight + RULER_HEIGHT,
    boxTop,
    rulerY: boxTop + boxHeight + 16,
    bracketY: (level) => TOP + (level + 0.5) * bracketHeight,
    xAt,
    extentOf({ startMs, durationMs }) {
      const gap = Math.min(BOX_GAP, (durationMs * pointsPerMs) / 4);
      return { left: xAt(startMs) + gap / 2, width: durationMs * pointsPerMs - gap };
    },
  };
}
