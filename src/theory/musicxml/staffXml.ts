import { accidentalName } from '../pitch/accidental';
import type { SpelledPitch } from '../pitch/spelledPitch';
import type { StaffPlace } from '../pitch/staff';
import { runningTotals } from '../sum';
import { pulseCount, usualBeatUnit, type Meter } from '../time/meter';
import { BEAT_UNITS, inQuarters, noteName } from '../time/noteValue';
import type { TupletShape } from '../time/rhythm/tree';
import { beamsOf } from './beams';
import { lengthInQuarters, overallTuplet, type ScoreNote } from './score';
import { element, type XmlNode } from './xml';

interface StaffContext {
  meter: Meter;
  /** How many parts a quarter has. Every duration is a whole number of them. */
  divisions: number;
  /** From 1. A part's only staff needs none. */
  staffNumber: number | undefined;
  instrumentId: string;
}

export function measureDuration({ meterGroups, denominator }: Meter, divisions: number): number {
  return (4 * divisions * pulseCount(meterGroups)) / denominator;
}

function noteDuration(note: ScoreNote, divisions: number): number {
  const { numerator, denominator } = lengthInQuarters(note);
  return numerator * (divisions / denominator);
}

/** MuseScore drops the sign of a note that is altered by any fraction but a quarter tone. */
function pitchXml({ letter, alteration, octave, microtone }: SpelledPitch): XmlNode {
  const alter = alteration + (microtone?.kind === 'quarter' ? microtone.direction / 2 : 0);
  return element('pitch', [
    element('step', letter),
    alter !== 0 && element('alter', alter),
    element('octave', octave),
  ]);
}

/** The line of a one-line staff counts as the bottom line of a treble staff. */
const ON_THE_LINE = element('unpitched', [
  element('display-step', 'E'),
  element('display-octave', 4),
]);

function timeModificationXml(note: ScoreNote): XmlNode {
  const { n, m } = overallTuplet(note);
  const { division } = note.inside[note.inside.length - 1];
  const isOneSlot = note.division === division && !note.dotted;
  return element('time-modification', [
    element('actual-notes', n),
    element('normal-notes', m),
    !isOneSlot && element('normal-type', noteName({ division })),
  ]);
}

function bracketStartXml({ n, m, division }: TupletShape, number: number): XmlNode {
  const type = element('tuplet-type', noteName({ division }));
  return element(
    'tuplet',
    [
      element('tuplet-actual', [element('tuplet-number', n), type]),
      element('tuplet-normal', [element('tuplet-number', m), type]),
    ],
    { type: 'start', number, bracket: 'yes', 'show-number': 'both' },
  );
}

/** A bracket is numbered by its depth. The outermost opens first and closes last. */
function bracketsXml(notes: ScoreNote[], index: number): XmlNode[] {
  const starts: XmlNode[] = [];
  const stops: XmlNode[] = [];
  notes[index].inside.forEach((tuplet, level) => {
    const number = level + 1;
    if (notes[index - 1]?.inside[level] !== tuplet) starts.push(bracketStartXml(tuplet, number));
    if (notes[index + 1]?.inside[level] !== tuplet) {
      stops.unshift(element('tuplet', [], { type: 'stop', number }));
    }
  });
  return [...starts, ...stops];
}

function lyricXml(text: string, index: number): XmlNode {
  return element('lyric', [element('syllabic', 'single'), element('text', text)], {
    number: index + 1,
  });
}

/** What one staff holds in one measure. */
export function staffXml(notes: ScoreNote[], context: StaffContext): XmlNode[] {
  const { meter, divisions, staffNumber, instrumentId } = context;
  const voice = element('voice', staffNumber ?? 1);
  const staff = staffNumber !== undefined && element('staff', staffNumber);
  if (notes.length === 0) {
    const duration = element('duration', measureDuration(meter, divisions));
    return [element('note', [element('rest', [], { measure: 'yes' }), duration, voice, staff])];
  }

  const durations = notes.map((note) => noteDuration(note, divisions));
  const beatDuration = inQuarters(divisions, BEAT_UNITS[usualBeatUnit(meter)]);
  const beats = runningTotals(durations).map((start) => Math.floor(start / beatDuration));
  const beams = beamsOf(notes, beats);

  /** What a chord has only once. */
  function attachmentsXml(index: number): XmlNode[] {
    const brackets = bracketsXml(notes, index);
    return [
      ...beams[index].map((beam, level) => element('beam', beam, { number: level + 1 })),
      ...(brackets.length > 0 ? [element('notations', brackets)] : []),
      ...(notes[index].lyrics ?? []).map(lyricXml),
    ];
  }

  function noteXml(index: number, place?: StaffPlace, joinsChord = false): XmlNode {
    const note = notes[index];
    const isDrum = !place && !note.rest;
    return element('note', [
      joinsChord && element('chord'),
      place && pitchXml(place.pitch),
      isDrum && ON_THE_LINE,
      note.rest && element('rest'),
      element('duration', durations[index]),
      isDrum && element('instrument', [], { id: instrumentId }),
      voice,
      element('type', noteName({ division: note.division })),
      note.dotted && element('dot'),
      place?.showsSign && element('accidental', accidentalName(place.pitch)),
      note.inside.length > 0 && timeModificationXml(note),
      isDrum && element('stem', 'up'),
      staff,
      ...(joinsChord ? [] : attachmentsXml(index)),
    ]);
  }

  return notes.flatMap(({ pitches }, index) =>
    pitches ? pitches.map((place, order) => noteXml(index, place, order > 0)) : [noteXml(index)],
  );
}
