import { roundHalfUp } from '../exact';
import type { Range } from '../range';
import { parseBpm } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

const QUARTER_MARK = /^[♩q] ?= ?/;
const BETWEEN_TEMPOS = / ?(?:-+|to|\.{2,}|…|[,;] ) ?| (?=\d)/;

/** Reads 80–140, 80 to 140 or a single tempo, to the hundredth of a BPM. */
export function parseTempoRange(text: string): Parsed<Range> {
  const ends = tidy(text).toLowerCase().replace(QUARTER_MARK, '').split(BETWEEN_TEMPOS);
  if (ends.length > 2 || ends.includes('')) return refuse('Type two tempos, such as 80-140.');

  const bpms: number[] = [];
  for (const end of ends) {
    const bpm = parseBpm(end);
    if (!bpm.ok) return bpm;
    bpms.push(roundHalfUp(100 * bpm.value) / 100);
  }
  return accept({ min: Math.min(...bpms), max: Math.max(...bpms) });
}
