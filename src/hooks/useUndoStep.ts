import { useRef } from 'react';
import { useServices } from '@/src/context/services';

interface UndoStep {
  /** Call between two gestures. */
  start(): void;
  /** Runs `change`, whose commits join the step. */
  add(change: () => void): void;
}

/** Makes one Undo step of a gesture that commits many times, such as a drag. */
export function useUndoStep(): UndoStep {
  const { store } = useServices();
  const gesture = useRef(Symbol());
  return {
    start() {
      gesture.current = Symbol();
    },
    add: (change) => store.history.during(gesture.current, change),
  };
}
