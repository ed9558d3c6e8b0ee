import { centsBetween, nearestPitch } from './frequency';
import { temperedNote, type Intonation, type TemperedNote } from './temperament';

export interface TunerSetup {
  intonation: Intonation;
  /** Empty in chromatic mode. */
  strings: TemperedNote[];
  toleranceCents: number;
}

export interface TunerReading {
  hz: number;
  target: TemperedNote;
  cents: number;
  inTune: boolean;
  stringIndex: number | null;
  /** Given when no string is near, as with a harmonic. */
  nearestNote: { name: string; cents: number } | null;
}

const FAR_FROM_STRINGS_CENTS = 150;

function nearestOf(
  notes: TemperedNote[],
  hz: number,
): { note: TemperedNote; index: number; cents: number } {
  return notes
    .map((note, index) => ({ note, index, cents: centsBetween(note.hz, hz) }))
    .reduce((best, next) => (Math.abs(next.cents) < Math.abs(best.cents) ? next : best));
}

export function readTuner(
  hz: number,
  { intonation, strings, toleranceCents }: TunerSetup,
): TunerReading {
  // A temperament can put a neighbor of the nearest equal-tempered note nearer.
  const { midi } = nearestPitch(hz, intonation.a4Hz);
  const chromatic = nearestOf(
    [midi - 1, midi, midi + 1].map((each) => temperedNote(each, intonation)),
    hz,
  );
  const string = strings.length > 0 ? nearestOf(strings, hz) : null;
  const { note, cents } = string ?? chromatic;
  return {
    hz,
    target: note,
    cents,
    inTune: Math.abs(cents) <= toleranceCents,
    stringIndex: string?.index ?? null,
    nearestNote:
      Math.abs(cents) > FAR_FROM_STRINGS_CENTS
        ? { name: chromatic.note.name, cents: chromatic.cents }
        : null,
  };
}

export function verdict({ inTune, cents }: TunerReading): string {
  if (inTune) return 'In tune';
  return cents > 0 ? 'Sharp' : 'Flat';
}
