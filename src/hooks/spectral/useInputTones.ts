import { spectralInputs, TONE_COUNT } from '@/src/data/modules/spectral';
import { openEditor } from '@/src/services/navigation/routes';
import { suggestedToneHz } from '@/src/theory/pitch/combinationTones';
import { frequencyToHz, type Frequency } from '@/src/theory/pitch/frequency';
import { useInputs } from '../useInputs';
import { usePitchReference } from '../usePitchReference';

interface InputTones {
  tones: Frequency[];
  canAdd: boolean;
  canRemove: boolean;
  edit(index: number): void;
  /** Adds a likely tone, and opens it for editing. */
  add(): void;
  remove(index: number): void;
}

function edit(index: number): void {
  openEditor(spectralInputs, 'tones', index);
}

/** The tones that Spectral combines. */
export function useInputTones(): InputTones {
  const [{ tones }, change] = useInputs(spectralInputs);
  const { a4Hz } = usePitchReference();

  function add(): void {
    const tonesHz = tones.map((tone) => frequencyToHz(tone, a4Hz));
    change({ tones: [...tones, suggestedToneHz(tonesHz)] });
    edit(tones.length);
  }

  function remove(index: number): void {
    change((current) => ({ tones: current.tones.filter((_, at) => at !== index) }));
  }

  return {
    tones,
    canAdd: tones.length < TONE_COUNT.max,
    canRemove: tones.length > TONE_COUNT.min,
    edit,
    add,
    remove,
  };
}
