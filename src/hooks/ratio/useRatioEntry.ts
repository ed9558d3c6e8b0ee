import { useState } from 'react';
import { parseExpression, ratioInputs, withRecent } from '@/src/data/modules/ratio';
import { showConfirmation, showError } from '@/src/services/toasts';
import { afterEquals, entryBetween, type Entry } from '@/src/theory/parse/keypad';
import { evaluateExpression } from '@/src/theory/parse/ratio';
import { useDraft } from '../useDraft';
import { useInputs } from '../useInputs';
import { useUndoStep } from '../useUndoStep';

export interface RatioEntry extends Entry {
  /** Whose result to show: the text if it has one, and otherwise the committed expression. */
  expression: string;
  /** Why the text has no result. */
  trouble: { message: string; unfinished?: boolean } | null;
  /** From a keyboard or a paste, which move the cursor themselves. */
  type(text: string): void;
  select(selection: Entry['selection']): void;
  /** From the keypad. */
  edit(next: Entry): void;
  /** Commits another expression. */
  load(expression: string): void;
  /** The = key: commits the text, and keeps it in Recent. */
  submit(): void;
}

interface Cursor extends Entry {
  isAfterEquals?: boolean;
}

/** The expression as it is being typed, with its cursor. */
export function useRatioEntry(): RatioEntry {
  const [{ expression, recent }, change] = useInputs(ratioInputs);
  const load = (next: string): void => change({ expression: next });
  const draft = useDraft({ value: expression, parse: parseExpression, onCommit: load });
  const undoStep = useUndoStep();
  const text = draft.typed ?? expression;
  const evaluation = evaluateExpression(text);

  const [cursor, setCursor] = useState<Cursor>(entryBetween(text));
  // Text that was not typed here, as after Undo or a link, starts with the cursor at its end.
  if (cursor.text !== text) setCursor(entryBetween(text));

  function edit(typed: Entry): void {
    const next = cursor.isAfterEquals ? afterEquals(text, typed) : typed;
    draft.type(next.text);
    setCursor(next);
  }

  function submit(): void {
    if (!evaluation.ok) return showError(evaluation.message);
    undoStep.start();
    undoStep.add(() => {
      const committed = draft.commit();
      change({ recent: withRecent(recent, committed) });
      setCursor({ ...entryBetween(committed), isAfterEquals: true });
    });
    showConfirmation('Kept in Recent');
  }

  return {
    text,
    selection: cursor.selection,
    expression: draft.value,
    trouble: evaluation.ok ? null : evaluation,
    type: (typed) => edit({ text: typed, selection: cursor.selection }),
    select: (selection) => setCursor((latest) => ({ ...latest, selection })),
    edit,
    load,
    submit,
  };
}
