import { parseDetunedPitch } from '../../parse/frequency';
import { acceptedValue } from '../../parse/parsed';
import { nameAndCents, spelledName } from '../names';
import { chordOf, spellSpectrum, toggleTone } from '../spelledSpectrum';

const notation = (accidentals) => ({ a4Hz: 440, spelling: 'sharps', accidentals });
const typed = (names) => names.split(' ').map((name) => acceptedValue(parseDetunedPitch(name)));

it.each([
  ['Bb3 F4', 'B♭2'],
  ['D4 F4', 'B♭1'],
  ['Cb4 Gb4', 'C♭3'],
  ['E#4 G#4', 'C♯2'],
])('names the fundamental of a typed %s as %s', (names, fundamental) => {
  const [{ nearest }] = spellSpectrum(typed(names), notation('semitone')).fundamentals;
  expect(spelledName(nearest)).toBe(fundamental);
});

it('names a fundamental as the input that sounds it, though another input has a flat', () => {
  const { inputs, fundamentals } = spellSpectrum([55, ...typed('Db4-13.7')], notation('semitone'));
  expect([inputs[0], fundamentals[0]].map(({ nearest }) => spelledName(nearest))).toEqual([
    'A1',
    'A1',
  ]);
});

it.each([
  ['2b−a', 'C#5 D5 Eb5', 'E♭5'],
  ['c−b', 'Cb4 A3 A#4', 'C♭4'],
])('names the %s of %s as the typed %s that it reinforces', (source, names, name) => {
  const { tones } = spellSpectrum(typed(names), notation('semitone'));
  expect(spelledName(tones.find((tone) => tone.source === source).nearest)).toBe(name);
});

it('names the seventh partial that a just E and G give rise to B♭', () => {
  const { tones } = spellSpectrum(typed('E4-13.7 G4+2'), notation('semitone'));
  expect(nameAndCents(tones.find(({ source }) => source === '2b−a').nearest)).toBe('B♭4 −31');
});

it.each([
  ['by name', typed('D4-13.7 F4+2')],
  ['in Hz', [291.35, 349.62]],
])('keeps the letters of a just D and F, given %s, in Helmholtz–Ellis', (_, third) => {
  const { inputs } = spellSpectrum(third, notation('just'));
  expect(inputs.map(({ written }) => spelledName(written))).toEqual([
    'D4 down 1 syntonic comma',
    'F4',
  ]);
});

it('writes a just chord in Helmholtz–Ellis from its fundamental', () => {
  const { inputs } = spellSpectrum([440, 550, 770], notation('just'));
  expect(inputs.map(({ written }) => spelledName(written))).toEqual([
    'A4',
    'C♯5 down 1 syntonic comma',
    'G5 down 1 septimal comma',
  ]);
});

it('gives a measured chord semitones and cents in Helmholtz–Ellis', () => {
  const { inputs } = spellSpectrum([440, 551], notation('just'));
  expect(nameAndCents(inputs[1].written)).toBe('C♯5 −11');
});

it('keeps the true cents of a tone that lies just off its partial', () => {
  const [difference] = spellSpectrum([440, 550.03], notation('just')).tones;
  expect(difference.written.cents).toBeCloseTo(1200 * Math.log2(110.03 / 110), 6);
});

describe('a selection', () => {
  const fifth = spellSpectrum([440, 660], notation('semitone'));
  const [differenceTone] = chordOf(fifth, 'all', []);

  it('gains every tone on a notehead', () => {
    expect(toggleTone(['a'], differenceTone)).toEqual(['a', 'b−a', '2a−b']);
  });

  it('loses a notehead of which it holds any tone', () => {
    expect(toggleTone(['a', 'b−a'], differenceTone)).toEqual(['a']);
  });

  it('holds the same tones of other inputs', () => {
    const spectrum = spellSpectrum([500, 700], notation('semitone'));
    const chord = chordOf(spectrum, 'selected', ['a+b', 'a', 'b−a']);
    expect(chord.map(({ hz }) => hz)).toEqual([200, 500, 1200]);
  });
});
