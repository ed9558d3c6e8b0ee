import { MAX_HITS, type Cue, type Hit } from '../time/cue/cue';
import { parseHit, withHits } from './hit';
import { accept, refuse, type Parsed } from './parsed';
import { readSpottingLine } from './spottingLine';
import { tidy } from './tidy';

const MAX_TEXT_LENGTH = 30_000;
const MAX_LINE_LENGTH = 600;

const EMPTY_ROW = /^[\s,;|"-]*$/;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/g;
/** A spreadsheet quotes a cell that has a line break in it. */
const QUOTED_CELL = /(^|[\t,;])"([^"\t]|""){0,600}"(?=[\t,;]|$)/gm;
/** Unlike `tidy`, this spares the joiners that emoji and some scripts need. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFFC]/g;
const FULL_WIDTH_TIMECODE = /[\d０-９：；．]{7,}/g;

export interface SpottingList {
  /** The cue's hits, with those of the list among them. */
  hits: Hit[];
  /** The numbers of the lines that have words but no timecode. */
  skippedLines: number[];
  /** Some line has an out time or another timecode, which is left out. */
  hasOtherTimecodes: boolean;
}

function linesOf(text: string): string[] {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(FULL_WIDTH_TIMECODE, tidy)
    .replace(QUOTED_CELL, (cell) => cell.replace(LINE_BREAK, ' '))
    .split(LINE_BREAK);
}

/** Reads hits from a spreadsheet or a note, one on each line. One bad line refuses them all. */
export function parseSpottingList(text: string, cue: Cue): Parsed<SpottingList> {
  if (text.length > MAX_TEXT_LENGTH) {
    return refuse(`That is too long. Paste one cue, of up to ${MAX_HITS} hits.`);
  }

  const listed: Hit[] = [];
  const skippedLines: number[] = [];
  let hasOtherTimecodes = false;
  let header = '';
  for (const [index, line] of linesOf(text).entries()) {
    if (EMPTY_ROW.test(line)) continue;
    const number = index + 1;
    if (line.length > MAX_LINE_LENGTH) return refuse(`Line ${number} is too long for one hit.`);
    const typed = readSpottingLine(line, header);
    if (!typed.ok) return refuse(`Line ${number}: ${typed.message}`);

    if (typed.value) {
      const hit = parseHit(typed.value, cue);
      if (!hit.ok) return refuse(`Line ${number}, “${typed.value.timecode}”: ${hit.message}`);
      listed.push(hit.value);
      hasOtherTimecodes ||= typed.value.hasOtherTimecodes;
    } else {
      skippedLines.push(number);
      if (listed.length === 0) header = line;
    }
  }
  if (listed.length === 0 && skippedLines.length > 0) {
    return refuse('No line has a timecode, such as 01:02:14:12.');
  }

  const hits = withHits(cue.hits, listed);
  return hits.ok ? accept({ hits: hits.value, skippedLines, hasOtherTimecodes }) : hits;
}
