import type { Meter } from '../time/meter';
import { BEAT_UNITS, type NoteValue } from '../time/noteValue';
import type { Pivot } from '../time/pivot';
import {
  MAX_TRACK_BARS,
  MAX_TRACK_SECONDS,
  type TempoChange,
  type TrackRow,
} from '../time/track/clickTrack';
import { bpmWord, meterWord } from '../time/track/text';
import { parseBpm, parseNumber } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { parseMark, parseTrackMeter } from './trackWords';

/** A row as its sheet holds it. Each kind of tempo keeps its entries while another is chosen. */
export interface RowForm {
  mark: string;
  meter: string;
  barCount: string;
  tempoKind: TempoChange['kind'] | 'same';
  unit: NoteValue;
  bpm: string;
  endBpm: string;
  pivot: Pivot;
  hold: string;
}

export const BOX_LABELS = {
  mark: 'Mark',
  meter: 'Meter',
  barCount: 'Bars',
  bpm: 'BPM',
  endBpm: 'End BPM',
  hold: 'Hold',
};

export type RowBox = keyof typeof BOX_LABELS;

const FIRST_PIVOT: Pivot = { column: { division: 4, tuplet: 3 }, row: BEAT_UNITS.quarter };

/** `opening` is the tempo that the row starts at. */
export function rowForm(row: TrackRow, opening: { unit: NoteValue; bpm: number }): RowForm {
  const { tempo } = row;
  return {
    mark: row.mark ?? '',
    meter: meterWord(row.meter),
    barCount: String(row.barCount),
    tempoKind: tempo?.kind ?? 'same',
    unit: opening.unit,
    bpm: bpmWord(opening.bpm),
    endBpm: bpmWord(tempo?.kind === 'ramp' ? tempo.endBpm : opening.bpm),
    pivot: tempo?.kind === 'modulation' ? tempo.pivot : FIRST_PIVOT,
    hold: row.holdSeconds ? String(row.holdSeconds) : '',
  };
}

interface ParsedBoxes extends Record<'barCount' | 'bpm' | 'endBpm' | 'hold', Parsed<number>> {
  mark: Parsed<string>;
  meter: Parsed<Meter>;
}

/** A box that is hidden, or an empty hold, reads as 0. */
function parseBoxes(form: RowForm): ParsedBoxes {
  const holdRule = { min: 0, max: MAX_TRACK_SECONDS, unit: 's' };
  const hasBpm = form.tempoKind === 'set' || form.tempoKind === 'ramp';
  return {
    mark: parseMark(form.mark.trim().replace(/^\[(.*)\]$/, '$1')),
    meter: parseTrackMeter(form.meter),
    barCount: parseNumber(form.barCount, {
      min: 1,
      max: MAX_TRACK_BARS,
      unit: 'bars',
      integer: true,
    }),
    bpm: hasBpm ? parseBpm(form.bpm) : accept(0),
    endBpm: form.tempoKind === 'ramp' ? parseBpm(form.endBpm) : accept(0),
    hold: /^\s*(none)?\s*$/i.test(form.hold) ? accept(0) : parseNumber(form.hold, holdRule),
  };
}

export function isBoxRefused(form: RowForm, box: RowBox): boolean {
  return !parseBoxes(form)[box].ok;
}

function refuseBox(box: RowBox, { message }: { message: string }): Parsed<never> {
  return refuse(`${BOX_LABELS[box]}: ${message}`);
}

function tempoOf(form: RowForm, bpm: number, endBpm: number): TempoChange | undefined {
  const { tempoKind: kind, unit, pivot } = form;
  if (kind === 'same') return undefined;
  if (kind === 'modulation') return { kind, pivot };
  return kind === 'set' ? { kind, unit, bpm } : { kind, unit, bpm, endBpm };
}

export function parseRowForm(form: RowForm): Parsed<TrackRow> {
  const { mark, meter, barCount, bpm, endBpm, hold } = parseBoxes(form);
  if (!mark.ok) return refuseBox('mark', mark);
  if (!meter.ok) return refuseBox('meter', meter);
  if (!barCount.ok) return refuseBox('barCount', barCount);
  if (!bpm.ok) return refuseBox('bpm', bpm);
  if (!endBpm.ok) return refuseBox('endBpm', endBpm);
  if (!hold.ok) return refuseBox('hold', hold);
  return accept({
    mark: mark.value || undefined,
    meter: meter.value,
    barCount: barCount.value,
    tempo: tempoOf(form, bpm.value, endBpm.value),
    holdSeconds: hold.value,
  });
}
