import { formatGrouped } from '../format';
import { integersFrom } from '../range';
import type { Meter } from '../time/meter';
import type { NoteValue } from '../time/noteValue';
import {
  MAX_MARK_LENGTH,
  MAX_TRACK_BARS,
  MAX_TRACK_SECONDS,
  type TempoChange,
  type TrackRow,
} from '../time/track/clickTrack';
import { UNIT_LETTERS } from '../time/track/text';
import { ADDITIVE_DENOMINATOR, parseMeter, type MeterLimits } from './meter';
import { parseBpm } from './number';
import { accept, acceptedValue, refuse, type Parsed } from './parsed';
import { tidy, tidyName } from './tidy';

export const TRACK_METER_LIMITS: MeterLimits = {
  pulses: { min: 1, max: 64 },
  denominators: integersFrom(1, 64),
  denominatorsInWords: 'from 1 to 64',
};

const MAX_TUPLET = 31;
const SYMBOL_LETTERS: Record<string, string | undefined> = { '♩': 'q', '♪': 'e' };

const ASK_FOR_TEMPO = 'Write a tempo as q=90, a ramp as q=90..120, or a modulation as q3=q.';
const ASK_FOR_WORD = 'Use words such as 3/4x8, q=90, q3=q, [B] or hold 2.';

export const UNIT = String.raw`[${UNIT_LETTERS}♩♪](?:\.|\d+)?`;
const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const BPM = String.raw`(?:\d+\+ )?\d+ ?/ ?\d+|${DECIMAL}`;
const TEMPO = String.raw`(${UNIT}) ?= ?(${BPM})(?: ?(?:\.{2,3}|…|→|->) ?(${BPM}))?(?: ?bpm)?`;
const MODULATION = String.raw`(${UNIT}) ?= ?(${UNIT})`;
const HOLD = String.raw`hold ?=? ?(${DECIMAL}|\.\d+)(?: ?s(?:ec(?:onds?)?)?(?! ?=))?`;
const BARS = String.raw`(\(?\d+(?: ?\+ ?\d+){0,64}\)? ?/ ?\d+)(?: ?[x×*] ?(\d+))?`;
const UNKNOWN = String.raw`[^ ,;|‖]+(?: ?= ?[^ ,;|‖]+)?`;

const MARK = /(\[[^[\]]*\])/;
const WORD = new RegExp(`(?:${BARS}|${TEMPO}|${MODULATION}|${HOLD})(?=[ ,;|‖]|$)|${UNKNOWN}`, 'gi');
const [BARS_WORD, TEMPO_WORD, MODULATION_WORD, HOLD_WORD] = [BARS, TEMPO, MODULATION, HOLD].map(
  (pattern) => new RegExp(`^${pattern}$`, 'i'),
);

/** @example splitWords('[A] Q = 72,5 | 4/4 × 2,3/4') // ['[A]', 'Q = 72,5', '4/4 × 2', '3/4'] */
export function splitWords(text: string): string[] {
  return text.split(MARK).flatMap((part) => {
    if (MARK.test(part)) return [part];
    // The plus keeps 186⅔ one number. Tidied to 186 2/3, it would be a tempo and a bar.
    return tidy(part.replace(/(\d)([¼-¾⅐-⅞])/g, '$1+$2')).match(WORD) ?? [];
  });
}

/** Without its brackets. */
export function parseMark(text: string): Parsed<string> {
  const mark = tidyName(text);
  if (/[[\]]/.test(mark)) return refuse('A mark can’t hold square brackets.');
  return mark.length > MAX_MARK_LENGTH
    ? refuse(`A mark has up to ${MAX_MARK_LENGTH} characters.`)
    : accept(mark);
}

/** Any text as a mark: cut short, and with round brackets. Blank text gives none. */
export function fittedMark(text: string): string | undefined {
  const unbracketed = text.replace(/\[/g, '(').replace(/]/g, ')').trim();
  return acceptedValue(parseMark(unbracketed.slice(0, MAX_MARK_LENGTH))) || undefined;
}

