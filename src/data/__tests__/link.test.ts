import { array, constantFrom, double, integer, oneof, sample, tuple } from 'fast-check';
import { readFileSync } from 'node:fs';
import { afterEdits, afterLink, REFERENCE } from '@/test/inputs';
import { portableValues, withChange } from '../inputs';
import { readLink, splitLink, writeLink } from '../link';
import { moduleById, MODULES } from '../modules';

/** The inputs after a link with these parameters, or as they were if it is refused. */
function follow(inputs, params, current = inputs.initial) {
  const { ok, value: change } = readLink(inputs, params, REFERENCE, current);
  return ok ? withChange(inputs, current, change) : current;
}

const count = (max) => integer({ min: 1, max });
const joined = (...parts) => tuple(...parts).map((texts) => texts.join(''));
const listOf = (item, separator) =>
  array(item, { minLength: 2, maxLength: 5 }).map((items) => items.join(separator));

const decimal = (max) => double({ min: 0.001, max, noNaN: true }).map(String);
const longDecimal = integer({ min: 1, max: 1e9 }).map((steps) => String(Math.sqrt(steps) / 70));
const pitch = joined(
  constantFrom('C', 'F#', 'Bb', 'A'),
  count(8),
  oneof(constantFrom(''), joined(constantFrom('+', '-'), decimal(100))),
);
const stream = joined(count(32), constantFrom('', '-rim', '-hi-hat-muted', '-bell-muted-solo'));

/** Each field accepts some of these. */
const typedText = oneof(
  count(32).map(String),
  decimal(20_000),
  longDecimal,
  joined(count(4000), constantFrom('/'), count(30)),
  pitch,
  listOf(oneof(pitch, longDecimal), ','),
  listOf(count(64), ','),
  listOf(stream, ':'),
  joined(oneof(count(32), listOf(count(5), '+')), constantFrom('/4', '/8', '/16')),
  constantFrom('[A, 5%] q=560/3 2+3/8x4 hold 2 3/4 e.=q 2/10', 'q=90..72.5 4/4x30', '3-9'),
  constantFrom('01:00:10:04', '92.5-140', '131.73,-1', '01:02:14:12,Door opens, slowly!,01022305'),
  constantFrom('[{"timecode":"01:02:14:12","name":"1,000 birds"}]'),
  constantFrom('none', 'on', 'off', '7/8 (7)', 'm3', 'just major third', 'ratio:3', '386 ¢'),
  constantFrom('(3/2)^4 ÷ 5', '3/2 * 5/4', '1:12.5', '3:2/4,r4.,4.', '7:4/8,8x5,3:2/8,4,r8'),
);

describe.each(MODULES)('a link to $id', ({ inputs }) => {
  const anyEdit = oneof(
    ...Object.entries(inputs.fields).map(([name, field]) =>
      (field.options
        ? constantFrom(...field.options.map(({ value }) => String(value)))
        : typedText
      ).map((text) => ({ [name]: text })),
    ),
  );
  const anyValues = array(anyEdit, { minLength: 40, maxLength: 40 }).map((edits) =>
    edits.reduce((values, edit) => follow(inputs, edit, values), inputs.initial),
  );
  const samples = sample(anyValues, { seed: 12, numRuns: 60 });

  it('brings back exactly the inputs that were shared, whatever was there', () => {
    samples.forEach((shared, index) => {
      const after = afterLink(writeLink(inputs, shared, REFERENCE), samples.at(index - 1));
      expect(after).toMatchObject(portableValues(inputs, shared));
    });
  });

  it('holds nothing that a message would end it at', () => {
    for (const values of samples) {
      const link = writeLink(inputs, values, REFERENCE);
      expect(link).toMatch(/^sesqui:\/\/[a-z-]+\?([a-z\d%&=:/,.-]*[a-z\d])?$/i);
    }
  });
});

it.each([
  ['metronome', { bpm: '186 2/3' }, 'bpm=560/3&'],
  ['metronome', { bpm: '72.1' }, 'bpm=72.1&'],
  ['metronome', { meter: '3+2+2/8' }, 'meter=3-2-2/8&'],
  ['frequency-pitch', { frequency: '261.6255653' }, 'frequency=261.6255653&'],
  ['frequency-pitch', { frequency: 'F♯4 +3.91' }, 'frequency=F%234%2B3.91&'],
  ['planner', { viaBpms: '' }, 'viaBpms=none&'],
  ['polyrhythm', {}, 'streams=4-wood:3-bell&'],
  ['rhythm', {}, 'rhythm=3:2/4,4,5:4/16,16x5,4'],
  ['tempo-modulation', {}, 'pivot=triplet-quarter,quarter'],
])('writes %s with %j as %s', (id, params, expected) => {
  const { inputs } = moduleById(id);
  expect(writeLink(inputs, follow(inputs, params), REFERENCE)).toContain(expected);
});

