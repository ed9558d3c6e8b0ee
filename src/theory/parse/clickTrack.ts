import { cutShort, formatGrouped } from '../format';
import { pulseCount } from '../time/meter';
import {
  MAX_TRACK_BARS,
  MAX_TRACK_SECONDS,
  type ClickTrack,
  type TrackRow,
} from '../time/track/clickTrack';
import { barsWord, tempoWord } from '../time/track/text';
import { rowLengthsSeconds } from '../time/track/timing';
import { accept, refuse, type Parsed } from './parsed';
import { parseWord, splitWords } from './trackWords';

/** Room for every bar to have a long mark, a tempo and a hold. */
const MAX_TEXT_LENGTH = 120 * MAX_TRACK_BARS;
const MAX_QUOTED_LENGTH = 24;
const SHORTEST_PULSE_SECONDS = 0.001;
/** A shared track ends with its link, which says the same again. */
const SHARED_LINK = /\ssesqui:\/\/[^\s\]]*\s*$/;

const BAR_LIMIT = `A track has up to ${formatGrouped(MAX_TRACK_BARS)} bars.`;

function refuseWord(word: string, problem: string): Parsed<never> {
  return refuse(`“${cutShort(word, MAX_QUOTED_LENGTH)}”: ${problem}`);
}

/** What `part` gives that `row` has already. */
function repeatedPart(row: Partial<TrackRow>, part: Partial<TrackRow>): string | null {
  if (row.mark && part.mark) return 'mark';
  if (row.tempo && part.tempo) return 'tempo';
  return row.holdSeconds && part.holdSeconds ? 'hold' : null;
}

function parseRows(words: string[]): Parsed<ClickTrack> {
  // A score says the same few words again and again.
  const meanings = new Map<string, Parsed<Partial<TrackRow>>>();
  const rows: ClickTrack = [];
  let waiting: Partial<TrackRow> | null = null;

  for (const word of words) {
    const part = meanings.get(word) ?? parseWord(word);
    meanings.set(word, part);
    if (!part.ok) return refuseWord(word, part.message);

    const { meter, barCount } = part.value;
    if (meter && barCount) {
      rows.push(Object.assign({ meter, barCount }, waiting));
      waiting = null;
    } else {
      const repeated = waiting && repeatedPart(waiting, part.value);
      if (repeated) return refuseWord(word, `The next bar has a ${repeated} already.`);
      waiting = Object.assign(waiting ?? {}, part.value);
    }
  }
  return waiting ? refuseWord(words[words.length - 1], 'Put a bar after it.') : accept(rows);
}

/** Checks what no single row can tell: the opening tempo, and the limits. */
export function checkClickTrack(track: ClickTrack): Parsed<ClickTrack> {
  if (track.length === 0) return refuse('Type a tempo and some bars, such as q=90 4/4x8.');
  const { tempo } = track[0];
  if (!tempo || tempo.kind === 'modulation') {
    const word = tempo ? tempoWord(tempo) : barsWord(track[0]);
    return refuseWord(word, 'Start with a tempo, such as q=90.');
  }

  const lengthsSeconds = rowLengthsSeconds(track);
  let barCount = 0;
  let seconds = 0;
  for (const row of track) {
    const lengthSeconds: number = lengthsSeconds.next().value;
    barCount += row.barCount;
    seconds += lengthSeconds + (row.holdSeconds ?? 0);
    if (barCount > MAX_TRACK_BARS) return refuseWord(barsWord(row), BAR_LIMIT);
    if (Math.round(1000 * seconds) > 1000 * MAX_TRACK_SECONDS) {
      return refuseWord(barsWord(row), 'A track lasts up to two hours.');
    }
    if (lengthSeconds / row.barCount / pulseCount(row.meter.meterGroups) < SHORTEST_PULSE_SECONDS) {
      const word = row.tempo ? tempoWord(row.tempo) : barsWord(row);
      return refuseWord(word, 'That makes over 1,000 pulses a second.');
    }
  }
  return accept(track);
}

/** @example parseClickTrack('[B] q=90..120 4/4x8 q3=q 2+2+3/8x4 hold 2.5 q.=60 6/8x16') */
export function parseClickTrack(text: string): Parsed<ClickTrack> {
  if (text.length > MAX_TEXT_LENGTH) return refuse(`That is too long. ${BAR_LIMIT}`);
  const rows = parseRows(splitWords(text.replace(SHARED_LINK, '')));
  return rows.ok ? checkClickTrack(rows.value) : rows;
}
