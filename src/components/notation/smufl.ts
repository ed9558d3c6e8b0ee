/** Bravura's code points, from the Standard Music Font Layout. Its em is four staff spaces. */
export const GLYPHS = {
  fermata: '\uE4C0',
  brace: '\uE000',
  trebleClef: '\uE050',
  bassClef: '\uE062',
  wholeNotehead: '\uE0A2',
  blackNotehead: '\uE0A4',
  dot: '\uE1E7',
  arrowLeft: '\uEC63',
  arrowRight: '\uEC64',
} as const;

export const SPACES_PER_EM = 4;

/** By how many octaves a note sounds above where it is written. */
export const OTTAVA_GLYPHS: Record<number, string> = {
  [-3]: '\uE51E',
  [-2]: '\uE51D',
  [-1]: '\uE51C',
  1: '\uE511',
  2: '\uE515',
  3: '\uE518',
};

const WHOLE_NOTE = 0xe1d2;
const HALF_NOTE = 0xe1d3;
const WHOLE_REST = 0xe4e3;
const WHOLE_REST_ON_LINE = 0xe4f4;
const TUPLET_ZERO = 0xe880;

/** From a whole note to a 1,024th, stem up. Each is followed in the font by its stem-down twin. */
export function noteGlyph(division: number): string {
  return String.fromCharCode(division === 1 ? WHOLE_NOTE : HALF_NOTE + 2 * Math.log2(division / 2));
}

/** Off a staff, whole and half rests need their line to be told apart. */
export function restGlyph(division: number): string {
  const first = division <= 2 ? WHOLE_REST_ON_LINE : WHOLE_REST;
  return String.fromCharCode(first + Math.log2(division));
}

/** @example tupletGlyphs('5:4') */
export function tupletGlyphs(text: string): string {
  // The colon follows the digits here as it does in ASCII.
  return text.replace(/[\d:]/g, (sign) =>
    String.fromCharCode(TUPLET_ZERO + sign.charCodeAt(0) - '0'.charCodeAt(0)),
  );
}
