const SIXTH_TONE_CENTS = 100 / 3;

/** The words that `spelledName` gives a sign, and the sharp or flat and the cents that it adds. */
const SIGNS = [
  { words: /[ -]three[ -]quarters?[ -]sharp/i, accidental: '#', cents: 50 },
  { words: /[ -]three[ -]quarters?[ -]flat/i, accidental: 'b', cents: -50 },
  { words: /[ -]quarter[ -]sharp/i, accidental: '', cents: 50 },
  { words: /[ -]quarter[ -]flat/i, accidental: '', cents: -50 },
  { words: / up 1 sixth tone/i, accidental: '', cents: SIXTH_TONE_CENTS },
  { words: / down 1 sixth tone/i, accidental: '', cents: -SIXTH_TONE_CENTS },
  { words: / up 1 eighth tone/i, accidental: '', cents: 25 },
  { words: / down 1 eighth tone/i, accidental: '', cents: -25 },
];
/** A name with commas ends with the same pitch in cents: D4 down 1 syntonic comma (D4 -13.7). */
const RESTATED = / (?:up|down) \d[^()]*\(([a-g]\S*) ([+-]?\d{1,3}(?:\.\d+)?)¢?\)$/i;

/** @example splitMicrotone('E quarter-flat 5 +1.3') // { rest: 'E 5 +1.3', cents: -50 } */
export function splitMicrotone(text: string): { rest: string; cents: number } {
  const sign = SIGNS.find(({ words }) => words.test(text));
  if (sign) return { rest: text.replace(sign.words, sign.accidental), cents: sign.cents };
  const [, name = text, cents = '0'] = RESTATED.exec(text) ?? [];
  return { rest: name, cents: Number(cents) };
}