export function parseTrackMeter(text: string): Parsed<Meter> {
  return parseMeter(text, ADDITIVE_DENOMINATOR, TRACK_METER_LIMITS);
}

function parseBpmWord(text: string): Parsed<number> {
  return parseBpm(text.replace(',', '.').replace('+', ''));
}

export function parseUnit(text: string): Parsed<NoteValue> {
  const letter = SYMBOL_LETTERS[text[0]] ?? text[0].toLowerCase();
  const division = 2 ** UNIT_LETTERS.indexOf(letter);
  if (text.length === 1) return accept({ division });
  if (text.endsWith('.')) return accept({ division, dotted: true });

  const tuplet = Number(text.slice(1));
  if (tuplet < 3 || tuplet > MAX_TUPLET || Number.isInteger(Math.log2(tuplet))) {
    return refuse(
      `Use a tuplet such as 3, 5 or 7, up to ${MAX_TUPLET}. A duplet is a dotted value.`,
    );
  }
  return accept({ division, tuplet });
}

function parseTempo(unitText: string, bpmText: string, endText?: string): Parsed<TempoChange> {
  const unit = parseUnit(unitText);
  if (!unit.ok) return unit;
  const bpm = parseBpmWord(bpmText);
  if (!bpm.ok) return bpm;
  if (!endText) return accept({ kind: 'set', unit: unit.value, bpm: bpm.value });
  const endBpm = parseBpmWord(endText);
  if (!endBpm.ok) return endBpm;
  return accept({ kind: 'ramp', unit: unit.value, bpm: bpm.value, endBpm: endBpm.value });
}

function parseModulation(oldText: string, newText: string): Parsed<TempoChange> {
  const column = parseUnit(oldText);
  if (!column.ok) return column;
  const row = parseUnit(newText);
  if (!row.ok) return row;
  return accept({ kind: 'modulation', pivot: { column: column.value, row: row.value } });
}

function parseBars(meterText: string, countText = '1'): Parsed<TrackRow> {
  const meter = parseTrackMeter(meterText);
  if (!meter.ok) return meter;
  const barCount = Number(countText);
  return barCount >= 1 && barCount <= MAX_TRACK_BARS
    ? accept({ meter: meter.value, barCount })
    : refuse(`A track has 1 to ${formatGrouped(MAX_TRACK_BARS)} bars.`);
}

function parseHold(secondsText: string): Parsed<Partial<TrackRow>> {
  const holdSeconds = Number(Number(secondsText.replace(',', '.')).toFixed(6));
  return holdSeconds <= MAX_TRACK_SECONDS
    ? accept({ holdSeconds })
    : refuse('A track lasts up to two hours.');
}

function asRowPart(tempo: Parsed<TempoChange>): Parsed<Partial<TrackRow>> {
  return tempo.ok ? accept({ tempo: tempo.value }) : tempo;
}

/** The part of a row that one word gives. */
export function parseWord(word: string): Parsed<Partial<TrackRow>> {
  const bars = BARS_WORD.exec(word);
  if (bars) return parseBars(bars[1], bars[2]);
  const tempo = TEMPO_WORD.exec(word);
  if (tempo) return asRowPart(parseTempo(tempo[1], tempo[2], tempo[3]));
  const modulation = MODULATION_WORD.exec(word);
  if (modulation) return asRowPart(parseModulation(modulation[1], modulation[2]));
  const hold = HOLD_WORD.exec(word);
  if (hold) return parseHold(hold[1]);
  if (!MARK.test(word)) return refuse(word.includes('=') ? ASK_FOR_TEMPO : ASK_FOR_WORD);

  const mark = parseMark(word.slice(1, -1));
  if (!mark.ok) return mark;
  return mark.value ? accept({ mark: mark.value }) : refuse('Put the mark between the brackets.');
}
