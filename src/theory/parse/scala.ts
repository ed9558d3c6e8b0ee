import { centsDegree, MAX_DEGREES, type Degree, type Scale } from '../scale/scale';
import { checkDegree, MAX_SCALE_LENGTH, parseTerms, TOO_MANY_DEGREES } from './degrees';
import { accept, refuse, type Parsed } from './parsed';

// Any text may follow a value, unless it goes on as a number would: 701,955 is not the ratio 701/1.
const COUNT = /^\d+(?![\d./]|[,\\]\d)/;
const CENTS = /^[-+]?(?:\d+\.\d*|\.\d+)(?![\d.]|[,/eE][-+]?\d)/;
const RATIO = /^\+?0*([1-9]\d*)\s*\/\s*0*([1-9]\d*)(?!\d|[./^*]\d)/;
const WHOLE_NUMBER = /^\+?0*([1-9]\d*)(?![\d.]|[,:^*\\eE][-+]?\d|\s*(?:\/|¢|cents))/;

function parsePitchLine(line: string): Parsed<Degree> {
  const cents = CENTS.exec(line);
  if (cents) return checkDegree(centsDegree(Number(cents[0])));
  const terms = RATIO.exec(line) ?? WHOLE_NUMBER.exec(line);
  return terms
    ? parseTerms(terms[1], terms[2] ?? '1')
    : refuse('A pitch is a positive ratio such as 3/2, or cents with a point such as 701.955.');
}

/** The index of the next line that is neither blank nor a comment, or else the number of lines. */
function nextValueAfter(index: number, lines: string[]): number {
  let next = index + 1;
  while (next < lines.length && /^\s*(!|$)/.test(lines[next])) next += 1;
  return next;
}

function refuseLine(index: number, message: string): Parsed<never> {
  return refuse(`Line ${index + 1}: ${message}`);
}

/**
 * Reads a Scala .scl file: a description, a count and that many pitches, among comments that start
 * with "!". A pitch with a point is in cents, and any other is a ratio.
 */
export function parseScala(text: string): Parsed<Scale> {
  if (text.length > MAX_SCALE_LENGTH) return refuse('That file is over 1 MB.');
  const lines = text.replace('\uFEFF', '').replace(/\r\n?/g, '\n').trimEnd().split('\n');

  const descriptionIndex = lines.findIndex((line) => !line.startsWith('!'));
  let index = nextValueAfter(descriptionIndex, lines);
  const count = Number(COUNT.exec((lines[index] ?? '').trim())?.[0]);
  if (Number.isNaN(count)) return refuseLine(index, 'A Scala file has its number of pitches here.');
  if (count > MAX_DEGREES) return refuseLine(index, TOO_MANY_DEGREES);

  const degrees: Degree[] = [];
  while (degrees.length < count) {
    index = nextValueAfter(index, lines);
    if (index === lines.length) {
      return refuseLine(index, `The file ends with ${degrees.length} of its ${count} pitches.`);
    }
    const degree = parsePitchLine(lines[index].trim());
    if (!degree.ok) return refuseLine(index, degree.message);
    degrees.push(degree.value);
  }
  return accept({ description: lines[descriptionIndex].trim(), degrees });
}
