/** For a slow parser, since the store and the screen each read the same text after an edit. */
export function keepingLast<Result>(parse: (text: string) => Result): (text: string) => Result {
  let last: { text: string; result: Result } | undefined;
  return (text) => {
    if (last?.text !== text) last = { text, result: parse(text) };
    return last.result;
  };
}
