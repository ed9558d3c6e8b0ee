/** Stands where a timecode was, so that a semicolon in it does not part a column. */
export const GAP = '\uFFFC';
/** With whatever sets it off from the name. A dash needs a space beside it: -3 dB is a name. */
const GAP_AND_MARKS = /(?: [-–—]|[\s,;:|，([@])*"?\uFFFC"?(?:[-–—] |[\s,;:|，)\]])*/;
const DELIMITER_BESIDE_GAP = /([,;|]) *"?\uFFFC|\uFFFC"? *([,;|])/;

const LIST_MARK = /^ *([-–*•]|\d+[.)]) /;
const FIGURE = /^[-+−]?[\d.,]+$/;

// Each list has the likeliest title first. An edit list's source times are not the picture's.
const NAME_TITLES = [/^((hit|marker) )?name$/, /^hit$/, /^event$/, /^action$/, /^description$/];
const TIMECODE_TITLES = [/^rec(ord)? in$/, /\bhit\b/, /^(tc|time ?code)$/, /\b(in|start)\b/];
/** Over figures, these titles count the rows. */
const COUNTING_TITLE = /^(hit|event)$/;
const OUT_TITLE = /\b(out|end)\b/;

interface Cell {
  text: string;
  /** In lower case. It is empty if the line's columns do not line up with the header's. */
  title: string;
}

/** The cells of a spotting list's line, which has a `GAP` for each timecode. */
export function rowOf(line: string, header: string): Cell[] {
  const [, before, after] = DELIMITER_BESIDE_GAP.exec(line) ?? [];
  const delimiter = line.includes('\t') ? '\t' : (before ?? after);
  const cellsOf = (text: string): string[] => (delimiter ? splitCells(text, delimiter) : [text]);
  const texts = cellsOf(line.replace(LIST_MARK, ''));
  const titles = cellsOf(header.toLowerCase());
  const fitsHeader = texts.length > 1 && texts.length <= titles.length;
  return texts.map((text, index) => ({ text, title: fitsHeader ? titles[index] : '' }));
}

function likeliestCell(cells: Cell[], titles: RegExp[]): Cell | undefined {
  return titles.flatMap((wanted) => cells.filter(({ title }) => wanted.test(title)))[0];
}

/** Which of the row's timecodes the header calls the hit's, counted from 0. */
export function titledTimecodeIndex(row: Cell[]): number | null {
  const timecodeCells = row.filter(({ text }) => text.includes(GAP));
  const cell = likeliestCell(timecodeCells, TIMECODE_TITLES);
  if (!cell) return null;
  const textsBefore = row.slice(0, row.indexOf(cell)).map(({ text }) => text);
  return textsBefore.join().split(GAP).length - 1;
}

/** Whether the header calls the row's first timecode an out time. */
export function startsWithOutTime(row: Cell[]): boolean {
  const first = row.find(({ text }) => text.includes(GAP));
  return OUT_TITLE.test(first?.title ?? '');
}

/**
 * The cell that the header calls a name or, failing that, every cell of words. Figures beside words
 * are row numbers, reels or bars.
 */
export function nameIn(row: Cell[]): string {
  const texts = row.flatMap(({ text }) => text.split(GAP_AND_MARKS)).filter((text) => text.trim());
  const words = texts.filter((text) => !FIGURE.test(text.trim()));
  if (words.length === 0) return figureAsName(row);
  const cellsOfWords = row.filter(({ text }) => words.includes(text));
  return likeliestCell(cellsOfWords, NAME_TITLES)?.text ?? words.join(', ');
}

/** In a row with no words, a figure is a name by its title or, without one, after the timecode. */
function figureAsName(row: Cell[]): string {
  if (row.some(({ title }) => title)) {
    const cells = row.filter(
      ({ text, title }) => !text.includes(GAP) && !COUNTING_TITLE.test(title),
    );
    return likeliestCell(cells, NAME_TITLES)?.text ?? '';
  }
  const texts = row.map(({ text }) => text).filter(Boolean);
  return texts.join(', ').split(GAP_AND_MARKS).at(-1) ?? '';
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
