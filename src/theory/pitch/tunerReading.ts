import { centsBetween, nearestPitch } from './frequency';
import { nearestTarget } from './nearestTarget';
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
  nearestNote: (TemperedNote & { cents: number }) | null;
}

const FAR_FROM_STRINGS_CENTS = 150;

/** `previous` is the last reading of the same note, if any. Its name is held. */
export function readTuner(
  hz: number,
  { intonation, strings, toleranceCents }: TunerSetup,
  previous: TunerReading | null = null,
): TunerReading {
  // A temperament can put a neighbor of the nearest equal-tempered note nearer.
  const { midi } = nearestPitch(hz, intonation.a4Hz);
  const notes = [midi - 1, midi, midi + 1].map((each) => temperedNote(each, intonation));
  const note = nearestTarget(notes, hz, (previous?.nearestNote ?? previous?.target)?.hz);
  const string = strings.length > 0 ? nearestTarget(strings, hz, previous?.target.hz) : null;
  const target = string ?? note;
  const cents = centsBetween(target.hz, hz);
  const isFar = Math.abs(cents) > FAR_FROM_STRINGS_CENTS;
  return {
    hz,
    target,
    cents,
    inTune: Math.abs(cents) <= toleranceCents,
    stringIndex: string && strings.indexOf(string),
    nearestNote: isFar ? { ...note, cents: centsBetween(note.hz, hz) } : null,
  };
}

export function verdict({ inTune, cents }: TunerReading): string {
  if (inTune) return 'In tune';
  return cents > 0 ? 'Sharp' : 'Flat';
}
