import { useState } from 'react';
import { parseExpression, ratioInputs, withRecent } from '@/src/data/modules/ratio';
import { showConfirmation, showError } from '@/src/services/toasts';
import { afterEquals, entryBetween, type Entry } from '@/src/theory/parse/keypad';
import { evaluateExpression } from '@/src/theory/parse/ratio';
import { useDraft } from '../useDraft';
import { useInputs } from '../useInputs';

export interface RatioEntry extends Entry {
  /** Whose result to show: the text if it has one, and otherwise the last text that had one. */
  expression: string;
  /** Why the text has no result. */
  trouble: { message: string; unfinished?: boolean } | null;
  edit(update: (entry: Entry) => Entry): void;
  select(selection: Entry['selection']): void;
  /** Commits another expression. */
  load(expression: string): void;
  /** For = and Return: commits the text, and keeps it in Recent. */
  submit(text: string): void;
}

interface HeldEntry extends Entry {
  isAfterEquals?: boolean;
}

/** The expression as it is being typed, with its cursor. */
export function useRatioEntry(): RatioEntry {
  const [{ expression }, change] = useInputs(ratioInputs);
  const [entry, setEntry] = useState<HeldEntry>(entryBetween(expression));
  const evaluation = evaluateExpression(entry.text);
  const load = (next: string): void => change({ expression: next });
  // The text is held with its cursor, so the draft only holds that someone is typing.
  const { type: markTyping, ...draft } = useDraft<string, true>({
    value: expression,
    parse: () => parseExpression(entry.text),
    onCommit: load,
  });

  // Text that was not typed here, as after Undo or a link, starts with the cursor at its end.
  if (!draft.typed && entry.text !== expression) setEntry(entryBetween(expression));

  // Otherwise each operator, until its number follows, would flash the committed result.
  const [lastReadable, setLastReadable] = useState(expression);
  if (evaluation.ok && lastReadable !== draft.value) setLastReadable(draft.value);

  function edit(update: (entry: Entry) => Entry): void {
    markTyping(true);
    setEntry((last) => (last.isAfterEquals ? afterEquals(last.text, update(last)) : update(last)));
  }

  function submit(text: string): void {
    const typed = parseExpression(text);
    if (!typed.ok) return showError(typed.message);
    draft.drop();
    change(({ recent }) => ({ expression: typed.value, recent: withRecent(recent, typed.value) }));
    setEntry({ ...entryBetween(typed.value), isAfterEquals: true });
    showConfirmation('Kept in Recent');
  }

  return {
    text: entry.text,
    selection: entry.selection,
    expression: lastReadable,
    trouble: evaluation.ok ? null : evaluation,
    edit,
    select: (selection) => setEntry((last) => ({ ...last, selection })),
    load,
    submit,
  };
}
