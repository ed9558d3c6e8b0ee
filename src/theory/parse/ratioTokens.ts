import { SUPERSCRIPT_DIGITS } from '../pitch/ratioText';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

/** Room for the longest result to be pasted back in. */
const MAX_LENGTH = 10_000;
const MAX_TOKENS = 400;
const TOO_LONG = 'That expression is too long.';

const OTHER_SPELLINGS: [RegExp, string][] = [
  [/\*\*|[ˆ↑]/g, '^'],
  [/[*xX·⋅∙•∗✕]/g, '×'],
  [/[:∶]/g, '/'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/=$/, ''],
];

const SUPERSCRIPT = /(⁻?)([⁰¹²³⁴-⁹]+)/g;
const TOKEN = /[\d.,]+|\S/gu;
const KNOWN_TOKEN = /^[\d.,×÷/^()+-]/;

function withCarets(text: string): string {
  return text.replace(SUPERSCRIPT, (_, minus: string, digits: string) => {
    const power = [...digits].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join('');
    return `^${minus && '-'}${power} `;
  });
}

/** Numbers and signs, each in one spelling. @example ratioTokens('3²:8') // 3 ^ 2 / 8 */
export function ratioTokens(text: string): Parsed<string[]> {
  if (text.length > MAX_LENGTH) return refuse(TOO_LONG);

  const plain = OTHER_SPELLINGS.reduce(
    (respelled, [spelling, sign]) => respelled.replace(spelling, sign),
    withCarets(tidy(text)),
  );
  const tokens: string[] = plain.match(TOKEN) ?? [];
  if (tokens.length > MAX_TOKENS) return refuse(TOO_LONG);

  const stranger = tokens.find((token) => !KNOWN_TOKEN.test(token));
  return stranger ? refuse(`Can’t read “${stranger}”. Use numbers, ×, ÷ and ^.`) : accept(tokens);
}
