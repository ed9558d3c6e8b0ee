import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { showConfirmation } from '@/src/components/ui/Toasts';
import { ratioInputs, withRecent } from '@/src/data/modules/ratio';
import { entryBetween, type Entry } from '@/src/theory/parse/keypad';
import { evaluateExpression } from '@/src/theory/parse/ratio';
import { useInputs } from '../useInputs';

interface Trouble {
  message: string;
  unfinished?: boolean;
}

interface Draft extends Entry {
  trouble: Trouble | null;
  /** The saved expression once this was typed: the text itself, or the last good one. */
  saved: string;
}

export interface RatioEntry extends Entry {
  /** Why the text has no result. */
  trouble: Trouble | null;
  /** From a keyboard or a paste, which move the cursor themselves. */
  type(text: string): void;
  select(selection: Entry['selection']): void;
  /** From the keypad. */
  edit(next: Entry): void;
  /** Starts over with other text. What was there goes to Recent. */
  replace(text: string): void;
  /** Keeps the expression in Recent. */
  submit(): void;
}

function draftOf(expression: string): Draft {
  return { ...entryBetween(expression), trouble: null, saved: expression };
}

/** The expression as it is being typed. Only one that has a result is saved. */
export function useRatioEntry(): RatioEntry {
  const [{ expression, recent }, change] = useInputs(ratioInputs);
  const [draft, setDraft] = useState(draftOf(expression));
  const params = useLocalSearchParams();
  // A link replaces the typed text, whether it brings another expression or the saved one again.
  const isLinkedAgain = params.expression === expression && draft.text !== expression;
  if (draft.saved !== expression || isLinkedAgain) setDraft(draftOf(expression));
  const { text, selection, trouble } = draft;

  function amend(amendment: Partial<Draft>): void {
    setDraft((latest) => ({ ...latest, ...amendment }));
  }

  function type(typed: string): void {
    const evaluation = evaluateExpression(typed);
    if (evaluation.ok) {
      amend({ text: typed, trouble: null, saved: typed });
      change({ expression: typed });
    } else {
      amend({ text: typed, trouble: evaluation });
    }
  }

  function select(next: Entry['selection']): void {
    amend({ selection: next });
  }

  function edit(next: Entry): void {
    type(next.text);
    select(next.selection);
  }

  function remember(): void {
    change({ recent: withRecent(recent, text) });
  }

  function replace(next: string): void {
    if (!trouble && next !== text && !recent.includes(text.trim())) remember();
    edit(entryBetween(next));
  }

  function submit(): void {
    if (trouble) {
      amend({ trouble: { message: trouble.message } });
    } else {
      remember();
      showConfirmation('Kept in Recent');
    }
  }

  return { text, selection, trouble, type, select, edit, replace, submit };
}
