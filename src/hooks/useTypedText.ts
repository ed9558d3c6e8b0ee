import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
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
}

export interface TypedText {
  text: string;
  message: string | null;
  type(text: string): void;
  finish(): void;
}

/** Keeps typed text as it is, and passes on each valid value. */
export function useTypedText<T>({ value, restingText, parse, onChange }: Options<T>): TypedText {
  const navigation = useNavigation();
  const [lastDraft, setDraft] = useState<Draft<T> | null>(null);
  // Once another control has changed the value, the typed text no longer stands for it.
  const draft = lastDraft?.valueAfterTyping === value ? lastDraft : null;

  function type(text: string): void {
    const valueBeforeTyping = draft ? draft.valueBeforeTyping : value;
    const parsed = parse(text, valueBeforeTyping);
    setDraft({
      text,
      message: parsed.ok ? null : parsed.message,
      valueBeforeTyping,
      valueAfterTyping: parsed.ok ? parsed.value : value,
    });
    if (parsed.ok) onChange(parsed.value);
  }

  /** A refused entry changes nothing: 401 must not leave behind the 40 that it passed through. */
  function finish(): void {
    if (draft?.message && draft.valueBeforeTyping !== value) onChange(draft.valueBeforeTyping);
    setDraft(null);
  }

  const finishOnLeaving = useEffectEvent(finish);
  useEffect(() => navigation.addListener('beforeRemove', () => finishOnLeaving()), [navigation]);

  return { text: draft?.text ?? restingText, message: draft?.message ?? null, type, finish };
}
