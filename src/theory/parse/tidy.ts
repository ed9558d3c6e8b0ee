const INVISIBLE_MARKS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFEFF]|[\uFE00-\uFE0F]/g;
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]/g;
const FRACTION_GLYPHS = /[¼-¾⅐-⅞]/g;
const FRACTION_SLASHES = /[\u2044\u2215]/g;
const SINGLE_QUOTES = /[‘’′ʼ´`]/g;
const DOUBLE_QUOTES = /[“”„″]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Spaces, control characters, and the half of an emoji that a cut can leave. */
const BLANKS = /[\s\0-\x1f\uD800-\uDFFF]+/gu;

/**
 * Turns what keyboards and pasting produce into the plain characters that the parsers read.
 * Normalizing the whole text would be wrong: it turns 3² into 32.
 *
 * @example tidy(' −186⅔ ') // '-186 2/3'
 */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(FULL_WIDTH_FORMS, (glyph) => glyph.normalize('NFKC'))
    .replace(FRACTION_GLYPHS, (glyph) => ` ${glyph.normalize('NFKC')}`)
    .replace(FRACTION_SLASHES, '/')
    .replace(DASHES, '-')
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Apart from its spacing, a name stays as it was typed. */
export function tidyName(text: string): string {
  return text.replace(BLANKS, ' ').trim();
}
