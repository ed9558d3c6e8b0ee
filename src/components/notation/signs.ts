import { accidentalName } from '@/src/theory/pitch/accidental';
import { MAX_ALTERATION, type Comma, type SpelledPitch } from '@/src/theory/pitch/spelledPitch';

/** A glyph of Bravura, and how far its ink reaches from its origin, in staff spaces. */
type Glyph = [code: number, left: number, right: number, below: number, above: number];

/** All that stands before a notehead, measured in staff spaces. */
export interface Signs {
  /** Each `x` is from the left edge of the ink. */
  glyphs: { glyph: string; x: number }[];
  width: number;
  below: number;
  above: number;
}

const ACCIDENTALS: Record<string, Glyph> = {
  'flat-flat': [0xe264, 0, 1.64, 0.7, 1.75],
  'flat-flat-up': [0xe278, 0, 1.64, 0.7, 2.49],
  'three-quarters-flat': [0xe281, 0, 1.86, 0.7, 1.76],
  'flat-down': [0xe271, 0.16, 1, 1.67, 1.77],
  flat: [0xe260, 0, 0.9, 0.7, 1.76],
  'flat-up': [0xe270, 0.17, 0.99, 0.71, 2.32],
  'quarter-flat': [0xe280, 0, 0.91, 0.7, 1.76],
  'natural-down': [0xe273, 0, 1, 2.17, 1.34],
  natural: [0xe261, 0, 0.67, 1.34, 1.36],
  'natural-up': [0xe272, 0.1, 0.85, 1.36, 2.19],
  'quarter-sharp': [0xe282, 0, 0.72, 1.41, 1.23],
  'sharp-down': [0xe275, 0.11, 1, 2.14, 1.4],
  sharp: [0xe262, 0, 1, 1.39, 1.4],
  'sharp-up': [0xe274, 0, 1.1, 1.39, 2.12],
  'three-quarters-sharp': [0xe283, 0, 1.27, 1.39, 1.48],
  'double-sharp-down': [0xe277, 0.19, 0.99, 1.46, 0.49],
  'double-sharp': [0xe263, 0, 0.99, 0.5, 0.51],
};

/** From the double flat to the double sharp, with one syntonic arrow. */
const SYNTONIC: Record<'down' | 'up', Glyph>[] = [
  { down: [0xe2c0, 0, 1.67, 1.41, 1.75], up: [0xe2c5, 0.28, 1.67, 0.73, 2.14] },
  { down: [0xe2c1, 0.28, 0.9, 1.41, 1.75], up: [0xe2c6, 0.28, 0.9, 0.73, 2.14] },
  { down: [0xe2c2, 0, 0.95, 1.68, 1.37], up: [0xe2c7, 0.28, 0.68, 1.33, 1.7] },
  { down: [0xe2c3, 0, 1.07, 2.06, 1.4], up: [0xe2c8, 0.08, 1, 1.39, 2.04] },
  { down: [0xe2c4, 0, 0.98, 1.29, 0.51], up: [0xe2c9, 0, 0.98, 0.5, 1.32] },
];
const CODES_PER_ARROW = 10;
const SPACES_PER_ARROW = 0.44;

/** By prime. Bravura 1.392 has the two for 23 swapped, so these go by shape and not by name. */
const COMMAS: Record<number, Record<'down' | 'up', Glyph>> = {
  7: { down: [0xe2de, 0, 0.68, 0.38, 1.74], up: [0xe2df, 0, 0.69, 1.68, 0.43] },
  11: { down: [0xe2e2, 0, 0.9, 0.73, 1.75], up: [0xe2e3, 0, 1.08, 1.31, 1.37] },
  13: { down: [0xe2e4, 0, 0.86, 0.69, 1.74], up: [0xe2e5, 0, 1.08, 1.3, 1.52] },
  17: { down: [0xe2e6, 0, 0.79, 0.7, 0.68], up: [0xe2e7, 0, 0.79, 0.7, 0.68] },
  19: { down: [0xe2e8, 0, 0.79, 0.39, 0.37], up: [0xe2e9, 0, 0.79, 0.39, 0.37] },
  23: { down: [0xe2eb, 0, 0.99, 1.18, 0.5], up: [0xe2ea, 0, 0.99, 0.5, 1.18] },
  29: { down: [0xee50, 0, 1.42, 1.32, 1.02], up: [0xee51, 0, 1.42, 0, 2.5] },
  31: { down: [0xe2ec, 0, 1.16, 1.75, 1.62], up: [0xe2ed, 0, 1.18, 1.24, 2.43] },
};
const TWO_SEPTIMAL: Record<'down' | 'up', Glyph> = {
  down: [0xe2e0, 0, 0.68, 1.17, 1.6],
  up: [0xe2e1, 0, 0.68, 1.58, 1.19],
};
const SPACES_BETWEEN_GLYPHS = 0.12;

function syntonicGlyph(alteration: number, count: number): Glyph {
  const { down, up } = SYNTONIC[alteration + MAX_ALTERATION];
  const [code, left, right, below, above] = count < 0 ? down : up;
  const moreArrows = Math.abs(count) - 1;
  const growth = moreArrows * SPACES_PER_ARROW;
  return count < 0
    ? [code + moreArrows * CODES_PER_ARROW, left, right, below + growth, above]
    : [code + moreArrows * CODES_PER_ARROW, left, right, below, above + growth];
}

function commaGlyphs({ prime, count }: Comma): Glyph[] {
  const way = count < 0 ? 'down' : 'up';
  const isPaired = prime === 7 && Math.abs(count) >= 2;
  const singles = new Array<Glyph>(Math.abs(count) - (isPaired ? 2 : 0)).fill(COMMAS[prime][way]);
  return isPaired ? [...singles, TWO_SEPTIMAL[way]] : singles;
}

function glyphsOf(pitch: SpelledPitch): Glyph[] {
  const { alteration, microtone } = pitch;
  const accidental = ACCIDENTALS[accidentalName(pitch)];
  if (microtone?.kind !== 'just') return [accidental];

  const syntonic = microtone.commas.find(({ prime }) => prime === 5);
  const higher = microtone.commas.filter(({ prime }) => prime > 5).flatMap(commaGlyphs);
  if (syntonic) return [...higher, syntonicGlyph(alteration, syntonic.count)];
  return alteration === 0 && higher.length > 0 ? higher : [...higher, accidental];
}

/** A pitch with no other sign gets a natural. */
export function signsOf(pitch: SpelledPitch): Signs {
  const signs: Signs = { glyphs: [], width: -SPACES_BETWEEN_GLYPHS, below: 0, above: 0 };
  for (const [code, left, right, below, above] of glyphsOf(pitch)) {
    const x = signs.width + SPACES_BETWEEN_GLYPHS + left;
    signs.glyphs.push({ glyph: String.fromCharCode(code), x });
    signs.width = x + right;
    signs.below = Math.max(signs.below, below);
    signs.above = Math.max(signs.above, above);
  }
  return signs;
}
