import { useState } from 'react';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import { durationMs, type AudioReader } from '@/src/dsp/files/audioReader';
import { strongest } from '@/src/dsp/spectrum/peaks';
import { readMoment, type Moment, type PartialPeak } from '@/src/dsp/spectrum/moment';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';
import { useNotation } from '../useNotation';

/** More dots than this would hide the picture under them. */
const MARKED_COUNT = 8;

export interface Cursor {
  /** Null until the cursor is set somewhere in the file. */
  moment: Moment | null;
  /** Only a link can put it there. */
  isPastEnd: boolean;
  /** The partials that the user has chosen, lowest first. Moving the cursor clears them. */
  selection: PartialPeak[];
  /** The selected partials, or else the strongest few. */
  markedHz: number[];
  moveTo(timeMs: number): void;
  toggle(hz: number): void;
}

/** A hook of its own, so that selecting a partial does not analyze the moment again. */
function useMoment(audio: AudioReader | undefined, timeMs: number | null): Moment | null {
  const notation = useNotation();
  return audio && timeMs !== null ? readMoment(audio, timeMs, notation) : null;
}

/** The spectrogram's cursor, and what sounds under it. */
export function useCursor(audio: AudioReader | undefined): Cursor {
  const [{ cursorMs }, change] = useInputs(spectrogramInputs);
  const [pickedHz, setPickedHz] = useState<number[]>([]);
  const tick = useHapticTick();
  const isPastEnd = audio !== undefined && cursorMs !== null && cursorMs > durationMs(audio);
  const moment = useMoment(audio, isPastEnd ? null : cursorMs);

  const partials = moment?.partials ?? [];
  const selection = partials.filter(({ hz }) => pickedHz.includes(hz));
  const marked = selection.length > 0 ? selection : strongest(partials, MARKED_COUNT);

  function moveTo(timeMs: number): void {
    tick();
    setPickedHz([]);
    // Whole milliseconds, so that the time shown is the time read.
    change({ cursorMs: Math.floor(timeMs) });
  }

  function toggle(hz: number): void {
    tick();
    setPickedHz((all) => (all.includes(hz) ? all.filter((each) => each !== hz) : [...all, hz]));
  }

  return {
    moment,
    isPastEnd,
    selection,
    markedHz: marked.map(({ hz }) => hz),
    moveTo,
    toggle,
  };
}
