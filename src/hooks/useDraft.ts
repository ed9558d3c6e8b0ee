import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Parsed } from '@/src/theory/parse/parsed';
import { listOpenDraft } from './openDrafts';

interface Options<T, Typed> {
  /** The committed value. */
  value: T;
  parse(typed: Typed): Parsed<T>;
  onCommit(value: T, typed: Typed): void;
}

/** `Typed` is a box's text, or the texts of several boxes that spell one value. */
export interface Draft<T, Typed = string> {
  /** Null while nobody is typing. */
  typed: Typed | null;
  /** For a preview: what was typed if that is valid, and otherwise the committed value. */
  value: T;
  /** Why the draft is refused. */
  message: string | null;
  type(typed: Typed): void;
  /** Ends the typing: commits a valid draft, or drops a refused one. Returns what then stands. */
  commit(): T;
  /** For Return: as `commit`, but a refused draft stays to be mended. Returns whether it ended. */
  submit(): boolean;
  drop(): void;
}

/** Holds what is typed until it is committed. Leaving the screen or the app commits it too. */
export function useDraft<T, Typed = string>({
  value,
  parse,
  onCommit,
}: Options<T, Typed>): Draft<T, Typed> {
  const navigation = useNavigation();
  const [typed, setTyped] = useState<Typed | null>(null);
  // A last keystroke, Return and the blur after it can all arrive before the next render.
  const latest = useRef<Typed | null>(null);
  const parsed = typed === null ? null : parse(typed);
  const isOpen = typed !== null;

  function type(next: Typed | null): void {
    latest.current = next;
    setTyped(next);
  }

  function commit(): T {
    const last = latest.current;
    if (last === null) return value;
    const final = parse(last);
    type(null);
    if (!final.ok) return value;
    onCommit(final.value, last);
    return final.value;
  }

  function submit(): boolean {
    if (latest.current !== null && !parse(latest.current).ok) return false;
    commit();
    return true;
  }

  const leave = useEffectEvent(commit);
  // Unlike `commit`, this keeps half-typed text through a look at the score in another app.
  const leaveApp = useEffectEvent(submit);
  useEffect(() => {
    if (!isOpen) return;
    const unlist = listOpenDraft(() => leave());
    const stopWatchingScreen = navigation.addListener('blur', () => leave());
    const appState = AppState.addEventListener('change', () => leaveApp());
    return () => {
      unlist();
      stopWatchingScreen();
      appState.remove();
      leave();
    };
  }, [isOpen, navigation]);

  return {
    typed,
    value: parsed?.ok ? parsed.value : value,
    message: parsed?.ok === false ? parsed.message : null,
    type,
    commit,
    submit,
    drop: () => type(null),
  };
}
