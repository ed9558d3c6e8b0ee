import * as fc from 'fast-check';
import { parseClickTrack } from '../../../parse/clickTrack';

const unit = fc.constantFrom('h', 'q', 'q.', 'e', 'e.', 's', 'q3', 'e5', 'e7', 't');
const bpm = fc.oneof(
  fc.integer({ min: 200, max: 4000 }).map((tenths) => tenths / 10),
  fc.integer({ min: 140, max: 2800 }).map((sevenths) => `${sevenths}/7`),
);
const setTempo = fc.tuple(unit, bpm).map(([a, b]) => `${a}=${b}`);
const ramp = fc.tuple(unit, bpm, bpm).map(([a, b, c]) => `${a}=${b}..${c}`);
const modulation = fc.tuple(unit, unit).map(([a, b]) => `${a}=${b}`);
const hold = fc.integer({ min: 1, max: 300 }).map((tenths) => `hold ${tenths / 10}`);
const bars = fc
  .tuple(
    fc.constantFrom('1', '2', '3', '4', '6', '7', '3+2', '2+2+2', '13'),
    fc.constantFrom(2, 4, 6, 8, 10, 12, 16, 20, 32, 63, 64),
    fc.integer({ min: 1, max: 5 }),
  )
  .map(([pulses, denominator, count]) => `${pulses}/${denominator}x${count}`);
const none = fc.constant('');

function rowWith(tempo) {
  const mark = fc.constantFrom('', '', '[A]', '[Più mosso]');
  return fc.tuple(fc.oneof(none, none, hold), mark, tempo, bars).map((words) => words.join(' '));
}

/** The text of a valid track, with every kind of word. */
export const randomTracks = fc
  .tuple(
    rowWith(fc.oneof(setTempo, ramp)),
    fc.array(rowWith(fc.oneof(none, setTempo, ramp, modulation))),
  )
  .map(([first, others]) => [first, ...others].join(' '))
  .filter((text) => parseClickTrack(text).ok);