it.each([
  ['2+2+3', '2+2+3'],
  ['F%234+31', 'F#4+31'],
  ['3/2+%C3%B7+5', '3/2 ÷ 5'],
])('reads the pluses of %s as in %s', (text, expected) => {
  expect(splitLink(`/ratio?value=${text}`).params).toEqual({ value: expected });
});

it.each([
  ...MODULES.map(({ id, guide }) => [id, guide.example.params]),
  ['metronome', { bpm: '186 2/3', meter: '7/8 (7)', sound: 'hi-hat' }],
  ['frequency-pitch', { frequency: 'F#4 +3.910002', a4Hz: '415.3' }],
  ['spectral', { tones: '261.6255653005986,Bb3 -31.17,C#5' }],
  ['polyrhythm', { streams: '7-hi-hat-muted:3-clap-solo' }],
  ['interval', { interval: 'ratio:3', root: 'none' }],
  ['ratio', { expression: '5/4 * (3/2)^-2 ÷ (7/4)' }],
])('brings back %s with %j', (id, params) => {
  const { inputs } = moduleById(id);
  const shared = afterEdits(inputs, [params]);

  expect(afterLink(writeLink(inputs, shared, REFERENCE))).toMatchObject(
    portableValues(inputs, shared),
  );
});

it.each([...readFileSync('docs/links.md', 'utf8').matchAll(/^sesqui:\/\/([\w-]+)\?.*$/gm)])(
  'takes in the documented link %s',
  (link, id) => {
    expect(afterLink(link)).not.toEqual(moduleById(id).inputs.initial);
  },
);

it.each([
  ['135', 135],
  ['560/3', 560 / 3],
  ['186%202/3', 560 / 3],
  ['186+2/3', 560 / 3],
])('reads the tempo %s', (text, bpm) => {
  expect(afterLink(`sesqui://metronome?bpm=${text}`).bpm).toBe(bpm);
});

it.each([
  ['F#4', { midi: 66, cents: 0 }],
  ['F%234', { midi: 66, cents: 0 }],
  ['F%E2%99%AF4', { midi: 66, cents: 0 }],
  ['D4+31', { midi: 62, cents: 31 }],
  ['D4%2B31', { midi: 62, cents: 31 }],
])('reads the pitch %s, and what follows it', (text, frequency) => {
  expect(afterLink(`sesqui://frequency-pitch?frequency=${text}&a4Hz=415`)).toMatchObject({
    frequency,
    a4Hz: 415,
  });
});

it.each([
  ['tempo-modulation?bpm=fast', 'Start BPM: Type a number from 20 to 400 BPM.'],
  ['tempo-modulation?bpm=60&bpm=90', 'Start BPM is given more than once.'],
  ['tempo-modulation?bpm=60&speed=2', 'There is no input named “speed”.'],
  ['tuner?instrumentId=cello&tuningId=guitar-drop-d', 'guitar-drop-d is not one for cello'],
  ['spectral?tones=220', 'Tones: Give 2 to 6 values'],
  ['harmonic-series?selected=65', 'Out of range. Use 1 to 64.'],
  ['ratio?expression=3/0', 'Expression: Invalid ratio'],
])('refuses %s', (link, reason) => {
  expect(() => afterLink(`sesqui://${link}`)).toThrow(reason);
});

it('reads a pitch too low to hear, which Frequency & Pitch can share', () => {
  const { inputs } = moduleById('frequency-pitch');
  expect(follow(inputs, { frequency: 'C-1' }).frequency).toMatchObject({ midi: 0 });
});

it('still reads JSON where a value has a short form', () => {
  const pivot = { row: { division: 8, dotted: true }, column: { division: 4 } };
  const { inputs } = moduleById('tempo-modulation');
  expect(follow(inputs, { pivot: JSON.stringify(pivot) }).pivot).toEqual(pivot);
});

describe('a polyrhythm’s streams', () => {
  const { inputs } = moduleById('polyrhythm');

  it('keep their timbres and mutes when a link gives only counts', () => {
    const before = follow(inputs, { streams: '4-clap-muted:3-hi-hat-solo' });
    expect(follow(inputs, { streams: '7:3' }, before).streams).toEqual([
      { pulses: 7, timbreId: 'clap', muted: true, solo: false },
      { pulses: 3, timbreId: 'hi-hat', muted: false, solo: true },
    ]);
  });

  it('are refused with a timbre that there is not', () => {
    const { message } = readLink(inputs, { streams: '4-gong:3' }, REFERENCE, inputs.initial);
    expect(message).toMatch(/A timbre is one of: wood, bell/);
  });
});

it.each(['bpm', 'rampStartBpm'])('prefers the beatUnit of a link to the note in its %s', (name) => {
  expect(afterLink(`sesqui://metronome?${name}=h=50&beatUnit=eighth`).beatUnit).toBe('eighth');
});
