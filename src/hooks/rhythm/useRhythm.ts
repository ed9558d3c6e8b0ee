import { useMemo } from 'react';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { showError } from '@/src/services/toasts';
import type { Edited } from '@/src/theory/time/rhythm/edits';
import {
  resolveSelection,
  timeRhythm,
  type Selection,
  type TimedRhythm,
} from '@/src/theory/time/rhythm/timing';
import type { ItemPath } from '@/src/theory/time/rhythm/tree';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';

export interface RhythmEditing extends Selection {
  timed: TimedRhythm;
  select(item: { path: ItemPath }): void;
  /** Saves an edit, or says why it was refused. */
  apply(edited: Edited): void;
}

/** The saved rhythm with its times and its selection, for the screen and its sheets. */
export function useRhythm(): RhythmEditing {
  const [{ bpm, beatUnit, rhythm, selected }, change] = useInputs(rhythmInputs);
  const tick = useHapticTick();
  // The compiler would tie this to the selection, and so redraw every note at each tap.
  const timed = useMemo(() => timeRhythm({ bpm, beatUnit, rhythm }), [bpm, beatUnit, rhythm]);
  const { tuplet, note } = resolveSelection(timed, selected);

  function select({ path }: { path: ItemPath }): void {
    tick();
    change({ selected: path });
  }

  function apply(edited: Edited): void {
    tick();
    if (edited.ok) change({ rhythm: edited.value, selected: (note ?? tuplet).path });
    else showError(edited.message);
  }

  return { timed, tuplet, note, select, apply };
}
