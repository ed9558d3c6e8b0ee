import { BEAT_UNITS, noteName, noteText, sameNote, type BeatUnit } from '../time/noteValue';
import { parseBpm } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';
import { parseUnit, UNIT } from './trackWords';

interface TempoMark {
  bpm: number;
  /** Null where only a number was typed. */
  beatUnit: BeatUnit | null;
}

/** As in Allegro ma non troppo (♩ = 120). */
const WORDS_BEFORE_MARK = /^[^\d=(]+(?=\(.+=)/;
const BRACKETS = /^\((.*)\)$/;
/** What scores put before a tempo: M.M., c., ca., circa. */
const LEAD_IN = /^(?:(?:m\.? ?m|circa|ca?|bpm|tempo|[~≈])[.:]? ?)+/;
const BEAT_AND_NUMBER = /^(.*?) ?[=≈] ?(.*)$/;
const NOTE_BEFORE_NUMBER = /^([♩♪]\.?) ?(?=\d+(?:[.,]\d+)?$)/;
/** Unicode's musical symbols, which notation programs paste. */
const SYMBOL_LETTERS = [
  ['\u{1D160}', 'e'],
  ['\u{1D15F}', 'q'],
  ['\u{1D15E}', 'h'],
];
const LETTER_UNIT = new RegExp(`^${UNIT}$`);

function findBeatUnit(beat: string): BeatUnit | undefined {
  const short = SYMBOL_LETTERS.reduce(
    (text, [symbol, letter]) => text.replace(symbol.normalize(), letter),
    beat.replace(' .', '.').normalize(),
  );
  const lettered = LETTER_UNIT.test(short) ? parseUnit(short) : null;
  return (Object.keys(BEAT_UNITS) as BeatUnit[]).find((id) => {
    const note = BEAT_UNITS[id];
    if (lettered?.ok) return sameNote(lettered.value, note);
    return [noteText(note), noteName(note), `${noteName(note)} note`].includes(beat);
  });
}

/** Reads a tempo as a score gives it: 120, c. 120, MM 120, q = 120 or (♩. = ca. 60). */
export function parseTempoMark(text: string): Parsed<TempoMark> {
  const mark = tidy(text)
    .toLowerCase()
    .replace(WORDS_BEFORE_MARK, '')
    .replace(BRACKETS, '$1')
    .trim()
    .replace(LEAD_IN, '')
    .replace(NOTE_BEFORE_NUMBER, '$1=');
  const [, beat = '', number = mark] = BEAT_AND_NUMBER.exec(mark) ?? [];
  const beatUnit = beat === '' ? null : findBeatUnit(beat);
  if (beatUnit === undefined) return refuse('The beat is ♪, ♩, a dotted ♩ or a half note.');
  const bpm = parseBpm(number.replace(LEAD_IN, ''));
  return bpm.ok ? accept({ bpm: bpm.value, beatUnit }) : bpm;
}
