import { useState } from 'react';
import { accept, type Parsed } from '@/src/theory/parse/parsed';
import { useCloseSheet } from './useCloseSheet';
import { useDraft } from './useDraft';

interface Options<T, Typed> {
  initial: Typed;
  parse(typed: Typed): Parsed<T>;
  onCommit(value: T): void;
}

export interface SheetForm<T, Typed> {
  typed: Typed;
  parsed: Parsed<T>;
  /** Why what was typed is refused. A form that is still untouched has no problem. */
  problem: string | null;
  type(typed: Typed): void;
  /** Closes the sheet without committing. */
  cancel(): void;
}

/** A sheet's draft. Unlike `useDraft`, it goes on showing what was typed after a commit. */
export function useSheetForm<T, Typed>({
  initial,
  parse,
  onCommit,
}: Options<T, Typed>): SheetForm<T, Typed> {
  const close = useCloseSheet();
  const [kept, setKept] = useState<Typed | null>(null);
  const draft = useDraft<Typed, Typed>({
    value: initial,
    parse: accept,
    onCommit(last) {
      const final = parse(last);
      if (final.ok) onCommit(final.value);
    },
  });
  const typed = kept ?? initial;
  const parsed = parse(typed);

  return {
    typed,
    parsed,
    problem: kept === null || parsed.ok ? null : parsed.message,
    type(next) {
      setKept(next);
      draft.type(next);
    },
    cancel() {
      draft.drop();
      close();
    },
  };
}
