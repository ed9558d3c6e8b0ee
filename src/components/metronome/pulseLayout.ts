import { integersFrom } from '@/src/theory/range';
import { evenChunkSize } from '../ui/chunks';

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
    const length = evenChunkSize(groupSize, longest);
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

function wrap(runs: PulseRun[], { width, groupGap }: Space, pulseWidth: number): PulseRun[][] {
  const rows: PulseRun[][] = [];
  let room = 0;
  for (const run of runs) {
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
  const runs = pulseRuns(meterGroups, Math.max(1, Math.floor(space.width / NARROWEST_PULSE)));
  const longestRun = Math.max(...runs.map(({ pulses }) => pulses.length));
  const fewestRows = wrap(runs, space, NARROWEST_PULSE).length;
  const fits = (pulseWidth: number): boolean =>
    pulseWidth * longestRun <= space.width && wrap(runs, space, pulseWidth).length === fewestRows;

  let pulseWidth = NARROWEST_PULSE;
  while (pulseWidth < WIDEST_PULSE && fits(pulseWidth + 1)) pulseWidth += 1;
  return { pulseWidth, rows: wrap(runs, space, pulseWidth) };
}
