import { isNumber } from './ratioReader';
import { ratioTokens } from './ratioTokens';

/** An expression being typed. A selection that starts where it ends is the cursor. */
export interface Entry {
  text: string;
  selection: { start: number; end: number };
}

export function entryBetween(before: string, after = ''): Entry {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}

function around({ text, selection }: Entry): [before: string, after: string] {
  return [text.slice(0, selection.start), text.slice(selection.end)];
}

function typeSign(entry: Entry, sign: string): Entry {
  const [before, after] = around(entry);
  return sign === '×' || sign === '÷'
    ? entryBetween(`${before.trimEnd()} ${sign} `, after.trimStart())
    : entryBetween(before + sign, after);
}

/** As on a calculator, a number typed after = starts a new sum, and an operator goes on with the old. */
export function afterEquals(sum: string, typed: Entry): Entry {
  const added = typed.text.startsWith(sum) ? typed.text.slice(sum.length) : '';
  return /^[\d(]/.test(added) ? entryBetween(added) : typed;
}

function tokensIn(text: string): string[] {
  const tokens = ratioTokens(text);
  return tokens.ok ? tokens.value : [];
}

/** In brackets, so that a power raises all of it, and multiplied by whatever it stands next to. */
export function typeRatio(entry: Entry, ratio: string): Entry {
  const [before, after] = around(entry);
  const previous = tokensIn(before).pop() ?? '';
  const [next = ''] = tokensIn(after);
  const lead = isNumber(previous) || previous === ')' ? `${before.trimEnd()} × ` : before;
  const tail = isNumber(next) || next === '(' ? ` × ${after.trimStart()}` : after;
  return entryBetween(`${lead}(${ratio})`, tail);
}

/** Deletes the selection, or else the sign before the cursor with the spaces around it. */
function deleteBackward(entry: Entry): Entry {
  const [before, after] = around(entry);
  if (entry.selection.end > entry.selection.start) return entryBetween(before, after);
  const shortened = [...before.trimEnd()].slice(0, -1).join('');
  // Only × and ÷ keep the space after them.
  return entryBetween(shortened.replace(/([^×÷]) $/, '$1'), after);
}

/** Any key but =. */
export function pressKey(entry: Entry, sign: string): Entry {
  if (sign === 'AC') return entryBetween('');
  return sign === '⌫' ? deleteBackward(entry) : typeSign(entry, sign);
}
