import { accept, refuse, type Parsed } from '../parse/parsed';
import { sameMeter, type Meter } from '../time/meter';
import { upperNumbers } from '../time/track/text';
import { directionXml } from './directionXml';
import { divisionsOf, isTooFine } from './divisions';
import type { Measure, Part, Score, Staff } from './score';
import { measureDuration, staffXml } from './staffXml';
import { element, xmlText, type XmlNode } from './xml';

const PROLOG = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">`;

const DRUM_CHANNEL = 10;
const FINAL_BARLINE = element('barline', [element('bar-style', 'light-heavy')]);

const CLEFS: Record<Staff['clef'], XmlNode[]> = {
  treble: [element('sign', 'G'), element('line', 2)],
  bass: [element('sign', 'F'), element('line', 4)],
  percussion: [element('sign', 'percussion')],
};

/** The text of a MusicXML 4.0 file. */
export function writeMusicXml({ title, parts }: Score): Parsed<string> {
  if (parts.some(({ measures }) => measures.some(isTooFine))) {
    return refuse('These tuplets divide the bar too finely for MusicXML. Remove one or two.');
  }
  const root = element(
    'score-partwise',
    [
      element('work', [element('work-title', title)]),
      element('identification', [element('encoding', [element('software', 'Sesqui')])]),
      element('part-list', parts.map(partListingXml)),
      ...parts.map(partXml),
    ],
    { version: '4.0' },
  );
  return accept(`${PROLOG}\n${xmlText(root)}\n`);
}

function idsOf(partIndex: number): { partId: string; instrumentId: string } {
  return { partId: `P${partIndex + 1}`, instrumentId: `P${partIndex + 1}-I1` };
}

/** MusicXML numbers MIDI's keys from 1. */
function drumSoundXml(drumKey: number, id: string): XmlNode {
  const sound = [element('midi-channel', DRUM_CHANNEL), element('midi-unpitched', drumKey + 1)];
  return element('midi-instrument', sound, { id });
}

function partListingXml({ name, drumKey }: Part, partIndex: number): XmlNode {
  const { partId, instrumentId } = idsOf(partIndex);
  const instrumentName = element('instrument-name', drumKey ? 'Percussion' : 'Piano');
  return element(
    'score-part',
    [
      element('part-name', name),
      element('score-instrument', [instrumentName], { id: instrumentId }),
      drumKey !== undefined && drumSoundXml(drumKey, instrumentId),
    ],
    { id: partId },
  );
}

function timeXml(meter: Meter, isHidden = false): XmlNode {
  return element(
    'time',
    [element('beats', upperNumbers(meter)), element('beat-type', meter.denominator)],
    isHidden ? { 'print-object': 'no' } : undefined,
  );
}

function changedClefsXml({ staves }: Measure, previous: Measure | undefined): XmlNode[] {
  return staves.flatMap(({ clef, ottava }, index) => {
    const before = previous?.staves[index];
    if (clef === before?.clef && ottava === before.ottava) return [];
    const shift = ottava ? [element('clef-octave-change', ottava)] : [];
    return [element('clef', [...CLEFS[clef], ...shift], { number: index + 1 })];
  });
}

function partXml({ measures, drumKey, hidesMeter }: Part, partIndex: number): XmlNode {
  const { partId, instrumentId } = idsOf(partIndex);
  const divisions = divisionsOf(measures);

  /** Whatever differs from the measure before. */
  function attributesXml(measure: Measure, index: number): XmlNode | false {
    const previous: Measure | undefined = measures[index - 1];
    const isFirst = previous === undefined;
    const changes = [
      divisions[index] !== divisions[index - 1] && element('divisions', divisions[index]),
      isFirst && element('key', [element('fifths', 0)]),
      (isFirst || !sameMeter(measure.meter, previous.meter)) && timeXml(measure.meter, hidesMeter),
      isFirst && element('staves', measure.staves.length),
      ...changedClefsXml(measure, previous),
      isFirst && drumKey !== undefined && element('staff-details', [element('staff-lines', 1)]),
    ];
    return changes.some(Boolean) && element('attributes', changes);
  }

  function stavesXml({ meter, staves }: Measure, index: number): XmlNode[] {
    return staves.flatMap(({ notes }, staffIndex) => {
      const staffNumber = staves.length > 1 ? staffIndex + 1 : undefined;
      const xml = staffXml(notes, {
        meter,
        divisions: divisions[index],
        staffNumber,
        instrumentId,
      });
      if (staffIndex === 0) return xml;
      const toBarline = element('duration', measureDuration(meter, divisions[index]));
      return [element('backup', [toBarline]), ...xml];
    });
  }

  function measureXml(measure: Measure, index: number): XmlNode {
    const content = [
      attributesXml(measure, index),
      ...measure.directions.map(directionXml),
      ...stavesXml(measure, index),
      index === measures.length - 1 && FINAL_BARLINE,
    ];
    return element('measure', content, { number: index + 1 });
  }

  return element('part', measures.map(measureXml), { id: partId });
}
