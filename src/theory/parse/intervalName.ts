import { JUST_INTERVALS, NATURALS } from '../pitch/namedIntervals';
import type { Span } from '../pitch/transpose';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

/** A just interval's ratio, or a tempered one's size and its short name. */
type NamedInterval = { ratio: string } | { cents: number; short: string; span?: Span };

const ORDINALS = [
  'unison',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'octave',
  'ninth',
  'tenth',
  'eleventh',
  'twelfth',
  'thirteenth',
  'fourteenth',
  'fifteenth',
];

const SYNONYMS = new Map(
  Object.entries({
    maj: 'major',
    min: 'minor',
    m: 'minor',
    perf: 'perfect',
    p: 'perfect',
    aug: 'augmented',
    a: 'augmented',
    dim: 'diminished',
    d: 'diminished',
    pure: 'just',
    tt: 'tritone',
  }),
);

const STEP_NAMES = new Map(
  Object.entries({
    'quarter tone': { cents: 50, short: '¼ tone' },
    'semi tone': { cents: 100, short: 'm2' },
    'half tone': { cents: 100, short: 'm2' },
    tone: { cents: 200, short: 'M2' },
    'whole tone': { cents: 200, short: 'M2' },
    tritone: { cents: 600, short: 'TT' },
  }),
);

/** Semitones from the major scale's degree, where that degree is perfect and where it is major. */
const QUALITIES: { word: string; letter: string; perfect?: number; major?: number }[] = [
  { word: 'perfect', letter: 'P', perfect: 0 },
  { word: 'major', letter: 'M', major: 0 },
  { word: 'minor', letter: 'm', major: -1 },
  { word: 'augmented', letter: 'A', perfect: 1, major: 1 },
  { word: 'diminished', letter: 'd', perfect: -1, major: -2 },
];

const UNKNOWN = 'Unknown interval name. Try M3, minor sixth or just major third.';

/** One spelling for each name. @example 'M3', 'Maj. 3rd' and 'major third' all give 'major 3' */
function plainWords(name: string): string {
  const lowered = tidy(name)
    .replace(/\bM(?![a-zA-Z])/, 'major ')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th|ve)\b/, '$1')
    .replace(/\b(semi|half|whole|quarter|)(tone|step)\b/, '$1 tone');
  return (lowered.match(/[a-z]+|\d+|^-|[^ .-]/g) ?? [])
    .map((word) =>
      ORDINALS.includes(word) ? ORDINALS.indexOf(word) + 1 : (SYNONYMS.get(word) ?? word),
    )
    .join(' ');
}

let ratiosByName: Map<string, string> | undefined;

function justRatio(words: string): string | undefined {
  // "Just fifth" is as good as "just perfect fifth".
  const key = (plain: string): string => plain.replace('perfect ', '');
  ratiosByName ??= new Map(
    Object.entries(JUST_INTERVALS).flatMap(([ratio, names = []]) =>
      names.map((name) => [key(plainWords(name)), ratio] as const),
    ),
  );
  return ratiosByName.get(key(words));
}

/** @example 'minor 6', or '5' for a perfect fifth */
function parseQualityAndNumber(words: string): Parsed<NamedInterval> {
  const [, word = 'perfect', digits] = /^(?:([a-z]+) )?([1-9]|[12]\d)$/.exec(words) ?? [];
  const quality = QUALITIES.find((each) => each.word === word);
  if (!digits || !quality) return refuse(UNKNOWN);

  const steps = Number(digits) - 1;
  const natural = NATURALS[steps % NATURALS.length];
  const isPerfect = [0, 5, 7].includes(natural);
  const alteration = isPerfect ? quality.perfect : quality.major;
  if (alteration === undefined) {
    return refuse(
      `That interval can be ${isPerfect ? 'perfect' : 'major, minor'}, augmented or diminished.`,
    );
  }
  const semitones = 12 * Math.floor(steps / NATURALS.length) + natural + alteration;
  return accept({
    cents: 100 * semitones,
    short: quality.letter + digits,
    span: { steps, semitones },
  });
}

/** A name is tempered unless it says otherwise. Letter case matters only between m3 and M3. */
export function parseIntervalName(text: string): Parsed<NamedInterval> {
  const words = plainWords(text).replace(/^((equal|tempered|12 tet) )+/, '');
  const ratio = justRatio(words);
  if (ratio) return accept({ ratio });
  const step = STEP_NAMES.get(words);
  return step ? accept(step) : parseQualityAndNumber(words);
}
