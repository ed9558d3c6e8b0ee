import { useSyncExternalStore } from 'react';
import { createEmitter } from '@/src/services/emitter';

const commits = new Set<() => void>();
const changed = createEmitter();

/** Lists a draft as open, until the function that this returns is called. */
export function listOpenDraft(commit: () => void): () => void {
  commits.add(commit);
  changed.emit();
  return () => {
    commits.delete(commit);
    changed.emit();
  };
}

/** Ends any typing, as an action must before it uses or changes the inputs. */
export function commitDrafts(): void {
  commits.forEach((commit) => commit());
}

export function isTyping(): boolean {
  return commits.size > 0;
}

export function useIsTyping(): boolean {
  return useSyncExternalStore(changed.subscribe, isTyping);
}
