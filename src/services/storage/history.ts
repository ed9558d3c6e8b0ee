import type { Slot } from '@/src/data/slot';

export type HistoryDirection = 'undo' | 'redo';

/** The values that each slot has had since the app opened. */
export interface History {
  /** Adds a step that leads back to `before`, and forgets what could be redone. */
  record<T>(slot: Slot<T>, before: T): void;
  /** The values that lie that way, the nearest last. */
  steps(slot: Slot<unknown>, direction: HistoryDirection): readonly unknown[];
  /** Trades `current` for the value one step away. With no such step, it stays. */
  go<T>(slot: Slot<T>, direction: HistoryDirection, current: T): T;
  /** Runs `change`. All that one `gesture` records without a break is one step. */
  during(gesture: symbol, change: () => void): void;
  clear(): void;
}

interface Steps extends Record<HistoryDirection, unknown[]> {
  /** The gesture that made the newest step, if one did. */
  gesture?: symbol;
}

const MAX_STEPS = 100;

export function createHistory(): History {
  const stepsByKey = new Map<string, Steps>();
  let gestureNow: symbol | undefined;

  return {
    record({ key }, before) {
      const steps = stepsByKey.get(key);
      if (gestureNow && steps?.gesture === gestureNow) return;
      const undo = [...(steps?.undo ?? []), before].slice(-MAX_STEPS);
      stepsByKey.set(key, { undo, redo: [], gesture: gestureNow });
    },

    steps: ({ key }, direction) => stepsByKey.get(key)?.[direction] ?? [],

    go<T>({ key }: Slot<T>, direction: HistoryDirection, current: T): T {
      const steps = stepsByKey.get(key);
      if (!steps?.[direction].length) return current;
      steps.gesture = undefined;
      steps[direction === 'undo' ? 'redo' : 'undo'].push(current);
      return steps[direction].pop() as T;
    },

    during(gesture, change) {
      gestureNow = gesture;
      try {
        change();
      } finally {
        gestureNow = undefined;
      }
    },

    clear: () => stepsByKey.clear(),
  };
}
