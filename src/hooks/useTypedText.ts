import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/src/context/services';
import type { Write } from '@/src/services/storage/store';
import { recordWrites, undoWrites } from '@/src/services/storage/undo';
import type { Parsed } from '@/src/theory/parse/parsed';

interface Options<T> {
  value: T;
  /** What the box shows while nobody is typing in it. */
  restingText: string;
  parse(text: string, valueBeforeTyping: T): Parsed<T>;
  onChange(value: T): void;
}

interface Draft<T> {
  text: string;
  message: string | null;
  valueBeforeTyping: T;
  valueAfterTyping: T;
  /** All that the typing has saved so far. */
  writes: Write[];
}

export interface TypedText<T = unknown> {
  text: string;
  message: string | null;
  type(text: string): void;
  /** Ends the typing, and returns the value that then stands. */
  finish(): T;
}

/** Keeps typed text as it is, and passes on each valid value. */
export function useTypedText<T>({ value, restingText, parse, onChange }: Options<T>): TypedText<T> {
  const { store } = useServices();
  const navigation = useNavigation();
  const [lastDraft, setDraft] = useState<Draft<T> | null>(null);
  // Once another control has changed the value, the typed text no longer stands for it.
  const draft = lastDraft?.valueAfterTyping === value ? lastDraft : null;

  function type(text: string): void {
    const valueBeforeTyping = draft ? draft.valueBeforeTyping : value;
    const parsed = parse(text, valueBeforeTyping);
    const writes = parsed.ok ? recordWrites(store, () => onChange(parsed.value)) : [];
    setDraft({
      text,
      message: parsed.ok ? null : parsed.message,
      valueBeforeTyping,
      valueAfterTyping: parsed.ok ? parsed.value : value,
      writes: draft ? [...draft.writes, ...writes] : writes,
    });
  }

  /** A refused 401 leaves behind neither the 40 that it passed through, nor what followed from 40. */
  function finish(): T {
    setDraft(null);
    if (!draft?.message) return value;
    const isUndone = undoWrites(store, draft.writes);
    // What another control saved meanwhile has to stay, so then only this value goes back.
    if (!isUndone && draft.valueBeforeTyping !== value) onChange(draft.valueBeforeTyping);
    return draft.valueBeforeTyping;
  }

  const finishOnLeaving = useEffectEvent(finish);
  useEffect(() => navigation.addListener('beforeRemove', () => finishOnLeaving()), [navigation]);

  // A box that is swapped for another gets no blur.
  const undoIfRefused = useEffectEvent(() => {
    if (draft?.message) undoWrites(store, draft.writes);
  });
  useEffect(() => () => undoIfRefused(), []);

  return { text: draft?.text ?? restingText, message: draft?.message ?? null, type, finish };
}
