import { pressKey, typeRatio } from '../keypad';

/** One bar marks the cursor, and two mark a selection. */
function entry(marked) {
  const [before, ...rest] = marked.split('|');
  const selected = rest.length === 2 ? rest[0] : '';
  const selection = { start: before.length, end: before.length + selected.length };
  return { text: before + rest.join(''), selection };
}

function marked({ text, selection }) {
  return `${text.slice(0, selection.start)}|${text.slice(selection.end)}`;
}

it.each([
  ['1', '|5/8', '1|5/8'],
  ['7', '|15|/8', '7|/8'],
  ['×', '3/2|', '3/2 × |'],
  ['÷', '3/2 | 5/4', '3/2 ÷ |5/4'],
])('types %s into %s to make %s', (sign, before, after) => {
  expect(marked(pressKey(entry(before), sign))).toBe(after);
});

it.each([
  ['|', '(5/4)|'],
  ['3/2|', '3/2 × (5/4)|'],
  ['2 ÷ |', '2 ÷ (5/4)|'],
  ['3/2 x |', '3/2 x (5/4)|'],
  ['[|', '[(5/4)|'],
  ['3²|', '3² × (5/4)|'],
  ['|3/2', '(5/4)| × 3/2'],
])('puts a whole ratio into %s to make %s', (before, after) => {
  expect(marked(typeRatio(entry(before), '5/4'))).toBe(after);
});

it.each([
  ['15|/8', '1|/8'],
  ['3/2 × |', '3/2|'],
  ['3/2 × 5|', '3/2 × |'],
  ['3|/2|', '3|'],
  ['3🎵|', '3|'],
  ['|3', '|3'],
])('deletes from %s to leave %s', (before, after) => {
  expect(marked(pressKey(entry(before), '⌫'))).toBe(after);
});
