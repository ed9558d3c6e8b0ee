import { nearestScaleTarget, scaleTarget, type ScaleTargets } from '../scale/scaleTargets';
import { A4_MIDI, centsBetween, nearestPitch } from './frequency';
import { nearestTarget } from './nearestTarget';
import { temperedNote, type Intonation, type TemperedNote } from './temperament';

export interface Target {
  name: string;
  hz: number;
}

/** The targets are the scale, or else the strings, or else every note of the temperament. */
export interface TunerSetup {
  intonation: Intonation;
  strings: Target[];
  scale: ScaleTargets | null;
  toleranceCents: number;
}

export interface TunerReading {
  hz: number;
  target: Target;
  cents: number;
  inTune: boolean;
  stringIndex: number | null;
  scaleIndex: number | null;
  /** The nearest note of the temperament, whatever the targets are. */
  note: TemperedNote & { cents: number };
  /** No target is near, as with a harmonic of a string. */
  isFar: boolean;
}

/** Which target is meant, in a way that outlasts a change of its pitch. */
export interface TargetPlace {
  stringIndex?: number;
  scaleIndex?: number;
  midi?: number;
}

const FAR_CENTS = 150;

export function targetAt(place: TargetPlace, { intonation, strings, scale }: TunerSetup): Target {
  const { stringIndex = 0, scaleIndex = 0, midi = A4_MIDI } = place;
  if (scale) return scaleTarget(scale, scaleIndex);
  return strings[stringIndex] ?? strings[0] ?? temperedNote(midi, intonation);
}

/** `previous` is the last reading of the same note, if any. Its name is held. */
export function readTuner(
  hz: number,
  { intonation, strings, scale, toleranceCents }: TunerSetup,
  previous: TunerReading | null = null,
): TunerReading {
  // A temperament can put a neighbor of the nearest equal-tempered note nearer.
  const { midi } = nearestPitch(hz, intonation.a4Hz);
  const notes = [midi - 1, midi, midi + 1].map((each) => temperedNote(each, intonation));
  const note = nearestTarget(notes, hz, previous?.note.hz);
  const string = strings.length > 0 ? nearestTarget(strings, hz, previous?.target.hz) : null;
  const degree = scale && nearestScaleTarget(scale, hz, previous?.target.hz);
  const target = degree ?? string ?? note;
  const cents = centsBetween(target.hz, hz);
  return {
    hz,
    target,
    cents,
    inTune: Math.abs(cents) <= toleranceCents,
    stringIndex: string && strings.indexOf(string),
    scaleIndex: degree && degree.index,
    note: { ...note, cents: centsBetween(note.hz, hz) },
    isFar: Math.abs(cents) > FAR_CENTS,
  };
}

export function verdict({ inTune, cents }: TunerReading): string {
  if (inTune) return 'In tune';
  return cents > 0 ? 'Sharp' : 'Flat';
}
