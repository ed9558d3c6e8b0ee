import { parseDetunedPitch, parseFrequency } from '@/src/theory/parse/frequency';
import { parseNumber } from '@/src/theory/parse/number';
import { accept, type Parsed } from '@/src/theory/parse/parsed';
import { readFrequency, type Frequency } from '@/src/theory/pitch/frequency';
import { MIDI_RANGE } from '@/src/theory/range';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { useDraft, type Draft } from '../useDraft';
import { useInputs } from '../useInputs';

export type LinkedBox = 'Hz' | 'Pitch' | 'MIDI' | 'Cents';

interface TypedInBox {
  box: LinkedBox;
  text: string;
}

export type LinkedDraft = Draft<Frequency, TypedInBox>;

function parseMidi(text: string): Parsed<Frequency> {
  const midi = parseNumber(text, { unit: '', ...MIDI_RANGE, integer: true });
  return midi.ok ? accept({ midi: midi.value, cents: 0 }) : midi;
}

/** From the nearest note, which keeps the spelling that it was typed with. */
function parseCents(text: string, frequency: Frequency, a4Hz: number): Parsed<Frequency> {
  const cents = parseNumber(text, { unit: '¢', min: -50, max: 50 });
  const { midi } = readFrequency(frequency, a4Hz);
  const nearest = typeof frequency !== 'number' && frequency.midi === midi ? frequency : { midi };
  return cents.ok ? accept({ ...nearest, cents: cents.value }) : cents;
}

/** The one frequency, as it is being typed in any of its four boxes. */
export function useLinkedDraft(): LinkedDraft {
  const [{ frequency, a4Hz }, change] = useInputs(frequencyPitchInputs);
  const parsers: Record<LinkedBox, (text: string) => Parsed<Frequency>> = {
    Hz: (text) => parseFrequency(text, a4Hz),
    Pitch: (text) => parseDetunedPitch(text, MIDI_RANGE.max),
    MIDI: parseMidi,
    Cents: (text) => parseCents(text, frequency, a4Hz),
  };
  return useDraft({
    value: frequency,
    parse: ({ box, text }: TypedInBox) => parsers[box](text),
    onCommit: (typed) => change({ frequency: typed }),
  });
}
