import type { TypedHit } from './hit';
import { accept, refuse, type Parsed } from './parsed';

/** Its first two marks are alike, which tells it from a column's semicolon, as in 3;01:02:10:00. */
const SEPARATED_TIMECODE = /(?<!\d[:.]?)\d\d?([:;.])\d\d?\1\d\d?[:;.]\d\d?(?![:.]?\w)/g;
const PACKED_TIMECODE = /(?<![\w.])\d{7,8}(?![\w.])/g;
const FIVE_WITH_SEMICOLONS = /\b(\d\d?;){4}\d\d?\b/;
const BROKEN_TIMECODE = /[\w:.]*(\d:\d|\d[.;]\d\d[.;]\d\d|\d{6})[\w:.]*/;
/** A title may have one, perhaps with a time of day. */
const DATE = /(\d{4}(-\d\d){2}|(\d\d?[-./]){2}\d{4})([ T,]+\d\d?(:\d\d){1,2}(?![:\d]))?/g;

/** Stands where the timecode was, so that a semicolon in it does not part a column. */
const GAP = '\uFFFC';
/** With whatever sets it off from the name. A dash needs a space beside it: -3 dB is a name. */
const GAP_AND_MARKS = /(?: [-–—]|[\s,;:|，([@])*"?\uFFFC"?(?:[-–—] |[\s,;:|，)\]])*/;
const DELIMITER_BESIDE_GAP = /([,;|]) *"?\uFFFC|\uFFFC"? *([,;|])/;

const LIST_MARK = /^ *([-–*•]|\d+[.)]) /;
const FIGURE = /^[-+−]?[\d.,]+$/;
/** The likeliest comes first. */
const NAME_TITLES = ['name', 'hit name', 'marker name', 'hit', 'event', 'action', 'description'];

/**
 * Splits a line of a spotting list into its timecode and its name, in whichever order they come.
 * A line with nothing like a timecode, such as a title or a header, gives null.
 */
export function readSpottingLine(line: string, header: string): Parsed<TypedHit | null> {
  const timecodes = line.match(SEPARATED_TIMECODE) ?? line.match(PACKED_TIMECODE);
  if (!timecodes) {
    const broken = BROKEN_TIMECODE.exec(line.replace(DATE, ''));
    return accept(broken && { timecode: broken[0], name: '' });
  }
  const [timecode] = timecodes;
  if (timecodes.some((each) => each !== timecode)) {
    return refuse('It has more than one timecode. Leave only the hit’s.');
  }
  if (FIVE_WITH_SEMICOLONS.test(line) && !/[:.]/.test(timecode)) {
    return refuse('Its timecode runs into another number. Write the timecode with colons.');
  }
  return accept({ timecode, name: nameIn(line.split(timecode).join(GAP), header) });
}

/**
 * The cell that the header calls a name or, failing that, every cell of words. Figures beside words
 * are row numbers, reels or bars.
 */
function nameIn(line: string, header: string): string {
  const [, before, after] = DELIMITER_BESIDE_GAP.exec(line) ?? [];
  const delimiter = line.includes('\t') ? '\t' : (before ?? after);
  const cellsOf = (text: string): string[] => (delimiter ? splitCells(text, delimiter) : [text]);
  const cells = cellsOf(line.replace(LIST_MARK, ''));
  const titles = cellsOf(header.toLowerCase());

  const texts = cells.flatMap((cell) => cell.split(GAP_AND_MARKS)).filter((text) => text.trim());
  const words = texts.filter((text) => !FIGURE.test(text.trim()));
  const titled = NAME_TITLES.map((title) => cells[titles.indexOf(title)]);
  const fitsHeader = cells.length <= titles.length;
  const name = fitsHeader ? titled.find((cell) => words.includes(cell)) : undefined;
  return name ?? (words.length > 0 ? words : texts).join(', ');
}

/** A comma or semicolon with a space after it belongs to a sentence. */
function splitCells(line: string, delimiter: string): string[] {
  const quoted = ` *"([^"]|"")*" *(?=[${delimiter}]|$)`;
  const plain = `([,;] (?!")|[^${delimiter}])*`;
  const cells = (delimiter + line).match(new RegExp(`[${delimiter}](${quoted}|${plain})`, 'g'));
  return (cells ?? []).map((cell) => unescaped(cell.slice(1).trim()));
}

/** Without a spreadsheet's quotes, or the apostrophe that kept it from being a formula. */
function unescaped(cell: string): string {
  const quoted = /^"((?:[^"]|"")*)"$/.exec(cell);
  return (quoted?.[1].replace(/""/g, '"') ?? cell).replace(/^'(?=[=+\-@])/, '');
}
