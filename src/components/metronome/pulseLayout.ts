import { firstIndexWhere } from '@/src/theory/bisect';
import { integersFrom } from '@/src/theory/range';

const NARROWEST_PULSE = 44;
const WIDEST_PULSE = 140;

/** A group, or as much of one as stands in one row. */
export interface PulseRun {
  /** Counted from 0 at the start of the bar. */
  pulses: number[];
  groupSize: number;
  opensGroup: boolean;
  closesGroup: boolean;
}

interface Space {
  width: number;
  groupGap: number;
}

interface PulseLayout {
  pulseWidth: number;
  rows: PulseRun[][];
}

/** A group that is too long for a row is cut into nearly equal runs. */
function pulseRuns(meterGroups: number[], longest: number): PulseRun[] {
  const runs: PulseRun[] = [];
  let groupStart = 0;
  for (const groupSize of meterGroups) {
    const groupEnd = groupStart + groupSize;
    const length = Math.ceil(groupSize / Math.ceil(groupSize / longest));
    for (let start = groupStart; start < groupEnd; start += length) {
      const end = Math.min(start + length, groupEnd);
      runs.push({
        pulses: integersFrom(start, end - 1),
        groupSize,
        opensGroup: start === groupStart,
        closesGroup: end === groupEnd,
      });
    }
    groupStart = groupEnd;
  }
  return runs;
}

function wrap(meterGroups: number[], { width, groupGap }: Space, pulseWidth: number): PulseRun[][] {
  const rows: PulseRun[][] = [];
  let room = 0;
  for (const run of pulseRuns(meterGroups, Math.max(1, Math.floor(width / pulseWidth)))) {
    const runWidth = run.pulses.length * pulseWidth;
    if (runWidth > room) {
      rows.push([]);
      room = width;
    }
    rows[rows.length - 1].push(run);
    room -= runWidth + groupGap;
  }
  return rows;
}

/** The fewest rows in which a thumb can hit each pulse, and the widest pulses that fit in those. */
export function layOutPulses(meterGroups: number[], space: Space): PulseLayout {
  const fewestRows = wrap(meterGroups, space, NARROWEST_PULSE).length;
  const widths = integersFrom(NARROWEST_PULSE, WIDEST_PULSE);
  const tooWide = firstIndexWhere(
    widths,
    (each) => wrap(meterGroups, space, each).length > fewestRows,
  );
  const pulseWidth = widths[tooWide - 1];
  return { pulseWidth, rows: wrap(meterGroups, space, pulseWidth) };
}
