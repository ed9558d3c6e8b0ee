import { formatDecimal } from '../format';
import { noteName, type NoteValue } from '../time/noteValue';
import { describeMarking, type Pivot } from '../time/pivot';
import { formatBpm, tempoText } from '../time/tempo';
import type { Direction, MetronomeMark } from './score';
import { element, type XmlNode } from './xml';

const PLAYBACK_DECIMALS = 6;
/** MuseScore prints a mark of its own for a tempo that has no text at all. */
const BLANK_WORDS = element('words', '\u00A0');

function beatUnitXml({ division, dotted }: NoteValue): XmlNode[] {
  const unit = element('beat-unit', noteName({ division }));
  return dotted ? [unit, element('beat-unit-dot')] : [unit];
}

/** Notation programs drop a tuplet from a metronome mark, so here and below it goes in words. */
function metronomeXml({ unit, bpm }: MetronomeMark): XmlNode {
  return unit.tuplet
    ? element('words', tempoText(unit, bpm))
    : element('metronome', [...beatUnitXml(unit), element('per-minute', formatBpm(bpm))]);
}

function equationXml(pivot: Pivot): XmlNode {
  return pivot.column.tuplet || pivot.row.tuplet
    ? element('words', describeMarking(pivot))
    : element('metronome', [...beatUnitXml(pivot.column), ...beatUnitXml(pivot.row)]);
}

function printedXml(direction: Direction): XmlNode {
  switch (direction.kind) {
    case 'rehearsal':
    case 'words':
      return element(direction.kind, direction.text);
    case 'equation':
      return equationXml(direction.pivot);
    case 'tempo':
      return direction.mark ? metronomeXml(direction.mark) : BLANK_WORDS;
  }
}

export function directionXml(direction: Direction): XmlNode {
  const sound =
    direction.kind === 'tempo' &&
    element('sound', [], { tempo: formatDecimal(direction.quartersPerMinute, PLAYBACK_DECIMALS) });
  return element('direction', [element('direction-type', [printedXml(direction)]), sound], {
    placement: 'above',
  });
}
