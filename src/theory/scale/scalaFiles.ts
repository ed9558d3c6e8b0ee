import { nearestPitch } from '../pitch/frequency';
import { clamp, integersFrom, MIDI_RANGE } from '../range';
import { centsDegree, type Scale } from './scale';

function fileText(lines: (string | number)[]): string {
  return `${lines.join('\n')}\n`;
}

/** A .scl file. Scala has no steps, so they go as cents. */
export function scalaText(fileName: string, { description, degrees }: Scale): string {
  return fileText([
    `! ${fileName}`,
    '!',
    // The space keeps it from being a comment.
    description.startsWith('!') ? ` ${description}` : description,
    ` ${degrees.length}`,
    '!',
    ...degrees.map(
      ({ form, text, cents }) => ` ${form === 'steps' ? centsDegree(cents).text : text}`,
    ),
  ]);
}

/** A .kbm file that tunes the key nearest the root to its Hz, and each next key to the next degree. */
export function keyboardMapText(degreeCount: number, rootHz: number, a4Hz: number): string {
  const rootKey = clamp(nearestPitch(rootHz, a4Hz).midi, MIDI_RANGE);
  const settings = {
    'Size of the map': degreeCount,
    'First key': MIDI_RANGE.min,
    'Last key': MIDI_RANGE.max,
    'Key of the root': rootKey,
    'Reference key': rootKey,
    'Its frequency in Hz': rootHz.toFixed(9),
    'Degree of the period': degreeCount,
  };
  return fileText([
    ...Object.entries(settings).flatMap(([meaning, value]) => [`! ${meaning}`, value]),
    '! The map',
    ...integersFrom(0, degreeCount - 1),
  ]);
}
