// A reader that shares no code with the writer. Its parser throws on a file that is not well formed.
import { SaxesParser } from 'saxes';

function parseXml(text) {
  const open = [{ children: [], text: '' }];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const node = { name, attributes, children: [], text: '' };
    open.at(-1).children.push(node);
    open.push(node);
  });
  parser.on('text', (characters) => (open.at(-1).text += characters));
  parser.on('closetag', () => open.pop());
  parser.write(text).close();
  return open[0];
}

/** Every element of that name inside `node`, at any depth. */
function all(node, name) {
  return node.children.flatMap((child) => (child.name === name ? child : all(child, name)));
}

const textsOf = (node, name) => all(node, name).map(({ text }) => text);
const textOf = (node, name) => textsOf(node, name)[0];
const has = (node, name) => all(node, name).length > 0;

/** @example 'quarter. = quarter', 'quarter = 90' */
function metronomeText({ children }) {
  const words = children.map(({ name, text }) => (name === 'beat-unit-dot' ? '.' : ` = ${text}`));
  return words.join('').slice(' = '.length);
}

/** @example 'start 2 (5:4 16th)', 'stop 2' */
function bracketText(tuplet) {
  const { type, number } = tuplet.attributes;
  const shape = `${textsOf(tuplet, 'tuplet-number').join(':')} ${textOf(tuplet, 'tuplet-type')}`;
  return type === 'start' ? `start ${number} (${shape})` : `stop ${number}`;
}

function readNote(note) {
  return {
    isRest: has(note, 'rest'),
    step: textOf(note, 'step'),
    alter: Number(textOf(note, 'alter') ?? 0),
    octave: Number(textOf(note, 'octave')),
    accidental: textOf(note, 'accidental'),
    value: (textOf(note, 'type') ?? 'bar') + (has(note, 'dot') ? '.' : ''),
    tuplet: [...textsOf(note, 'actual-notes'), ...textsOf(note, 'normal-notes')].join(':'),
    brackets: all(note, 'tuplet').map(bracketText),
    beams: textsOf(note, 'beam'),
    staff: Number(textOf(note, 'staff')),
    lyrics: textsOf(note, 'text'),
  };
}

/** `start` and `length` count quarters, and `start` counts from the barline. */
function timedNotes(measure, divisions) {
  let start = 0;
  let end = 0;
  return measure.children.flatMap((child) => {
    const duration = Number(textOf(child, 'duration'));
    if (child.name === 'backup') end -= duration;
    if (child.name !== 'note') return [];
    if (!Number.isInteger(duration)) throw new Error(`A duration of ${duration} is not whole.`);
    if (!has(child, 'chord')) [start, end] = [end, end + duration];
    return { ...readNote(child), start: start / divisions, length: duration / divisions };
  });
}

function readMeasures(part) {
  let divisions;
  let tempo;
  return all(part, 'measure').map((measure) => {
    divisions = Number(textOf(measure, 'divisions') ?? divisions);
    tempo = Number(all(measure, 'sound')[0]?.attributes.tempo ?? tempo);
    const notes = timedNotes(measure, divisions);
    return {
      meter: [...textsOf(measure, 'beats'), ...textsOf(measure, 'beat-type')].join('/'),
      clefOctaves: textsOf(measure, 'clef-octave-change').map(Number),
      rehearsal: textOf(measure, 'rehearsal'),
      metronomes: all(measure, 'metronome').map(metronomeText),
      words: textsOf(measure, 'words').filter((text) => text.trim()),
      divisions,
      notes,
      sounding: notes.filter(({ isRest }) => !isRest),
      seconds: (60 * (notes.at(-1).start + notes.at(-1).length)) / tempo,
    };
  });
}

/** From a file's text or its bytes. `measures` are the first part's. */
export function readMusicXml(file) {
  const root = parseXml(Buffer.from(file).toString());
  const names = textsOf(root, 'part-name');
  const parts = all(root, 'part').map((part, index) => ({
    name: names[index],
    measures: readMeasures(part),
  }));
  return { title: textOf(root, 'work-title'), parts, measures: parts[0].measures };
}
