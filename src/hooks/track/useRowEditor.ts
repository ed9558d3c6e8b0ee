import { useState } from 'react';
import { checkClickTrack } from '@/src/theory/parse/clickTrack';
import type { Parsed } from '@/src/theory/parse/parsed';
import { parseRowForm, rowForm, type RowForm } from '@/src/theory/parse/rowForm';
import type { ClickTrack } from '@/src/theory/time/track/clickTrack';
import {
  duplicateRow,
  removeRow,
  replaceRow,
  swapWithNextRow,
} from '@/src/theory/time/track/edits';
import { barsOfRow, timeClickTrack, type TimedTrack } from '@/src/theory/time/track/timing';
import { useCloseSheet } from '../useCloseSheet';
import { useDraft } from '../useDraft';
import { useTrack } from './useTrack';

interface RowEditor {
  /** Where the row is now. */
  index: number;
  isNew: boolean;
  form: RowForm;
  /** The track as the form would leave it or, while that is refused, as it stands. */
  preview: TimedTrack;
  /** Why the form is refused. */
  problem: string | null;
  /** Why the form, or else the last action, is refused. */
  message: string | null;
  change(change: Partial<RowForm>): void;
  /** Commits the form, unless it is refused. Returns whether it did. */
  submit(): boolean;
  move(direction: 1 | -1): void;
  /** Each of these four closes the sheet, unless it is refused. */
  finish(): void;
  cancel(): void;
  duplicate(): void;
  remove(): void;
}

/** Edits one row of the track as a draft. An index just past the last row makes a new one. */
export function useRowEditor(openedIndex: number): RowEditor {
  const close = useCloseSheet();
  const { track, setRows } = useTrack();
  const [isNew] = useState(openedIndex === track.rows.length);
  // A copy of its own, so that the sheet still shows its row while it slides away after Remove.
  const [{ rows, index }, setShown] = useState(() => ({
    rows: isNew
      ? [...track.rows, { meter: track.rows[openedIndex - 1].meter, barCount: 1 }]
      : track.rows,
    index: openedIndex,
  }));
  const [actionMessage, setActionMessage] = useState<string | null>(null);

  function parse(typed: RowForm): Parsed<ClickTrack> {
    const row = parseRowForm(typed);
    return row.ok ? checkClickTrack(replaceRow(rows, index, row.value)) : row;
  }

  const draft = useDraft({ value: rows, parse, onCommit: (edited) => keep(edited) });
  const preview = timeClickTrack(draft.value);
  const form = draft.typed ?? rowForm(rows[index], barsOfRow(preview, index)[0]);

  function keep(edited: ClickTrack, editedIndex = index): void {
    setShown({ rows: edited, index: editedIndex });
    setRows(edited);
  }

  /** Commits rows that are made from the draft, in its place, as one step of Undo. */
  function commit(edited: ClickTrack, editedIndex?: number): boolean {
    const checked = checkClickTrack(edited);
    setActionMessage(checked.ok ? null : checked.message);
    if (!checked.ok || draft.message !== null) return false;
    draft.drop();
    keep(edited, editedIndex);
    return true;
  }

  function submit(): boolean {
    return draft.typed === null ? commit(rows) : draft.submit();
  }

  return {
    index,
    isNew,
    form,
    preview,
    problem: draft.message,
    message: draft.message ?? actionMessage,
    change(change) {
      setActionMessage(null);
      draft.type({ ...form, ...change });
    },
    submit,
    move(direction) {
      commit(swapWithNextRow(draft.value, Math.min(index, index + direction)), index + direction);
    },
    finish() {
      if (submit()) close();
    },
    cancel() {
      draft.drop();
      close();
    },
    duplicate() {
      if (commit(duplicateRow(draft.value, index))) close();
    },
    remove() {
      const checked = checkClickTrack(removeRow(rows, index));
      draft.drop();
      if (!checked.ok) return setActionMessage(checked.message);
      setRows(checked.value);
      close();
    },
  };
}
