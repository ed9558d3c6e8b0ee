import type { TypedHit } from './hit';
import { accept, refuse, type Parsed } from './parsed';
import { GAP, nameIn, rowOf, startsWithOutTime, titledTimecodeIndex } from './spottingRow';

/** Its first two marks are alike, which tells it from a column's semicolon, as in 3;01:02:10:00. */
const SEPARATED_TIMECODE = /(?<!\d[:.]?)\d\d?([:;.])\d\d?\1\d\d?[:;.]\d\d?(?![:.]?\w)/g;
const PACKED_TIMECODE = /(?<![\w.])\d{7,8}(?![\w.])/g;
const FIVE_WITH_SEMICOLONS = /\b(\d\d?;){4}\d\d?\b/;
const BROKEN_TIMECODE = /[\w:.]*(\d:\d|\d[.;]\d\d[.;]\d\d|\d{6})[\w:.]*/;
/** Stricter than `BROKEN_TIMECODE`, since a name may end in 10:30 or 3:2. */
const BROKEN_IN_TIME = /(\w\w?[:.]\w+[:.]\d[\w:.]*)(\W|to|out)+$/i;
/** A list's title may hold a date and a time of day, which are no timecode. */
const DATE = /(\d{4}(-\d\d){2}|(\d\d?[-./]){2}\d{4})([ T,]+\d\d?(:\d\d){1,2}(?![:\d]))?/g;

/** In a note: "… – …", "from … to …" or "In: … Out: …". */
const IN_AND_OUT = /(\bfrom \uFFFC to|\bin:? *\uFFFC[ ,]*out:?|\uFFFC *([-–—→>/]+|to)) *\uFFFC/i;
/** In columns: an in time, an out time and perhaps a length. */
const SIDE_BY_SIDE = /^[^\uFFFC]*(\uFFFC[\s,;|"(]*){1,3}[^\uFFFC]*$/;

interface SpottingLine extends TypedHit {
  /** Such as an out time, which is left out. */
  hasOtherTimecodes: boolean;
}

function brokenHit(timecode: string): SpottingLine {
  return { timecode, name: '', hasOtherTimecodes: false };
}

/**
 * Splits a line of a spotting list into its timecode and its name, in whichever order they come.
 * Of an in and an out time it takes the in. A mistyped timecode is passed on, to be refused by name.
 * A line with nothing like a timecode, such as a title or a header, gives null.
 */
export function readSpottingLine(line: string, header: string): Parsed<SpottingLine | null> {
  const pattern = line.match(SEPARATED_TIMECODE) ? SEPARATED_TIMECODE : PACKED_TIMECODE;
  const timecodes = line.match(pattern);
  if (!timecodes) {
    const broken = BROKEN_TIMECODE.exec(line.replace(DATE, ''));
    return accept(broken && brokenHit(broken[0]));
  }
  if (FIVE_WITH_SEMICOLONS.test(line) && !/[:.]/.test(timecodes[0])) {
    return refuse('Its timecode runs into another number. Write the timecode with colons.');
  }

  const gapped = line.replace(pattern, GAP);
  const row = rowOf(gapped, header);
  const withoutOutTime = gapped.replace(IN_AND_OUT, GAP);
  const name = nameIn(rowOf(withoutOutTime, header));
  const hasOtherTimecodes = new Set(timecodes).size > 1;

  const titledIndex = titledTimecodeIndex(row);
  if (titledIndex === null) {
    const [beforeTimecodes] = gapped.replace(DATE, '').split(GAP);
    const brokenInTime = BROKEN_IN_TIME.exec(beforeTimecodes);
    if (brokenInTime) return accept(brokenHit(brokenInTime[1]));
    if (startsWithOutTime(row)) return refuse('Its in time is missing or mistyped.');
    if (hasOtherTimecodes && !SIDE_BY_SIDE.test(withoutOutTime)) {
      return refuse('It has more than one timecode. Leave only the hit’s.');
    }
  }
  return accept({ timecode: timecodes[titledIndex ?? 0], name, hasOtherTimecodes });
}
